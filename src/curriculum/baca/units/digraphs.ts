import type { Slide } from '@/types/items/item';
import { createWindows } from '../../common/sampling';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildSoundSearch } from '../builders/listening';
import { NASAL_DIGRAPH } from '../builders/soundFeatures';
import {
  buildSpellingChoice,
  buildSpellingSorting,
  createDigraphSlide,
  createSpellingSlide,
} from '../builders/soundSpelling';
import {
  buildSyllableBuilding,
  buildSyllableContrast,
  createOpenSyllableSlides,
  getOpenSyllables,
} from '../builders/syllables';
import { buildWordBuilding, buildWordCompletion } from '../builders/wordBuilding';
import { createWordSlides } from '../builders/wordParts';
import {
  buildOralBlending,
  buildPictureToWordChoice,
  buildSpokenWordChoice,
  buildWordPictureMatch,
  buildWordToPictureChoice,
} from '../builders/wordReading';

const SOUND_QUESTION = 'Mana bunyi yang kamu dengar?';

function createExampleSlides(words: readonly string[]): Slide[] {
  return words.map((word) => createSpellingSlide(NASAL_DIGRAPH, word));
}

export const NG_UNIT: UnitDefinition = {
  slug: 'ng',
  titleId: 'Bunyi NG',
  tier: 'core',
  skillIds: ['digraph-ng'],
  thumbnail: createPicture('bunga'),
  homeIdea:
    'Dengungkan “ngng” bersama anak sambil menyentuh hidung untuk merasakan getarannya. Lalu cari benda yang namanya mengandung bunyi ng, seperti piring dan gayung.',
  activities: {
    listen: (random) => ({
      ...buildSoundSearch(
        NASAL_DIGRAPH,
        'bunga singa pisang kucing burung payung bola sapi kuda roti sepatu'.split(' '),
        random,
      ),
      introduction: [
        createDigraphSlide('ng'),
        ...createExampleSlides(['bunga', 'singa', 'pisang']),
      ],
    }),
    syllables: () => ({
      ...buildSyllableContrast([
        ['nga', 'ngi', 'ma'],
        ['ngu', 'ngo', 'ku'],
      ]),
      introduction: createOpenSyllableSlides('ng'),
    }),
    complete: () => ({
      ...buildWordCompletion('syllable', {
        bunga: 'nga ngi ma',
        singa: 'nga ngu la',
        pelangi: 'ngi nga mi',
        pisang: 'sang sa rung',
        burung: 'rung ru sang',
        kucing: 'cing ci dang',
      }),
      introduction: createWordSlides(['bunga', 'pisang'], 'syllable'),
    }),
    build: (random) =>
      buildWordBuilding(['singa', 'bunga', 'udang', 'gong', 'obeng'], 'sound', random),
    read: () =>
      buildWordToPictureChoice([
        ['pisang', 'payung', 'pelangi'],
        ['bunga', 'burung', 'singa'],
      ]),
    match: () =>
      buildWordPictureMatch(
        createWindows(['kucing', 'hidung', 'udang', 'tangan', 'payung', 'burung'], 3),
      ),
  },
};

export const NY_UNIT: UnitDefinition = {
  slug: 'ny',
  titleId: 'Bunyi NY',
  tier: 'core',
  skillIds: ['digraph-ny'],
  thumbnail: createPicture('nyamuk'),
  homeIdea:
    'Tulis nya, nyi, nyu, nye, dan nyo pada kartu. Nyanyikan lagu kesukaan anak dengan mengganti semua liriknya menjadi suku kata pada kartu yang diangkat.',
  activities: {
    listen: (random) => ({
      ...buildSpellingChoice(
        NASAL_DIGRAPH,
        SOUND_QUESTION,
        ['nyamuk', 'monyet', 'nyanyi', 'bunga', 'singa', 'tangan'],
        random,
      ),
      introduction: [
        createDigraphSlide('ny'),
        ...createExampleSlides(['nyamuk', 'monyet', 'nyanyi']),
      ],
    }),
    syllables: (random) => ({
      ...buildSyllableBuilding(getOpenSyllables('ny'), random),
      introduction: createOpenSyllableSlides('ny'),
    }),
    contrast: () =>
      buildSyllableContrast([
        ['nya', 'nga', 'ya'],
        ['nyi', 'ngi', 'nyu'],
      ]),
    build: (random) => ({
      ...buildWordBuilding(['monyet', 'nyamuk', 'penyu', 'nyanyi', 'senyum'], 'syllable', random),
      introduction: createWordSlides(['nyamuk', 'penyu', 'senyum'], 'syllable'),
    }),
    words: () =>
      buildSpokenWordChoice([
        ['bunyi', 'bunga', 'punya'],
        ['tanya', 'tangan', 'nyanyi'],
      ]),
    read: () =>
      buildWordPictureMatch(createWindows(['nyamuk', 'nyanyi', 'monyet', 'penyu', 'senyum'], 3)),
  },
};

export const NGG_UNIT: UnitDefinition = {
  slug: 'ngg',
  titleId: 'Tangan dan Tangga',
  tier: 'core',
  skillIds: ['ng-ngg-discrimination'],
  thumbnail: createPicture('tangga'),
  homeIdea:
    'Sebut tangan, tangga, bunga, dan mangga secara acak. Anak melambaikan tangan untuk bunyi ng dan berpura-pura naik tangga untuk bunyi ngg.',
  activities: {
    blend: () => ({
      ...buildOralBlending(
        [
          ['tangan', 'tangga', 'mangga'],
          ['singa', 'semangka', 'anggur'],
        ],
        'syllable',
      ),
      introduction: createWordSlides(
        ['tangan', 'tangga', 'singa', 'mangga', 'semangka'],
        'syllable',
      ),
    }),
    sort: (random) => ({
      ...buildSpellingSorting(
        NASAL_DIGRAPH,
        ['tangan', 'singa', 'bunga', 'tangga', 'mangga', 'anggur'],
        random,
      ),
      introduction: createExampleSlides(['tangan', 'tangga', 'bunga', 'mangga']),
    }),
    spelling: (random) => ({
      ...buildSpellingChoice(
        NASAL_DIGRAPH,
        SOUND_QUESTION,
        ['mangga', 'tangga', 'anggur', 'singa', 'pelangi', 'semangka', 'mangkuk'],
        random,
      ),
      introduction: createExampleSlides(['semangka', 'mangkuk']),
    }),
    build: (random) =>
      buildWordBuilding(
        ['tangga', 'tangan', 'mangga', 'singa', 'anggur', 'semangka'],
        'syllable',
        random,
      ),
    read: () =>
      buildPictureToWordChoice([
        ['tangan', 'tangga', 'singa'],
        ['mangga', 'mangkuk', 'semangka'],
      ]),
    match: () =>
      buildWordPictureMatch(
        createWindows(['tangan', 'tangga', 'mangga', 'singa', 'anggur', 'bunga'], 3),
      ),
  },
};
