import type { ActivityContent } from '@/types/activity';
import type { RowDragItem } from '@/types/items/drag';
import type { Card, Slide } from '@/types/items/item';
import type { CompositionVisual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { composeSpeech, createSlide } from '../../common/speech';
import { createComposition, createLayer, createPicture } from '../../common/visuals';
import { createBoxRect, type Box } from '../visuals/canvas';
import { createPositionScene, POSITIONS, type Position } from '../visuals/positions';
import { createOptions } from './options';

export const NOUNS = ['kucing', 'bola', 'ayam', 'boneka', 'kelinci', 'tas'];

export function createPositionCard(noun: string, position: Position): Card {
  const { anchor } = POSITIONS[position];
  return {
    value: position,
    visual: createPositionScene(anchor, [[noun, position]]),
    speech: composeSpeech(noun, position, anchor),
  };
}

export function createPositionSlide(position: Position): Slide {
  const { visual, speech } = createPositionCard('kucing', position);
  return createSlide(visual, 'Lihat, ada', speech);
}

/** Introduces two opposite positions, then asks for the picture of one. */
export function buildOpposites(
  positions: readonly [Position, Position],
  random: Random,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createPositionCard('kucing', positions[0]).visual,
    introduction: positions.map(createPositionSlide),
    items: NOUNS.slice(1, 5).flatMap((noun) =>
      positions.map((position) => {
        const options = createOptions(
          position,
          positions,
          (option) => createPositionCard(noun, option),
          random,
        );
        return { ...options, prompt: composeSpeech('Sentuh gambar', options.answer.speech) };
      }),
    ),
  };
}

/** One gap per element of `sides`, filled by the leading `nouns`. */
export function createPlacementItem<Side extends Position>(
  nouns: readonly string[],
  sides: readonly Side[],
  anchor: string,
  backdrop: CompositionVisual,
  getBox: (side: Side) => Box,
): RowDragItem {
  return {
    variant: 'row',
    prompt: sides.flatMap((side, index) =>
      composeSpeech(index === 0 ? 'Letakkan' : 'lalu', getElement(nouns, index), side, anchor),
    ),
    tiles: nouns.map(createPictureCard),
    cells: sides.map(() => null),
    diagram: { backdrop, cellRects: sides.map(getBox).map(createBoxRect) },
    solutions: [nouns.slice(0, sides.length)],
  };
}

export function createLineup(nouns: readonly string[]): CompositionVisual {
  const size = 304 / nouns.length;
  return createComposition(320, 180, [
    createLayer(createPicture('math_ground_meadow'), [0, 0, 320, 180]),
    ...nouns.map((noun, index) =>
      createLayer(getWordPicture(noun), [10 + index * size, 100 - size / 2, size - 4, size - 4]),
    ),
  ]);
}
