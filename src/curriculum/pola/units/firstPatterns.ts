import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { createWindows } from '../../common/sampling';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createSizeCards } from '../builders/attributeCards';
import { createColorPatternItem, createNecklace } from '../builders/colorPatterns';
import {
  BEAD_COLOR_IDS,
  createAnimalCards,
  createFruitCards,
  createShapeCards,
} from '../builders/materials';
import {
  createCopyItem,
  createFillItem,
  createNextChoiceItems,
  createPatternSlide,
  createPatternThumbnail,
  createPatternVisual,
  getTrailingGaps,
} from '../builders/patterns';
import { createCollage } from '../visuals/arrangements';

function getFruitMotifs(): Card[][] {
  return createWindows(createFruitCards(), 2);
}

/** Each motif is two neighbors in `elements`, with the third as a distractor. */
function createPairMotifs<T>(elements: readonly T[]) {
  return createWindows(elements, 3).map((neighbors) => ({
    motif: neighbors.slice(0, 2),
    distractor: getElement(neighbors, 2),
  }));
}

function buildExtension(cards: readonly Card[]): ActivityContent {
  return {
    type: 'drag',
    thumbnail: createPatternThumbnail('ABAB', cards),
    items: createPairMotifs(cards).map((pattern) => createFillItem(pattern, 'line')),
  };
}

export const FIRST_PATTERNS: UnitDefinition = {
  slug: 'ab',
  titleId: 'Pola Pertamaku',
  tier: 'free',
  skillIds: ['pattern-ab'],
  thumbnail: createCollage((['apel', 'pisang', 'apel', 'pisang'] as const).map(createPicture)),
  homeIdea:
    'Susun sendok dan gelas plastik berselang-seling di meja. Ucapkan polanya bersama, lalu minta anak melanjutkannya.',
  activities: {
    copy: () => ({
      type: 'drag',
      thumbnail: createPatternVisual(getElement(getFruitMotifs(), 0), 'skewer'),
      introduction: [createPatternSlide(getElement(getFruitMotifs(), 0), 'skewer')],
      items: getFruitMotifs().map(createCopyItem),
    }),
    fruit: () => ({
      type: 'choice',
      thumbnail: createPatternThumbnail('ABAB', createFruitCards().slice(2)),
      items: getFruitMotifs().flatMap((motif) => createNextChoiceItems(motif, 'skewer')),
    }),
    shapes: () => buildExtension(createShapeCards()),
    sizes: () => ({
      type: 'choice',
      thumbnail: createPatternVisual(createSizeCards('bola'), 'line'),
      items: ['bola', 'balon', 'bintang', 'ikan', 'donat', 'pohon'].flatMap((word) =>
        createNextChoiceItems(createSizeCards(word), 'line'),
      ),
    }),
    beads: () => ({
      type: 'colour',
      thumbnail: createPicture('krayon'),
      items: createPairMotifs(BEAD_COLOR_IDS).map((pattern, index) =>
        createColorPatternItem(pattern, createNecklace, getTrailingGaps(2, 2 + (index % 2))),
      ),
    }),
    review: () => buildExtension(createAnimalCards()),
  },
};
