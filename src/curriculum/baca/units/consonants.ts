import type { Letter } from '@/data/alphabet';
import type { ActivityContent } from '@/types/activity';
import { buildLetterCaseMatch } from '../../common/letterCards';
import { createWindows } from '../../common/sampling';
import { createText } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildLetterSorting } from '../builders/letterForms';
import {
  buildInitialLetterChoice,
  buildInitialPictureChoice,
  buildLetterLesson,
  buildLetterPictureMatch,
  buildSpokenLetterChoice,
  createLetterSlide,
} from '../builders/letters';
import {
  buildFirstSyllableChoice,
  buildSyllableBuilding,
  buildSyllableContrast,
  createOpenSyllableSlides,
  createSyllableSlide,
  getOpenSyllables,
} from '../builders/syllables';
import { buildWordBuilding, buildWordCompletion } from '../builders/wordBuilding';
import { createWordSlides } from '../builders/wordParts';
import {
  buildPictureToWordChoice,
  buildWordPictureMatch,
  buildWordToPictureChoice,
} from '../builders/wordReading';

/** Blends `consonant` with each vowel before `content` asks for those syllables. */
function addBlendSlides(consonant: Letter, content: ActivityContent): ActivityContent {
  return { ...content, introduction: createOpenSyllableSlides(consonant) };
}

export const TKL_UNIT: UnitDefinition = {
  slug: 'tkl',
  titleId: 'Huruf T, K, L',
  tier: 'core',
  skillIds: ['letter-sound', 'cv-blending'],
  thumbnail: { ...createText('Tt'), highlightRange: [0, 1] },
  homeIdea:
    'Tulis mata, kaki, buku, dan bola pada empat lembar kertas. Minta anak membacanya, lalu menunjuk bagian tubuh atau benda yang dimaksud.',
  activities: {
    letters: () => buildLetterLesson(['t', 'k', 'l']),
    t: () =>
      addBlendSlides(
        't',
        buildSyllableContrast([
          ['ta', 'ti', 'tu'],
          ['té', 'to', 'so'],
        ]),
      ),
    k: (random) => addBlendSlides('k', buildSyllableBuilding(getOpenSyllables('k'), random)),
    l: () =>
      addBlendSlides(
        'l',
        buildWordCompletion('syllable', {
          bola: 'la li ta',
          tali: 'li lo ki',
          bulu: 'lu la ku',
          lele: 'lé lo té',
          teko: 'ko lo ka',
          batu: 'tu lu ti',
        }),
      ),
    initials: (random) =>
      buildInitialLetterChoice(
        [
          { letter: 't', words: ['topi', 'tali'] },
          { letter: 'k', words: ['kuda', 'kaki'] },
          { letter: 'l', words: ['lampu', 'lilin'] },
        ],
        ['t', 'k', 'l'],
        random,
      ),
    build: (random) => ({
      ...buildWordBuilding(['mata', 'buku', 'bola', 'kaki', 'tali', 'sate'], 'syllable', random),
      introduction: createWordSlides(['mata', 'buku', 'bola'], 'syllable'),
    }),
    read: () =>
      buildWordPictureMatch(createWindows(['mata', 'buku', 'bola', 'kaki', 'tali', 'teko'], 3)),
  },
};

export const NPR_UNIT: UnitDefinition = {
  slug: 'npr',
  titleId: 'Huruf N, P, R',
  tier: 'core',
  skillIds: ['letter-sound', 'cv-blending'],
  thumbnail: { ...createText('Nn'), highlightRange: [0, 1] },
  homeIdea:
    'Bermainlah warung-warungan dengan daftar menu bertuliskan nasi, roti, sate, dan susu. Anak membaca menu, lalu memesan makanannya.',
  activities: {
    letters: () => buildLetterLesson(['n', 'p', 'r']),
    n: () =>
      addBlendSlides(
        'n',
        buildSyllableContrast([
          ['na', 'ni', 'la'],
          ['nu', 'né', 'no'],
        ]),
      ),
    p: (random) => addBlendSlides('p', buildSyllableBuilding(getOpenSyllables('p'), random)),
    r: () =>
      addBlendSlides(
        'r',
        buildFirstSyllableChoice([
          ['roti', 'rusa', 'nasi'],
          ['radio', 'rumah', 'pita'],
        ]),
      ),
    initials: (random) =>
      buildInitialPictureChoice(
        [
          { letter: 'p', words: ['pisang', 'paku'] },
          { letter: 'r', words: ['rumah', 'roti'] },
          { letter: 'n', words: ['nanas', 'nasi'] },
        ],
        random,
      ),
    build: (random) => ({
      ...buildWordBuilding(['nasi', 'sapi', 'roti', 'topi', 'rusa', 'palu'], 'syllable', random),
      introduction: createWordSlides(['nasi', 'sapi', 'roti'], 'syllable'),
    }),
    read: () =>
      buildWordToPictureChoice([
        ['sapi', 'sapu', 'nasi'],
        ['roti', 'topi', 'rusa'],
        ['palu', 'paku', 'pita'],
      ]),
  },
};

