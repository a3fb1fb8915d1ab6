import type { SubjectDefinition } from '../unitDefinition';
import {
  CLOSED_SYLLABLE_UNIT,
  CLUSTER_UNIT,
  FINAL_CODA_UNIT,
  MEDIAL_CODA_UNIT,
} from './units/closedSyllables';
import { CJWY_UNIT, DGH_UNIT, FVZQX_UNIT, NPR_UNIT, TKL_UNIT } from './units/consonants';
import { NG_UNIT, NGG_UNIT, NY_UNIT } from './units/digraphs';
import { FIRST_SOUND_UNITS } from './units/firstSounds';
import { LETTER_CASE_UNIT, SIMILAR_LETTERS_UNIT } from './units/letterShapes';
import { FINAL_SOUND_UNIT, INITIAL_SOUND_UNIT, RHYME_UNIT } from './units/listening';
import { MORPHEME_UNIT } from './units/morphemes';
import { E_SOUNDS_UNIT, LONG_WORDS_UNIT, WORD_BUILDING_UNIT } from './units/openSyllables';
import {
  FIRST_SENTENCES_UNIT,
  FLUENCY_UNIT,
  SENTENCE_BUILDING_UNIT,
  STORY_UNIT,
} from './units/sentences';
import { DIPHTHONG_UNIT, VOWEL_SEQUENCE_UNIT } from './units/vowelPairs';

export const BACA: SubjectDefinition = {
  skillLabels: {
    'vowel-recognition': 'Mengenal huruf a, i, u, e, o',
    'letter-sound': 'Mengenal huruf dan bunyinya',
    'cv-blending': 'Membaca suku kata seperti ma, si, bu',
    'syllable-segmentation': 'Memenggal kata menjadi suku kata',
    'initial-phoneme': 'Mengenali bunyi awal kata',
    'letter-case': 'Memasangkan huruf kapital dan huruf kecil',
    'alphabet-order': 'Mengurutkan huruf dari A sampai Z',
    'rhyme-recognition': 'Mengenali kata berima seperti sapi dan topi',
    'word-building': 'Menyusun kata dari suku kata dan huruf',
    'schwa-discrimination': 'Membedakan bunyi e pada keju dan peta',
    'multisyllabic-decoding': 'Membaca kata panjang seperti matahari',
    'sentence-reading': 'Membaca kalimat pendek',
    'final-phoneme': 'Mengenali bunyi akhir kata',
    'cvc-decoding': 'Membaca suku kata tertutup seperti tas dan jam',
    'final-coda-decoding': 'Membaca konsonan di akhir kata, seperti pada ayam',
    'medial-coda-decoding': 'Membaca konsonan di tengah kata, seperti pada pintu',
    'letter-discrimination': 'Membedakan huruf mirip seperti b, d, dan p',
    'vowel-sequence': 'Membaca dua vokal berdampingan, seperti pada daun',
    'diphthong-decoding': 'Membaca ai, au, oi, dan ei, seperti pada tupai',
    'digraph-ng': 'Membaca ng, seperti pada bunga',
    'digraph-ny': 'Membaca ny, seperti pada nyamuk',
    'ng-ngg-discrimination': 'Membedakan ng pada tangan dan ngg pada tangga',
    'consonant-cluster': 'Membaca konsonan rangkap, seperti pada truk',
    reduplication: 'Membaca kata ulang seperti kupu-kupu',
    'affix-decoding': 'Membaca kata berimbuhan seperti bermain',
    'sentence-building': 'Menyusun kalimat dan memakai tanda baca',
    'reading-fluency': 'Membaca beberapa kalimat dengan lancar',
    'reading-comprehension': 'Memahami cerita yang dibaca sendiri',
  },
  // src/data/words/decodability.ts refers to these units by their order.
  units: [
    ...FIRST_SOUND_UNITS,
    TKL_UNIT,
    INITIAL_SOUND_UNIT,
    NPR_UNIT,
    DGH_UNIT,
    CJWY_UNIT,
    FVZQX_UNIT,
    LETTER_CASE_UNIT,
    RHYME_UNIT,
    WORD_BUILDING_UNIT,
    E_SOUNDS_UNIT,
    LONG_WORDS_UNIT,
    FIRST_SENTENCES_UNIT,
    FINAL_SOUND_UNIT,
    CLOSED_SYLLABLE_UNIT,
    FINAL_CODA_UNIT,
    MEDIAL_CODA_UNIT,
    SIMILAR_LETTERS_UNIT,
    VOWEL_SEQUENCE_UNIT,
    DIPHTHONG_UNIT,
    NG_UNIT,
    NY_UNIT,
    NGG_UNIT,
    CLUSTER_UNIT,
    MORPHEME_UNIT,
    SENTENCE_BUILDING_UNIT,
    FLUENCY_UNIT,
    STORY_UNIT,
  ],
};
