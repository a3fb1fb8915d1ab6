import type { Letter } from '@/data/alphabet';
import type { ActivityContent } from '@/types/activity';
import type { Random } from '@/utils/random';
import { buildLetterCaseMatch } from '../../common/letterCards';
import { createPicture, createText } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  buildClapCountChoice,
  buildClapSorting,
  buildSyllableClapping,
} from '../builders/clapping';
import {
  buildInitialLetterChoice,
  buildInitialPictureChoice,
  buildLetterPictureMatch,
  buildSpokenLetterChoice,
  createLetterSlide,
  type LetterWords,
} from '../builders/letters';
import {
  buildSpokenSyllableChoice,
  createSyllableSlide,
  getOpenSyllables,
} from '../builders/syllables';
import { createWordBuildingItem } from '../builders/wordBuilding';
import { createPartCard } from '../builders/wordParts';
import { buildWordPictureMatch } from '../builders/wordReading';

const VOWEL_WORDS: readonly LetterWords[] = [
  { letter: 'a', words: ['ayam', 'apel', 'api', 'awan'] },
  { letter: 'i', words: ['ikan'] },
  { letter: 'u', words: ['ular', 'udang', 'unta'] },
  { letter: 'e', words: ['ember', 'es', 'es krim'] },
  { letter: 'o', words: ['obat', 'obeng'] },
];
const VOWELS = VOWEL_WORDS.map(({ letter }) => letter);

function buildConsonantLesson(consonant: Letter, random: Random): ActivityContent {
  const spellings = getOpenSyllables(consonant);
  return {
    ...buildSpokenSyllableChoice(spellings, random),
    introduction: [createLetterSlide(consonant), ...spellings.map(createSyllableSlide)],
  };
}

export const FIRST_SOUND_UNITS: readonly UnitDefinition[] = [
  {
    slug: 'vowels',
    titleId: 'Huruf Vokal',
    tier: 'free',
    skillIds: ['vowel-recognition'],
    thumbnail: { ...createText('Aa'), highlightRange: [0, 1] },
    homeIdea:
      'Di depan cermin, ucapkan a, i, u, e, o bersama anak. Lalu gerakkan mulut tanpa suara dan minta anak menebak hurufnya.',
    activities: {
      listen: () => buildSpokenLetterChoice(VOWELS),
      aiu: (random) =>
        buildInitialLetterChoice(VOWEL_WORDS.slice(0, 3), VOWELS.slice(0, 3), random),
      eo: (random) => buildInitialLetterChoice(VOWEL_WORDS.slice(3), ['a', 'e', 'o'], random),
      match: (random) => buildLetterPictureMatch(VOWEL_WORDS, random),
      case: () => buildLetterCaseMatch(VOWELS),
      review: (random) => buildInitialPictureChoice(VOWEL_WORDS, random),
    },
  },
  {
    slug: 'msb',
    titleId: 'Kata Pertamaku',
    tier: 'free',
    skillIds: ['letter-sound', 'cv-blending'],
    thumbnail: createPicture('susu'),
    homeIdea:
      'Tulis ma, ma, su, su, i, bu, dan mi pada potongan kertas. Ajak anak menyusun kata mama, susu, ibu, dan bumi.',
    activities: {
      m: (random) => buildConsonantLesson('m', random),
      s: (random) => buildConsonantLesson('s', random),
      b: (random) => buildConsonantLesson('b', random),
      mixed: (random) => ({
        ...buildSpokenSyllableChoice(['m', 's', 'b'].flatMap(getOpenSyllables), random),
        thumbnail: createText('mi su bo'),
      }),
      build: () => ({
        type: 'drag',
        thumbnail: createPicture('susu'),
        items: Object.entries({ mama: 'su', susu: 'mi', ibu: 'sa', ubi: 'mo', bumi: 'sa' }).map(
          ([word, distractor]) =>
            createWordBuildingItem(word, 'syllable', [createPartCard(distractor, 'syllable')]),
        ),
      }),
      // The pictures of mama and ibu fit both words, so the two never share an item.
      read: () =>
        buildWordPictureMatch([
          ['ibu', 'susu'],
          ['mama', 'ubi'],
          ['mama', 'susu', 'bumi'],
          ['ibu', 'ubi', 'bumi'],
          ['susu', 'ubi', 'bumi'],
        ]),
    },
  },
  {
    slug: 'claps',
    titleId: 'Tepuk Suku Kata',
    tier: 'core',
    skillIds: ['syllable-segmentation'],
    thumbnail: createPicture('clapping_hands'),
    homeIdea:
      'Sebut nama setiap anggota keluarga sambil bertepuk pada setiap suku katanya. Nama siapa yang paling panjang?',
    activities: {
      two: () => buildSyllableClapping(['bola', 'sapi', 'topi', 'buku', 'kuda', 'roti']),
      three: () =>
        buildSyllableClapping(['sepatu', 'kelapa', 'sepeda', 'gurita', 'kereta', 'kamera']),
      one: () => buildSyllableClapping(['jam', 'tas', 'bus', 'palu', 'dadu', 'buaya']),
      four: () =>
        buildSyllableClapping(['matahari', 'kacamata', 'kupu-kupu', 'kura-kura', 'sepatu', 'mata']),
      count: () =>
        buildClapCountChoice([
          'jam',
          'tas',
          'bus',
          'bola',
          'kuda',
          'topi',
          'sepatu',
          'kelapa',
          'gurita',
        ]),
      sort: () =>
        buildClapSorting([
          ['jam', 'tas', 'sepeda', 'kelapa'],
          ['bus', 'jam', 'roti', 'sapi'],
          ['bola', 'kuda', 'matahari', 'kacamata'],
          ['topi', 'buku', 'gurita', 'sepatu'],
          ['dadu', 'palu', 'kereta', 'buaya'],
          ['tas', 'bus', 'kupu-kupu', 'kura-kura'],
        ]),
    },
  },
];
