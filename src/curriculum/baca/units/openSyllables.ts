import { createLetterSoundClip, createLineClip } from '@/data/narration/clips';
import { createWindows } from '../../common/sampling';
import { createPicture, createText } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  buildSameSoundChoice,
  buildSoundSearch,
  buildSoundSorting,
  createSoundSlides,
} from '../builders/listening';
import { E_SOUND } from '../builders/soundFeatures';
import { createSpellingSlide } from '../builders/soundSpelling';
import {
  buildLetterSubstitution,
  buildWordBuilding,
  buildWordCompletion,
} from '../builders/wordBuilding';
import { createWordSlides } from '../builders/wordParts';
import {
  buildOralBlending,
  buildPictureToWordChoice,
  buildSpokenWordChoice,
  buildWordPictureMatch,
  buildWordToPictureChoice,
} from '../builders/wordReading';

/** Each word has only one of the two sounds. */
const E_WORDS = 'keju meja sate bebek ember semut telur gelas jeruk kelapa'.split(' ');

export const WORD_BUILDING_UNIT: UnitDefinition = {
  slug: 'word-building',
  titleId: 'Menyusun Kata',
  tier: 'core',
  skillIds: ['word-building'],
  thumbnail: createPicture('prop_blocks_tower'),
  homeIdea:
    'Susun kata sapi dari kartu huruf. Minta anak mengganti satu huruf agar menjadi sapu, lalu saku, lalu paku, dan membaca setiap kata barunya.',
  activities: {
    blend: () => ({
      ...buildOralBlending(
        [
          ['sapi', 'sapu', 'topi'],
          ['kuda', 'dadu', 'madu'],
        ],
        'syllable',
      ),
      introduction: createWordSlides(['roti', 'meja'], 'syllable'),
    }),
    complete: () =>
      buildWordCompletion('syllable', {
        roti: 'ro ru so',
        kayu: 'yu ya ju',
        dasi: 'da du ga',
        meja: 'ja ju ca',
        guru: 'gu gi ku',
        pita: 'ta ti ka',
      }),
    syllables: (random) =>
      buildWordBuilding(
        ['topi', 'pita', 'rusa', 'sapu', 'keju', 'tahu', 'tisu'],
        'syllable',
        random,
      ),
    vowel: () => ({
      ...buildWordCompletion('sound', {
        bola: 'o a u',
        kuda: 'u i o',
        pita: 'i é u',
        sate: 'é i o',
        nasi: 'a u o',
        roti: 'i a é',
      }),
      introduction: createWordSlides(['sapi', 'bola'], 'sound'),
    }),
    letters: (random) =>
      buildWordBuilding(['sapi', 'bola', 'roti', 'kuda', 'meja', 'api', 'tali'], 'sound', random),
    substitute: () =>
      buildLetterSubstitution([
        ['sapi', 'sapu', 'o'],
        ['palu', 'paku', 's'],
        ['dadu', 'madu', 'r'],
        ['nasi', 'dasi', 'k'],
        ['batu', 'baju', 'l'],
        ['bulu', 'buku', 't'],
      ]),
  },
};

export const E_SOUNDS_UNIT: UnitDefinition = {
  slug: 'e-sounds',
  titleId: 'Dua Bunyi E',
  tier: 'core',
  skillIds: ['schwa-discrimination'],
  thumbnail: createPicture('keju'),
  homeIdea:
    'Sebut meja, gelas, ember, dan telur satu per satu. Anak berdiri jika bunyi e-nya seperti pada keju, dan jongkok jika seperti pada semut.',
  activities: {
    listen: (random) => ({
      ...buildSoundSearch(E_SOUND, E_WORDS, random),
      introduction: [
        {
          visual: createText('e'),
          speech: [
            createLineClip('Huruf E punya dua bunyi.'),
            ...['é', 'e'].map(createLetterSoundClip),
          ],
        },
        ...['keju', 'meja', 'peta', 'tebu'].map((word) => createSpellingSlide(E_SOUND, word)),
      ],
    }),
    same: (random) => ({
      ...buildSameSoundChoice(E_SOUND, E_WORDS, random),
      introduction: createSoundSlides(E_SOUND, ['bebek', 'ember', 'semut', 'telur']),
    }),
    sort: (random) => buildSoundSorting(E_SOUND, E_WORDS, random),
    build: (random) => ({
      ...buildWordBuilding(['peta', 'keju', 'kera', 'teko', 'tebu', 'peci'], 'syllable', random),
      introduction: createWordSlides(['keju', 'kera', 'teko', 'tebu', 'peci', 'peta'], 'syllable'),
    }),
    words: () =>
      buildSpokenWordChoice([
        ['beli', 'beri', 'lele'],
        ['sepi', 'seru', 'sore'],
      ]),
    read: () =>
      buildWordToPictureChoice([
        ['kera', 'keju', 'meja'],
        ['tebu', 'teko', 'peta'],
      ]),
  },
};

export const LONG_WORDS_UNIT: UnitDefinition = {
  slug: 'long-words',
  titleId: 'Kata Panjang',
  tier: 'core',
  skillIds: ['multisyllabic-decoding'],
  thumbnail: createPicture('kereta'),
  homeIdea:
    'Buat kereta dari kotak bekas, satu suku kata pada setiap gerbong: se-pa-tu, ke-la-pa, ma-ta-ha-ri. Anak menyambung gerbongnya sambil membaca.',
  activities: {
    blend: () => ({
      ...buildOralBlending(
        [
          ['sepatu', 'sepeda', 'kelapa'],
          ['kereta', 'kamera', 'gurita'],
        ],
        'syllable',
      ),
      introduction: createWordSlides(['sepatu', 'kelapa', 'boneka'], 'syllable'),
    }),
    complete: () =>
      buildWordCompletion('syllable', {
        sepatu: 'pa pi la',
        kelapa: 'la lu ra',
        gurita: 'ri ro li',
        boneka: 'ka ki ta',
        celana: 'ce ke ca',
        lemari: 'ma mu sa',
      }),
    build: (random) =>
      buildWordBuilding(
        ['kereta', 'sepatu', 'kelapa', 'gurita', 'boneka', 'kamera'],
        'syllable',
        random,
      ),
    match: () =>
      buildWordPictureMatch(
        createWindows(['sepeda', 'sepatu', 'celana', 'kelapa', 'kamera', 'lemari'], 3),
      ),
    four: (random) => ({
      ...buildWordBuilding(['matahari', 'kacamata', 'televisi', 'serigala'], 'syllable', random),
      itemCount: 4,
      introduction: createWordSlides(['matahari', 'kacamata'], 'syllable'),
    }),
    read: () =>
      buildPictureToWordChoice([
        ['kelapa', 'kepala', 'kereta'],
        ['matahari', 'kacamata', 'kamera'],
        ['sepatu', 'sepeda', 'celana'],
      ]),
  },
};
