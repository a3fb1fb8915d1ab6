import type { ColorId } from '@/data/colors';
import { DETAIL_PICTURES } from '@/data/detailPictures';
import { createLineClip } from '@/data/narration/clips';
import type { ShapeId } from '@/data/shapes';
import type { Card } from '@/types/items/item';
import type { DrawingPath, Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { pickElement } from '@/utils/random';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { createWindows, pickDistractors } from '../../common/sampling';
import { createDrawing, createPicture, createShape } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createColorCard, createShapeCard } from '../builders/attributeCards';

const ANIMALS = ['kucing', 'gajah', 'bebek', 'sapi', 'ikan', 'kelinci', 'kura-kura', 'ayam'];
/** Neighbors have clearly different outlines. */
const SHADOW_WORDS = ['jerapah', 'payung', 'ikan', 'sepeda', 'kupu-kupu', 'gajah', 'gitar', 'ayam'];
/** In each pair, the second is the odd one. */
const ODD_PAIRS = [
  ['apel', 'pisang'],
  ['kucing', 'ikan'],
  ['mobil', 'pesawat'],
  ['bola', 'balon'],
  ['bebek', 'ayam'],
  ['topi', 'sepatu'],
  ['bunga', 'pohon'],
] as const;
const COLOR_IDS: readonly ColorId[] = ['red', 'yellow', 'blue', 'green', 'purple', 'black'];
const SHAPE_IDS: readonly ShapeId[] = ['circle', 'triangle', 'square', 'star', 'heart'];

function createPair(member: Visual): Visual {
  return { kind: 'group', member, count: 2, capacity: 2 };
}

function createShadowCard(word: string): Card {
  const visual = { ...getWordPicture(word), isSilhouette: true };
  return { ...createPictureCard(word), visual, isSilent: true };
}

function createDrawingCard(value: string, line: string, paths: readonly DrawingPath[]): Card {
  const visual = createDrawing(100, 100, paths);
  return { value, visual, speech: [createLineClip(line)] };
}

export const SAME_AND_DIFFERENT: UnitDefinition = {
  slug: 'same',
  titleId: 'Sama dan Beda',
  tier: 'free',
  skillIds: ['visual-discrimination'],
  thumbnail: createPicture('kaus_kaki'),
  homeIdea:
    'Campur beberapa pasang sandal di teras. Minta anak mencari pasangannya dan menceritakan apa yang sama.',
  activities: {
    animals: () => ({
      type: 'match',
      thumbnail: createPair(getWordPicture('kucing')),
      items: createWindows(ANIMALS.map(createPictureCard), 3).map((cards) => ({
        prompt: [createLineClip('Tarik garis ke hewan yang sama.')],
        pairs: cards.map((card) => ({ left: card, right: card })),
      })),
    }),
    colors: (random) => ({
      type: 'choice',
      thumbnail: createShape('heart', 'red'),
      items: COLOR_IDS.map((colorId) => {
        const sample = createColorCard('circle', colorId);
        const shapeId = pickElement(SHAPE_IDS.slice(1), random);
        return {
          prompt: [
            createLineClip('Ini warna'),
            ...sample.speech,
            createLineClip('Mana yang warnanya sama?'),
          ],
          stimulus: sample.visual,
          answer: createColorCard(shapeId, colorId),
          distractors: pickDistractors(COLOR_IDS, colorId, 2, random).map((otherColorId) =>
            createColorCard(shapeId, otherColorId),
          ),
        };
      }),
    }),
    shapes: () => ({
      type: 'match',
      thumbnail: createPair(createShape('triangle', 'blue')),
      items: createWindows(SHAPE_IDS, 3).map((shapeIds, index) => ({
        prompt: [createLineClip('Tarik garis ke bentuk yang sama.')],
        pairs: shapeIds.map((shapeId) => ({
          left: createShapeCard(shapeId, getElement(COLOR_IDS, index)),
          right: createShapeCard(shapeId, getElement(COLOR_IDS, (index + 2) % SHAPE_IDS.length)),
        })),
      })),
    }),
    shadows: () => ({
      type: 'match',
      thumbnail: createShadowCard('gajah').visual,
      items: createWindows(SHADOW_WORDS, 3).map((words) => ({
        prompt: [createLineClip('Tarik garis dari gambar ke bayangannya.')],
        pairs: words.map((word) => ({
          left: createPictureCard(word),
          right: createShadowCard(word),
        })),
      })),
    }),
    odd: () => ({
      type: 'choice',
      thumbnail: getWordPicture('pisang'),
      items: ODD_PAIRS.map(([commonWord, oddWord]) => ({
        prompt: [createLineClip('Satu gambar berbeda. Mana yang berbeda?')],
        answer: createPictureCard(oddWord),
        distractors: Array<Card>(3).fill(createPictureCard(commonWord)),
      })),
    }),
    detail: () => {
      const items = DETAIL_PICTURES.map(({ completeLine, oddLine, paths, detailPaths }) => ({
        prompt: [createLineClip('Lihat baik-baik. Mana yang berbeda?')],
        answer: createDrawingCard('incomplete', oddLine, paths),
        distractors: Array<Card>(3).fill(
          createDrawingCard('complete', completeLine, [...paths, ...detailPaths]),
        ),
      }));
      return { type: 'choice', thumbnail: getElement(items, 1).answer.visual, items };
    },
  },
};
