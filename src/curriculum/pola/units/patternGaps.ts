import { createLineClip } from '@/data/narration/clips';
import { createWindows } from '../../common/sampling';
import { createPicture, createRow } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createCaterpillar, createColorPatternItem } from '../builders/colorPatterns';
import {
  BEAD_COLOR_IDS,
  createAnimalCards,
  createFruitCards,
  createShapeCards,
  createToyCards,
} from '../builders/materials';
import {
  createBrokenPatternItem,
  createFillItem,
  createHiddenCellItem,
  createMissingPairItem,
  createMotif,
  createMotifs,
  createPatternThumbnail,
  createPatternVisual,
} from '../builders/patterns';
import { createCollage } from '../visuals/arrangements';

export const PATTERN_GAPS: UnitDefinition = {
  slug: 'gaps',
  titleId: 'Lengkapi Pola',
  tier: 'core',
  skillIds: ['pattern-completion'],
  thumbnail: createCollage([
    createPicture('jeruk'),
    createPicture('anggur'),
    createRow(null),
    createPicture('anggur'),
  ]),
  homeIdea:
    'Susun pola dari jepit jemuran berwarna. Saat anak menutup mata, tutupi satu jepit dengan gelas plastik. Minta ia menebak warnanya.',
  activities: {
    'one-gap': () => ({
      type: 'drag',
      thumbnail: createPicture('ulat'),
      introduction: [
        {
          visual: createPatternVisual(
            createMotif('ABABABAB', createFruitCards()).map((card, index) =>
              index === 5 ? null : card,
            ),
            'caterpillar',
          ),
          speech: [
            createLineClip('Ada yang hilang! Ucapkan polanya dari awal untuk menemukannya.'),
          ],
        },
      ],
      items: createMotifs(['AB'], createFruitCards()).map((pattern, index) =>
        createFillItem(pattern, 'caterpillar', { cellCount: 8, gapIndexes: [4 + (index % 3)] }),
      ),
    }),
    cloud: () => ({
      type: 'choice',
      thumbnail: createPicture('layang_layang'),
      items: createMotifs(['ABC', 'AAB', 'ABB'], createShapeCards()).flatMap(({ motif }) =>
        [6, 7].map((hiddenIndex) => createHiddenCellItem(motif, hiddenIndex)),
      ),
    }),
    paint: () => ({
      type: 'colour',
      thumbnail: createPicture('krayon'),
      items: createMotifs(['AB', 'AAB', 'ABC'], BEAD_COLOR_IDS).map((pattern) =>
        createColorPatternItem(pattern, createCaterpillar, {
          cellCount: 10,
          gapIndexes: [pattern.motif.length + 3, 8],
        }),
      ),
    }),
    'two-gaps': () => ({
      type: 'drag',
      thumbnail: createPatternThumbnail('ABC', createAnimalCards()),
      items: createMotifs(['ABC', 'ABB'], createAnimalCards()).map((pattern) =>
        createFillItem(pattern, 'train', { cellCount: 10, gapIndexes: [6, 8] }),
      ),
    }),
    shelves: () => ({
      type: 'choice',
      thumbnail: createPicture('boneka'),
      items: createWindows(createToyCards(), 3).map((motif, index) =>
        createMissingPairItem(motif, 6 + (index % 2)),
      ),
    }),
    mistake: () => ({
      type: 'choice',
      thumbnail: createPatternThumbnail('ABAA', createFruitCards()),
      items: createWindows(createFruitCards(), 6).map((cards, index) =>
        createBrokenPatternItem(cards, index % 2 === 0 ? 'ABABBA' : 'ABABAA'),
      ),
    }),
  },
};
