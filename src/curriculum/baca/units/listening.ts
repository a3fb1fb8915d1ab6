import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  buildOddSoundChoice,
  buildSameSoundChoice,
  buildSoundCollecting,
  buildSoundMatch,
  buildSoundSearch,
  buildSoundSorting,
  buildVerseCompletion,
  createSoundSlides,
} from '../builders/listening';
import { FINAL_SOUND, INITIAL_SOUND, RHYME } from '../builders/soundFeatures';

/** Sounds that can be held are easier to hear, so they come before stops. */
const CONTINUANT_WORDS = 'sapi susu sate mata meja madu lampu lilin lemari roti rusa rumah'.split(
  ' ',
);
const STOP_WORDS = 'bola buku batu kuda kaki kucing topi tas tali'.split(' ');
const INITIAL_WORDS = [...STOP_WORDS, ...CONTINUANT_WORDS];

const RHYME_WORDS =
  'sapi topi api batu sepatu pintu mata pita kereta nasi dasi kursi kuda sepeda tenda'.split(' ');

const FINAL_CONTINUANT_WORDS =
  'tas nanas gelas ayam jam lem ular telur ember apel mobil sandal'.split(' ');
const FINAL_WORDS = [...FINAL_CONTINUANT_WORDS, 'ikan', 'balon', 'awan', 'tomat', 'semut', 'obat'];

export const INITIAL_SOUND_UNIT: UnitDefinition = {
  slug: 'initial-sounds',
  titleId: 'Bunyi Awal',
  tier: 'core',
  skillIds: ['initial-phoneme'],
  thumbnail: createPicture('telinga'),
  homeIdea:
    'Katakan, “Aku melihat benda yang diawali bunyi sss.” Anak mencarinya di sekitar rumah, misalnya sapu atau sendok, lalu mendapat giliran memberi teka-teki.',
  activities: {
    listen: (random) => ({
      ...buildSoundSearch(INITIAL_SOUND, CONTINUANT_WORDS, random),
      introduction: createSoundSlides(INITIAL_SOUND, [
        'sapi',
        'susu',
        'mata',
        'meja',
        'lampu',
        'lilin',
      ]),
    }),
    basket: (random) => ({
      ...buildSoundCollecting(INITIAL_SOUND, STOP_WORDS, random),
      introduction: createSoundSlides(INITIAL_SOUND, [
        'bola',
        'buku',
        'kuda',
        'kaki',
        'topi',
        'tas',
      ]),
    }),
    same: (random) => buildSameSoundChoice(INITIAL_SOUND, INITIAL_WORDS, random),
    sort: (random) => buildSoundSorting(INITIAL_SOUND, INITIAL_WORDS, random),
    match: (random) => buildSoundMatch(INITIAL_SOUND, INITIAL_WORDS, random),
    odd: (random) => buildOddSoundChoice(INITIAL_SOUND, INITIAL_WORDS, random),
  },
};

export const RHYME_UNIT: UnitDefinition = {
  slug: 'rhymes',
  titleId: 'Bermain Rima',
  tier: 'core',
  skillIds: ['rhyme-recognition'],
  thumbnail: createPicture('nyanyi'),
  homeIdea:
    'Buat kalimat lucu yang berima dan biarkan anak mengisi kata terakhirnya: “Ada sapi memakai … topi!” Kata karangan anak pun boleh, asalkan berima.',
  activities: {
    listen: (random) => ({
      ...buildSoundSearch(RHYME, RHYME_WORDS, random),
      introduction: createSoundSlides(RHYME, ['sapi', 'topi', 'batu', 'sepatu', 'mata', 'pita']),
    }),
    same: (random) => ({
      ...buildSameSoundChoice(RHYME, RHYME_WORDS, random),
      introduction: createSoundSlides(RHYME, ['nasi', 'dasi', 'kuda', 'sepeda']),
    }),
    verses: (random) =>
      buildVerseCompletion(
        [
          ['sapi', 'memakai', 'topi'],
          ['batu', 'di dalam', 'sepatu'],
          ['gurita', 'memakai', 'pita'],
          ['kuda', 'di dalam', 'tenda'],
          ['paku', 'di atas', 'buku'],
          ['dasi', 'di atas', 'kursi'],
        ],
        random,
      ),
    match: (random) =>
      buildSoundMatch(RHYME, [...RHYME_WORDS, 'dadu', 'madu', 'buku', 'paku'], random),
    sort: (random) => buildSoundSorting(RHYME, RHYME_WORDS, random),
    odd: (random) =>
      buildOddSoundChoice(RHYME, [...RHYME_WORDS, 'susu', 'tisu', 'madu', 'dadu'], random),
  },
};

export const FINAL_SOUND_UNIT: UnitDefinition = {
  slug: 'final-sounds',
  titleId: 'Bunyi Akhir',
  tier: 'core',
  skillIds: ['final-phoneme'],
  thumbnail: createPicture('nanas'),
  homeIdea:
    'Sebut nama benda dengan bunyi akhir yang dipanjangkan: gelasss, jammm, emberrr. Minta anak menirukan bunyi terakhirnya saja.',
  activities: {
    listen: (random) => ({
      ...buildSoundSearch(FINAL_SOUND, FINAL_CONTINUANT_WORDS, random),
      introduction: createSoundSlides(FINAL_SOUND, [
        'tas',
        'nanas',
        'ayam',
        'jam',
        'ular',
        'telur',
      ]),
    }),
    basket: (random) => ({
      ...buildSoundCollecting(FINAL_SOUND, FINAL_WORDS, random),
      introduction: createSoundSlides(FINAL_SOUND, [
        'apel',
        'mobil',
        'ikan',
        'balon',
        'tomat',
        'semut',
      ]),
    }),
    sort: (random) => buildSoundSorting(FINAL_SOUND, FINAL_CONTINUANT_WORDS, random),
    same: (random) => buildSameSoundChoice(FINAL_SOUND, FINAL_WORDS, random),
    match: (random) => buildSoundMatch(FINAL_SOUND, FINAL_WORDS, random),
    odd: (random) => buildOddSoundChoice(FINAL_SOUND, FINAL_WORDS, random),
  },
};
