import { createWindows } from '../../common/sampling';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { FINAL_SOUND } from '../builders/soundFeatures';
import { buildSpellingChoice, createSpellingSlide } from '../builders/soundSpelling';
import {
  buildSyllableBuilding,
  buildSyllableContrast,
  createSyllableSlide,
} from '../builders/syllables';
import { buildWordBuilding, buildWordCompletion } from '../builders/wordBuilding';
import { createWordSlides } from '../builders/wordParts';
import {
  buildOralBlending,
  buildPictureToWordChoice,
  buildWordMeaningSorting,
  buildWordPictureMatch,
  buildWordToPictureChoice,
} from '../builders/wordReading';

export const CLOSED_SYLLABLE_UNIT: UnitDefinition = {
  slug: 'closed-syllables',
  titleId: 'Suku Kata Tertutup',
  tier: 'core',
  skillIds: ['cvc-decoding'],
  thumbnail: createPicture('tas'),
  homeIdea:
    'Letakkan kartu t, a, dan s berjauhan di lantai. Anak melompat ke setiap kartu sambil membunyikannya, lalu berseru, “Tas!” Ulangi dengan jam dan bus.',
  activities: {
    blend: () => ({
      ...buildOralBlending(
        [
          ['tas', 'bus', 'es'],
          ['jam', 'lem', 'jus'],
        ],
        'sound',
      ),
      introduction: createWordSlides(['es', 'tas', 'jam'], 'sound'),
    }),
    contrast: () => ({
      ...buildSyllableContrast([
        ['ta', 'tas'],
        ['ja', 'jam'],
        ['bu', 'bus'],
        ['pi', 'pir'],
      ]),
      introduction: ['ta', 'tas', 'bu', 'bus'].map(createSyllableSlide),
    }),
    complete: () =>
      buildWordCompletion('sound', {
        tas: 's m r',
        jam: 'm s t',
        pir: 'r s m',
        bus: 's l h',
        pot: 't s m',
        teh: 'h m r',
      }),
    vowel: () =>
      buildWordCompletion('sound', {
        jam: 'a u i',
        jus: 'u a é',
        lem: 'é a o',
        pir: 'i o u',
        rok: 'o a i',
        tas: 'a é u',
      }),
    build: (random) =>
      buildWordBuilding(['bus', 'tas', 'jam', 'lem', 'pir', 'es'], 'sound', random),
    read: () =>
      buildWordPictureMatch(createWindows(['jam', 'jus', 'bus', 'tas', 'es', 'lem', 'rok'], 3)),
  },
};

export const FINAL_CODA_UNIT: UnitDefinition = {
  slug: 'final-consonants',
  titleId: 'Konsonan di Akhir',
  tier: 'core',
  skillIds: ['final-coda-decoding'],
  thumbnail: createPicture('ayam'),
  homeIdea:
    'Tulis daftar belanja pendek: telur, tomat, ikan, sabun. Di warung atau pasar, biarkan anak membacakannya dan mencoret yang sudah dibeli.',
  activities: {
    listen: (random) => ({
      ...buildSpellingChoice(
        FINAL_SOUND,
        'Apa huruf terakhirnya?',
        ['ayam', 'nanas', 'ular', 'mobil', 'ikan', 'tomat', 'rumah'],
        random,
      ),
      introduction: ['ayam', 'rumah', 'ular'].map((word) => createSpellingSlide(FINAL_SOUND, word)),
    }),
    complete: () => ({
      ...buildWordCompletion('syllable', {
        ayam: 'yam ya kan',
        rumah: 'mah ma mat',
        ikan: 'kan ka lon',
        mobil: 'bil bi bék',
        balon: 'lon lo lar',
        tomat: 'mat ma mah',
      }),
      introduction: [
        createSyllableSlide('yam'),
        ...createWordSlides(['ayam'], 'syllable'),
        createSyllableSlide('mah'),
        ...createWordSlides(['rumah'], 'syllable'),
      ],
    }),
    syllables: (random) =>
      buildWordBuilding(['bebek', 'rumah', 'mobil', 'balon', 'tomat', 'ular'], 'syllable', random),
    letters: (random) =>
      buildWordBuilding(['ikan', 'ayam', 'ular', 'apel', 'obat', 'awan'], 'sound', random),
    read: () =>
      buildWordPictureMatch(
        createWindows(['rumah', 'gajah', 'gelas', 'bebek', 'balon', 'telur', 'tomat'], 3),
      ),
    meaning: () => buildWordMeaningSorting(['ayam', 'apel', 'gajah', 'jeruk', 'semut', 'nanas']),
  },
};

