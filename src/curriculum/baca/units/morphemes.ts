import { createWindows } from '../../common/sampling';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildMorphemeBuilding, buildRootChoice, createMorphemeSlide } from '../builders/morphemes';
import {
  buildSpokenWordChoice,
  buildWordPictureMatch,
  buildWordToPictureChoice,
} from '../builders/wordReading';

export const MORPHEME_UNIT: UnitDefinition = {
  slug: 'affixes',
  titleId: 'Kata Ulang dan Berimbuhan',
  tier: 'core',
  skillIds: ['reduplication', 'affix-decoding'],
  thumbnail: createPicture('kupu_kupu'),
  homeIdea:
    'Siapkan kartu “ber”, “lari”, “jalan”, “putar”, dan “nyanyi”. Anak menggabungkan dua kartu, membacanya, lalu memperagakan gerakannya.',
  activities: {
    repeat: (random) => ({
      ...buildMorphemeBuilding(
        ['kupu-kupu', 'kura-kura', 'laba-laba', 'cumi-cumi', 'lumba-lumba'],
        random,
      ),
      introduction: [
        createMorphemeSlide(
          'kupu-kupu',
          'Kata ulang ditulis dua kali, dengan tanda hubung di tengahnya.',
        ),
        createMorphemeSlide('kura-kura'),
      ],
    }),
    read: () =>
      buildWordToPictureChoice([
        ['kura-kura', 'kupu-kupu', 'cumi-cumi'],
        ['laba-laba', 'lumba-lumba', 'layang-layang'],
      ]),
    prefix: (random) => ({
      ...buildMorphemeBuilding(['berlari', 'berjalan', 'bersepeda', 'memasak', 'tertawa'], random),
      introduction: [
        createMorphemeSlide('berlari', 'Imbuhan menempel pada kata dasar.'),
        createMorphemeSlide('memasak'),
        createMorphemeSlide('tertawa'),
      ],
    }),
    roots: () =>
      buildRootChoice([
        ['bermain', 'berlari', 'berjalan'],
        ['membaca', 'membawa', 'memasak'],
      ]),
    words: () =>
      buildSpokenWordChoice([
        ['membaca', 'dibaca', 'baca'],
        ['bermain', 'mainan', 'main'],
      ]),
    actions: () =>
      buildWordPictureMatch(
        createWindows(
          ['berlari', 'berenang', 'menulis', 'menangis', 'memasak', 'bersepeda', 'tertawa'],
          3,
        ),
      ),
  },
};
