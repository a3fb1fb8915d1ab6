import type { ChoiceItem } from '@/types/items/choice';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { createPictureCard, createQuantityCard, getWordPicture } from '../../common/cards';
import { buildMatch, MATCH_PROMPTS } from '../../common/matching';
import type { Parts } from '../../common/math/builders/bonds';
import {
  createComparisonSpeech,
  createExtremeOptions,
  createPairedRows,
} from '../../common/math/builders/comparisons';
import { createBasket } from '../../common/math/builders/containers';
import {
  createPlate,
  getCountable,
  mapWithCountables,
} from '../../common/math/builders/countables';
import { createSilentCard } from '../../common/math/builders/numberCards';
import { createStillGroup } from '../../common/math/changingGroups';
import { createDotPattern } from '../../common/math/dotPatterns';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const COUNTS = [1, 2, 3, 4, 5];
const COUNT_PAIRS: readonly Parts[] = [
  [1, 3],
  [4, 2],
  [2, 5],
  [3, 2],
  [3, 4],
  [5, 3],
  [4, 5],
  [4, 1],
];
const COUNT_TRIPLES = [
  [1, 3, 5],
  [2, 3, 4],
  [1, 2, 4],
  [2, 4, 5],
];

function createRabbitRows(rabbitCount: number, carrotCount: number): Visual {
  return createPairedRows(
    getWordPicture('kelinci'),
    rabbitCount,
    getWordPicture('wortel'),
    carrotCount,
  );
}

function createPairItem(
  counts: Parts,
  isMaximum: boolean,
  createVisual: (count: number) => Visual,
): ChoiceItem {
  const adjective = isMaximum ? 'banyak' : 'sedikit';
  return {
    ...createExtremeOptions(counts, isMaximum, (count) =>
      createSilentCard(count, createVisual(count)),
    ),
    prompt: composeSpeech(`Mana yang lebih ${adjective}?`),
    explanation: createComparisonSpeech(counts, adjective),
  };
}

export const QUANTITY_COMPARISON: UnitDefinition = {
  slug: 'more-fewer',
  titleId: 'Banyak dan Sedikit',
  tier: 'core',
  skillIds: ['quantity-comparison'],
  thumbnail: { kind: 'group', member: createPicture('stroberi'), count: 4, capacity: 4 },
  homeIdea:
    'Letakkan beberapa gelas plastik dan sendok. Minta anak memasukkan satu sendok ke setiap gelas, lalu tanyakan: mana yang lebih banyak, atau sama banyak?',
  activities: {
    pairs: () => ({
      type: 'choice',
      thumbnail: createRabbitRows(2, 1),
      introduction: [
        createSlide(
          createRabbitRows(3, 3),
          'Semua punya pasangan. Kelinci dan wortel sama banyak.',
        ),
        createSlide(
          createRabbitRows(4, 2),
          'Ada kelinci yang tidak kebagian. Kelinci lebih banyak, wortel lebih sedikit.',
        ),
      ],
      items: COUNT_PAIRS.map((counts, index) => {
        const [animal, food] =
          index % 4 < 2 ? (['kelinci', 'wortel'] as const) : (['kucing', 'ikan'] as const);
        return {
          ...createExtremeOptions(counts, true, (count) =>
            createPictureCard(count === counts[0] ? animal : food),
          ),
          prompt: composeSpeech('Mana yang lebih banyak?'),
          speaksOptions: true,
          stimulus: createPairedRows(
            getWordPicture(animal),
            counts[0],
            getWordPicture(food),
            counts[1],
          ),
          explanation: createComparisonSpeech(counts, 'banyak'),
        };
      }),
    }),
    more: () => ({
      type: 'choice',
      thumbnail: createStillGroup(5, getCountable('ikan')),
      items: mapWithCountables(COUNT_PAIRS, ['ikan', 'ayam', 'bebek'], (counts, countable) =>
        createPairItem(counts, true, (count) =>
          createStillGroup(count, { ...countable, capacity: 5 }),
        ),
      ),
    }),
    fewer: () => ({
      type: 'choice',
      thumbnail: createPlate(getWordPicture('donat'), 2),
      introduction: [
        createSlide(createRabbitRows(2, 5), createComparisonSpeech([2, 5], 'sedikit')),
      ],
      items: mapWithCountables(COUNT_PAIRS, ['donat', 'stroberi', 'telur'], (counts, { member }) =>
        createPairItem(counts, false, (count) => createPlate(member, count)),
      ),
    }),
    'make-equal': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('wortel')),
      items: COUNTS.map((count) => ({
        ...createBasket(getCountable('wortel'), count),
        prompt: composeSpeech('Ambil wortel sebanyak kelincinya.'),
        explanation: composeSpeech('Semua punya pasangan. Kelinci dan wortel sama banyak.'),
        stimulus: { kind: 'group', member: getWordPicture('kelinci'), count, capacity: 5 },
        solvedStimulus: createRabbitRows(count, count),
      })),
    }),
    equal: (random) =>
      buildMatch(MATCH_PROMPTS.equal, COUNTS, random, (count) => ({
        left: createQuantityCard(getWordPicture('lebah'), count, 5),
        right: createSilentCard(count, createDotPattern(count, 1)),
      })),
    extremes: () => ({
      type: 'choice',
      thumbnail: createPlate(getWordPicture('apel'), 5),
      items: COUNT_TRIPLES.flatMap((counts, itemIndex) =>
        [true, false].map((isMaximum) => ({
          prompt: composeSpeech(`Mana yang paling ${isMaximum ? 'banyak' : 'sedikit'}?`),
          ...createExtremeOptions(counts, isMaximum, (count) => {
            const noun = getElement(
              ['apel', 'manggis', 'jeruk'],
              (counts.indexOf(count) + itemIndex) % 3,
            );
            return createSilentCard(
              count,
              createStillGroup(count, { ...getCountable(noun), capacity: 5 }),
            );
          }),
        })),
      ),
    }),
  },
};
