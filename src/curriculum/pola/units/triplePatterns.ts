import { createLineClip } from '@/data/narration/clips';
import { createWindows } from '../../common/sampling';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createCardCollage } from '../builders/classification';
import { createBunting, createColorPatternItem } from '../builders/colorPatterns';
import {
  BEAD_COLOR_IDS,
  createAnimalCards,
  createBeadCards,
  createFruitCards,
  createShapeCards,
  createToyCards,
} from '../builders/materials';
import {
  createFillItem,
  createMotif,
  createMotifChoiceItem,
  createMotifs,
  createNextChoiceItems,
  createPatternSlide,
  createPatternThumbnail,
  createRowCard,
  createTranslationItems,
  getTrailingGaps,
} from '../builders/patterns';
import { createSizeSeries } from '../builders/seriation';
import { createCollage } from '../visuals/arrangements';

const TRIPLE_LINE = 'Ini pola tiga. Tiga gambar terus berulang.';

export const TRIPLE_PATTERNS: UnitDefinition = {
  slug: 'abc',
  titleId: 'Pola Tiga',
  tier: 'core',
  skillIds: ['pattern-abc'],
  thumbnail: createCollage((['bola', 'mobil', 'boneka'] as const).map(createPicture)),
  homeIdea:
    'Kumpulkan daun, bunga yang gugur, dan ranting di halaman. Susun berurutan dua kali, lalu minta anak meneruskannya sepanjang mungkin.',
  activities: {
    train: () => ({
      type: 'choice',
      thumbnail: createPicture('kereta'),
      introduction: [
        createPatternSlide(createMotif('ABC', createToyCards()), 'train', TRIPLE_LINE),
      ],
      items: createWindows(createToyCards(), 3).flatMap((motif) =>
        createNextChoiceItems(motif, 'train'),
      ),
    }),
    flags: () => ({
      type: 'colour',
      thumbnail: createPicture('krayon'),
      items: createMotifs(['ABC'], BEAD_COLOR_IDS).map((pattern) =>
        createColorPatternItem(pattern, createBunting, getTrailingGaps(3)),
      ),
    }),
    kite: () => ({
      type: 'drag',
      thumbnail: createPatternThumbnail('ABC', createShapeCards()),
      items: createMotifs(['ABC'], createShapeCards()).map((pattern) =>
        createFillItem(pattern, 'kite'),
      ),
    }),
    sizes: () => ({
      type: 'choice',
      thumbnail: createCardCollage(createSizeSeries('donat')),
      introduction: [createPatternSlide(createSizeSeries('apel'), 'train', TRIPLE_LINE)],
      items: ['donat', 'bola', 'bintang', 'jeruk', 'apel'].flatMap((word) =>
        createNextChoiceItems(createSizeSeries(word), 'train'),
      ),
    }),
    motif: () => ({
      type: 'choice',
      thumbnail: createPatternThumbnail('ABC', createFruitCards()),
      items: createMotifs(['ABC'], createFruitCards()).map(createMotifChoiceItem),
    }),
    translate: () => {
      const exampleCards = [createAnimalCards(), createBeadCards()].flatMap((cards) =>
        createMotif('ABAB', cards),
      );
      return {
        type: 'choice',
        thumbnail: createPatternThumbnail('ABC', createAnimalCards()),
        introduction: [
          {
            visual: createCardCollage(exampleCards, 4),
            speech: [
              ...createRowCard(exampleCards).speech,
              createLineClip('Gambarnya berbeda, tetapi polanya sama.'),
            ],
          },
        ],
        items: [0, 1, 2].flatMap((offset) =>
          createTranslationItems(
            ['ABC', 'AB', offset === 1 ? 'ABB' : 'AAB'],
            createAnimalCards().slice(offset),
            createBeadCards().slice(offset),
          ),
        ),
      };
    },
  },
};