export const MEDIAL_CODA_UNIT: UnitDefinition = {
  slug: 'medial-consonants',
  titleId: 'Konsonan di Tengah',
  tier: 'core',
  skillIds: ['medial-coda-decoding'],
  thumbnail: createPicture('pintu'),
  homeIdea:
    'Buat jejak harta karun dengan kertas bertuliskan pintu, kursi, bantal, dan sandal. Setiap kertas menunjukkan tempat kertas berikutnya disembunyikan.',
  activities: {
    blend: () => ({
      ...buildOralBlending(
        [
          ['pintu', 'kursi', 'lampu'],
          ['sandal', 'tenda', 'ember'],
        ],
        'syllable',
      ),
      introduction: [
        createSyllableSlide('pin'),
        ...createWordSlides(['pintu', 'kursi', 'sandal'], 'syllable'),
      ],
    }),
    syllables: (random) => buildSyllableBuilding(['pin', 'kur', 'lam', 'dal', 'bér'], random),
    complete: () =>
      buildWordCompletion('sound', {
        pintu: 'n r s',
        kursi: 'r l m',
        sandal: 'n r k',
        lampu: 'm s r',
        ember: 'm l s',
        garpu: 'r n s',
      }),
    build: (random) =>
      buildWordBuilding(
        ['kursi', 'pintu', 'sandal', 'lampu', 'ember', 'tenda'],
        'syllable',
        random,
      ),
    read: () =>
      buildPictureToWordChoice([
        ['panda', 'papa', 'tenda'],
        ['pintu', 'pita', 'garpu'],
        ['kursi', 'kunci', 'kuda'],
      ]),
    match: () =>
      buildWordPictureMatch(
        createWindows(['pintu', 'panda', 'sandal', 'kursi', 'kunci', 'lampu', 'garpu'], 3),
      ),
  },
};

export const CLUSTER_UNIT: UnitDefinition = {
  slug: 'clusters',
  titleId: 'Konsonan Rangkap',
  tier: 'core',
  skillIds: ['consonant-cluster'],
  thumbnail: createPicture('truk'),
  homeIdea:
    'Tulis tiruan bunyi kring, brum, prit, dan plung. Anak membacanya dengan lantang, lalu menebak benda apa yang berbunyi seperti itu.',
  activities: {
    contrast: () => ({
      ...buildSyllableContrast([
        ['ka', 'kra', 'ra'],
        ['bo', 'bro', 'ro'],
        ['pa', 'pla', 'la'],
      ]),
      introduction: ['ka', 'kra', 'bo', 'bro', 'pa', 'pla'].map(createSyllableSlide),
    }),
    syllables: (random) => buildSyllableBuilding(['kra', 'bro', 'pla', 'sku', 'stro'], random),
    build: (random) => ({
      ...buildWordBuilding(
        ['stroberi', 'krayon', 'brokoli', 'planet', 'skuter'],
        'syllable',
        random,
      ),
      introduction: createWordSlides(['krayon', 'stroberi', 'planet', 'skuter'], 'syllable'),
    }),
    complete: () => ({
      ...buildWordCompletion('sound', {
        truk: 'r l s',
        drum: 'r l k',
        krayon: 'r l t',
        planet: 'l r s',
        skuter: 'k t l',
        helm: 'l r s',
      }),
      introduction: createWordSlides(['truk', 'drum', 'helm'], 'sound'),
    }),
    read: () =>
      buildWordToPictureChoice([
        ['truk', 'drum', 'krayon'],
        ['stroberi', 'brokoli', 'skuter'],
      ]),
    match: () =>
      buildWordPictureMatch(
        createWindows(['krayon', 'es krim', 'zebra', 'helm', 'planet', 'truk'], 3),
      ),
  },
};
