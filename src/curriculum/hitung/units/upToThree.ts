import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import { createNamedCard, createPictureCard, getWordPicture } from '../../common/cards';
import { getCountable, type Countable } from '../../common/math/builders/countables';
import {
  buildOneToOneDrag,
  createCountItem,
  createTotalQuestion,
} from '../../common/math/builders/counting';
import { createFingerCard } from '../../common/math/builders/numberCards';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const COUNTS = [1, 2, 3];
const RECEIVER_COUNTS = [2, 3, 1, 2, 3];
const CHILD_FACES = ['child_face_1', 'child_face_2', 'child_face_3'] as const;

/** One, two and three in a row, then two and three of a second look, scattered. */
function buildFirstCount(animal: Countable, secondPictureKey: PictureKey): ActivityContent {
  const secondAnimal = { ...animal, member: createPicture(secondPictureKey) };
  return {
    type: 'count',
    thumbnail: animal.member,
    isOrdered: true,
    items: [
      ...COUNTS.map((count) => createCountItem(animal, count, 'rows')),
      ...[2, 3].map((count) => createCountItem(secondAnimal, count, 'scattered')),
    ],
  };
}

export const UP_TO_THREE: UnitDefinition = {
  slug: 'to-three',
  titleId: 'Satu, Dua, Tiga',
  tier: 'free',
  skillIds: ['one-to-one-counting'],
  thumbnail: { kind: 'group', member: createPicture('chick'), count: 3, capacity: 3 },
  homeIdea:
    'Sebelum makan, minta anak meletakkan satu sendok di setiap piring sambil menghitung: satu, dua, tiga.',
  activities: {
    chickens: () => buildFirstCount(getCountable('ayam'), 'chick'),
    fish: () => buildFirstCount(getCountable('ikan'), 'tropical_fish'),
    carrots: () =>
      buildOneToOneDrag({
        gift: createPictureCard('wortel'),
        receiverSets: RECEIVER_COUNTS.map((count) =>
          Array<Card>(count).fill(createPictureCard('kelinci')),
        ),
        prompt: 'Beri setiap kelinci satu wortel.',
        explanation: 'Satu kelinci, satu wortel.',
      }),
    balloons: () =>
      buildOneToOneDrag({
        gift: createPictureCard('balon'),
        receiverSets: RECEIVER_COUNTS.map((count) =>
          CHILD_FACES.slice(0, count).map((key) => createNamedCard('anak', createPicture(key))),
        ),
        prompt: 'Beri setiap anak satu balon.',
        explanation: 'Satu anak, satu balon.',
      }),
    scattered: () => ({
      type: 'count',
      thumbnail: getWordPicture('kupu-kupu'),
      items: ['kupu-kupu', 'lebah', 'kucing'].flatMap((noun) =>
        COUNTS.map((count) => createCountItem(getCountable(noun), count, 'scattered')),
      ),
    }),
    review: (random) => ({
      type: 'count',
      thumbnail: createFingerCard(3).visual,
      items: ['ayam', 'ikan', 'kucing'].map(getCountable).flatMap((animal) =>
        COUNTS.map((count) => ({
          ...createCountItem(animal, count, 'scattered'),
          question: {
            ...createTotalQuestion(count, [1, 3], random, createFingerCard),
            speaksOptions: true,
          },
        })),
      ),
    }),
  },
};
