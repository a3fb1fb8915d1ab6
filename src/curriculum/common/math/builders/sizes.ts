import { getAspectRatio } from '@/geometry/visualSize';
import { colors, palettes } from '@/theme/tokens';
import type { ChoiceItem } from '@/types/items/choice';
import type { Slide } from '@/types/items/item';
import type { DrawingPath, Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { createNamedCard, getWordPicture } from '../../cards';
import { createRoundedBox } from '../parts';
import { composeSpeech, createSlide } from '../../speech';
import { createComposition, createDrawing, createLayer } from '../../visuals';

/** Draws an object at `fraction` of its full size, length or height. */
export type SizedVisualFactory = (fraction: number) => Visual;

/** The adjectives for the low and the high end of a dimension. */
export type Dimension = readonly [low: string, high: string];

export function createScaledPicture(noun: string): SizedVisualFactory {
  return (fraction) => {
    const size = 100 * fraction;
    return createComposition(100, 100, [
      createLayer(getWordPicture(noun), [50 - size / 2, 100 - size, size, size]),
    ]);
  };
}

function createWideDrawing(paths: DrawingPath[]): Visual {
  return createDrawing(300, 100, paths);
}

function createTallDrawing(paths: DrawingPath[]): Visual {
  return createDrawing(110, 200, paths);
}

export const createPencil: SizedVisualFactory = (fraction) => {
  const tip = 294 * fraction;
  return createWideDrawing([
    { d: 'M30 30H14q-8 0 -8 8V62q0 8 8 8H30Z', fill: '#FF8FA8' },
    { d: `M30 30H${tip - 36}V70H30Z`, fill: '#FFC526' },
    { d: `M30 57H${tip - 36}V70H30Z`, fill: '#F2A516' },
    { d: 'M26 29H38V71H26Z', fill: '#A9B7C4' },
    { d: `M${tip - 36} 30L${tip} 50L${tip - 36} 70Z`, fill: '#F6D9AE' },
    { d: `M${tip - 13} 43L${tip} 50L${tip - 13} 57Z`, fill: '#3B4652' },
  ]);
};

export const createWorm: SizedVisualFactory = (fraction) => {
  const head = 274 * fraction;
  const wave = (head - 24) / 4;
  const body = `M24 54q${wave / 2} ${-wave / 3} ${wave} 0t${wave} 0t${wave} 0t${wave} 0`;
  return createWideDrawing([
    { d: body, stroke: '#4E9F3D', strokeWidth: 36 },
    { d: body, stroke: '#8BD05A', strokeWidth: 27 },
    { d: `M${head - 8} 34l-5 -17M${head + 8} 34l5 -17`, stroke: '#4E9F3D', strokeWidth: 4 },
    { d: `M${head} 50h0.1`, stroke: '#FF8F1F', strokeWidth: 46 },
    { d: `M${head - 8} 45v1M${head + 8} 45v1`, stroke: '#2F2A28', strokeWidth: 6 },
    { d: `M${head - 8} 57q8 8 16 0`, stroke: '#2F2A28' },
  ]);
};

export const createTrain: SizedVisualFactory = (fraction) => {
  const nose = 294 * fraction;
  const offsets = createRange(0, Math.floor((nose - 84) / 34)).map((index) => 16 + index * 34);
  return createWideDrawing([
    { d: `M28 80h0.1M${nose - 32} 80h0.1`, stroke: '#3B4652', strokeWidth: 22 },
    { d: `M14 20H${nose - 44}Q${nose} 24 ${nose} 78H6V28q0 -8 8 -8Z`, fill: '#2B87F0' },
    { d: `M6 62H${nose - 2}l1 8H6Z`, fill: '#FFD831' },
    { d: offsets.map((x) => `M${x} 32h24v20h-24Z`).join(''), fill: '#DDF2FD' },
    { d: `M${nose - 40} 32q18 2 26 20h-26Z`, fill: '#DDF2FD' },
  ]);
};

export const createPalm: SizedVisualFactory = (fraction) => {
  const crown = 226 - 194 * fraction;
  const fronds = [-1, 1].map(
    (side) =>
      `M55 ${crown}q${side * 36} -22 ${side * 50} 16q${side * -26} -20 ${side * -50} -16` +
      `q${side * 8} -32 ${side * 38} -24q${side * -22} 8 ${side * -38} 24Z`,
  );
  return createTallDrawing([
    { d: `M45 194L50 ${crown}H60L65 194Z`, fill: '#B07B45' },
    { d: fronds.join(''), fill: '#43B649', stroke: '#2A7F2F', strokeWidth: 2 },
    { d: `M48 ${crown + 8}h0.1M62 ${crown + 8}h0.1`, stroke: '#7A4E2A', strokeWidth: 13 },
    { d: 'M14 194H96', stroke: '#8BD05A', strokeWidth: 9 },
  ]);
};

export const createCandle: SizedVisualFactory = (fraction) => {
  const top = 236 - 194 * fraction;
  return createTallDrawing([
    { d: `M38 ${top}H72V190H38Z`, fill: '#FF9CC6', stroke: '#D1628F' },
    { d: `M46 ${top + 8}V182`, stroke: '#FFD3E6', strokeWidth: 5 },
    { d: `M55 ${top - 36}q22 28 0 32q-22 -4 0 -32Z`, fill: '#FFC526', stroke: '#FF8F1F' },
    { d: `M55 ${top}v-9`, stroke: '#3B4652' },
    { d: 'M18 193H92', stroke: '#2B87F0', strokeWidth: 10 },
  ]);
};

export const createBuilding: SizedVisualFactory = (fraction) => {
  const roof = 202 - 194 * fraction;
  const floors = createRange(0, Math.floor((142 - roof) / 24)).map(
    (index) => roof + 12 + index * 24,
  );
  return createTallDrawing([
    { d: `M22 ${roof}H88V192H22Z`, fill: '#9F7EE6' },
    { d: floors.map((y) => `M32 ${y}h17v14h-17ZM61 ${y}h17v14h-17Z`).join(''), fill: '#FFF6D1' },
    { d: 'M46 172H64V192H46Z', fill: '#563AA6' },
    { d: `M19 ${roof}H91M12 194H98`, stroke: '#563AA6', strokeWidth: 8 },
  ]);
};

/** Two items that ask for either end of `dimension`. `fractions` holds two or three, ascending. */
export function createSizeItems(
  createVisual: SizedVisualFactory,
  [low, high]: Dimension,
  fractions: readonly number[],
): ChoiceItem[] {
  const isPair = fractions.length === 2;
  const cards = (isPair ? [low, high] : [low, 'sedang', high]).map((name, index) =>
    createNamedCard(name, createVisual(getElement(fractions, index))),
  );
  return [getElement(cards, 0), getElement(cards, cards.length - 1)].map((answer) => ({
    topic: answer.value,
    prompt: composeSpeech(`Mana yang ${isPair ? 'lebih' : 'paling'} ${answer.value}?`),
    answer,
    distractors: cards.filter((card) => card !== answer),
  }));
}

/** Both sizes side by side, with each in turn framed and named. */
export function createSizeSlides(
  createVisual: SizedVisualFactory,
  [low, high]: Dimension,
): Slide[] {
  const width = 100 * getAspectRatio(createVisual(1));
  const [strideX, strideY] = width > 100 ? [0, 116] : [width + 16, 0];
  const frame = createRoundedBox(width + 16, 116, {
    fill: palettes.highlight.tint,
    stroke: colors.star,
  });
  return [high, low].map((name, namedIndex) => {
    const visual = createComposition(width + 16 + strideX, 116 + strideY, [
      createLayer(frame, [namedIndex * strideX, namedIndex * strideY, frame.width, frame.height]),
      createLayer(createVisual(1), [8, 8, width, 100]),
      createLayer(createVisual(0.45), [8 + strideX, 8 + strideY, width, 100]),
    ]);
    return createSlide(visual, 'Yang ini', name);
  });
}