export const DGH_UNIT: UnitDefinition = {
  slug: 'dgh',
  titleId: 'Huruf D, G, H',
  tier: 'core',
  skillIds: ['letter-sound', 'cv-blending'],
  thumbnail: { ...createText('Dd'), highlightRange: [0, 1] },
  homeIdea:
    'Tulis dahi, dagu, gigi, dada, dan bahu pada kartu. Anak mengambil satu kartu, membacanya, lalu menyentuh bagian tubuh itu.',
  activities: {
    letters: () => buildLetterLesson(['d', 'g', 'h']),
    d: (random) => addBlendSlides('d', buildSyllableBuilding(getOpenSyllables('d'), random)),
    g: () =>
      addBlendSlides(
        'g',
        buildSyllableContrast([
          ['ga', 'gi', 'ka'],
          ['gu', 'gé', 'go'],
        ]),
      ),
    h: () =>
      addBlendSlides(
        'h',
        buildWordCompletion('syllable', {
          hati: 'ha hi ga',
          tahu: 'hu ho du',
          gigi: 'gi hi go',
          guru: 'gu hu ga',
          dasi: 'da ha di',
        }),
      ),
    initials: (random) =>
      buildLetterPictureMatch(
        [
          { letter: 'd', words: ['dadu', 'dasi'] },
          { letter: 'g', words: ['gajah', 'gigi'] },
          { letter: 'r', words: ['roti', 'rusa'] },
          { letter: 'h', words: ['hidung', 'helm'] },
          { letter: 'l', words: ['lampu', 'lilin'] },
        ],
        random,
      ),
    build: (random) => ({
      ...buildWordBuilding(['dadu', 'gigi', 'hati', 'kuda', 'madu', 'guru'], 'syllable', random),
      introduction: createWordSlides(['dadu', 'gigi', 'hati'], 'syllable'),
    }),
    read: () =>
      buildPictureToWordChoice([
        ['dadu', 'madu', 'dasi'],
        ['gigi', 'guru', 'kuda'],
        ['hati', 'tahu', 'tali'],
      ]),
  },
};

export const CJWY_UNIT: UnitDefinition = {
  slug: 'cjwy',
  titleId: 'Huruf C, J, W, Y',
  tier: 'core',
  skillIds: ['letter-sound', 'cv-blending'],
  thumbnail: { ...createText('Cc'), highlightRange: [0, 1] },
  homeIdea:
    'Buat label meja, baju, kaca, laci, dan kayu. Ajak anak membaca setiap label dan menempelkannya pada benda yang tepat.',
  activities: {
    letters: () => buildLetterLesson(['c', 'j', 'w', 'y']),
    c: () =>
      addBlendSlides(
        'c',
        buildSyllableContrast([
          ['ca', 'ci', 'sa'],
          ['cu', 'cé', 'co'],
        ]),
      ),
    j: () =>
      addBlendSlides(
        'j',
        buildWordCompletion('syllable', {
          baju: 'ju ji cu',
          meja: 'ja jo ca',
          keju: 'ju jé ku',
          jari: 'ja ji ha',
          peci: 'ci ji co',
        }),
      ),
    w: (random) => addBlendSlides('w', buildSyllableBuilding(getOpenSyllables('w'), random)),
    y: () =>
      addBlendSlides(
        'y',
        buildSyllableContrast([
          ['ya', 'wa', 'yu'],
          ['yo', 'jo', 'yi'],
        ]),
      ),
    build: (random) => ({
      ...buildWordBuilding(['kayu', 'baju', 'kiwi', 'yoyo', 'meja', 'peci'], 'syllable', random),
      introduction: createWordSlides(['cuci', 'baju', 'kiwi', 'kayu'], 'syllable'),
    }),
    read: () =>
      buildWordPictureMatch(createWindows(['baju', 'keju', 'kayu', 'kiwi', 'yoyo', 'meja'], 3)),
  },
};

/** Q, V and X share their sounds with K, F and S, so they are asked by name and shape only. */
export const FVZQX_UNIT: UnitDefinition = {
  slug: 'fvzqx',
  titleId: 'Huruf F, V, Z, Q, X',
  tier: 'core',
  skillIds: ['letter-sound'],
  thumbnail: { ...createText('Ff'), highlightRange: [0, 1] },
  homeIdea:
    'Ajak anak berburu huruf langka: cari F, V, Z, Q, dan X pada pelat nomor, papan toko, atau kemasan. Catat huruf yang ditemukan.',
  activities: {
    fz: () => ({
      ...buildSyllableContrast([
        ['fa', 'za', 'fo'],
        ['zi', 'fi', 'zo'],
      ]),
      introduction: [
        createLetterSlide('f'),
        ...['fa', 'fi', 'fo'].map(createSyllableSlide),
        createLetterSlide('z'),
        ...['za', 'zi'].map(createSyllableSlide),
      ],
    }),
    vqx: () => buildSpokenLetterChoice(['v', 'q', 'x']),
    case: () => buildLetterCaseMatch(['f', 'z', 'q', 'v', 'x', 'c']),
    sort: () => buildLetterSorting(['QqXx', 'FfZz', 'VvXx', 'ZzQq', 'VvZz', 'FfXx']),
    build: (random) => ({
      ...buildWordBuilding(['foto', 'piza', 'sofa', 'voli'], 'sound', random),
      itemCount: 4,
      introduction: createWordSlides(['foto', 'piza', 'sofa', 'voli'], 'syllable'),
    }),
    read: () =>
      buildWordToPictureChoice([
        ['piza', 'pita', 'voli'],
        ['foto', 'sofa', 'topi'],
      ]),
  },
};
