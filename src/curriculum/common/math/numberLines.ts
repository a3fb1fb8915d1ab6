import { CONTENT_COLORS } from '@/data/colors';
import { colors } from '@/theme/tokens';
import type { CompositionVisual, DrawingVisual, Layer } from '@/types/visual';
import { createRange } from '@/utils/array';
import {
  createComposition,
  createDrawing,
  createLayer,
  createPicture,
  createText,
} from '../visuals';
import { createUnknownBox } from './parts';

const TICK_SPACING = 44;
const AXIS_Y = 76;
const HEIGHT = 130;
const JUMP_HEIGHT = 28;
const JUMP_INTERVAL_MS = 600;

interface NumberLineOptions {
  start: number;
  end: number;
  /** The value between two ticks; 1 by default. */
  step?: number;
  /** The tick whose label is the number to find. */
  unknownValue?: number;
  highlightedValues?: readonly number[];
  frogValue?: number;
  /** One arc per tick. With `delayMs` the arcs appear one after another. */
  jump?: { from: number; to: number; delayMs?: number };
}

function createArc(isForward: boolean): DrawingVisual {
  const d = isForward
    ? 'M3 25Q22 -14 41 25M32 20L41 25L42 15'
    : 'M41 25Q22 -14 3 25M12 20L3 25L2 15';
  const stroke = CONTENT_COLORS[isForward ? 'blue' : 'red'].fill;
  return createDrawing(TICK_SPACING, JUMP_HEIGHT, [{ d, stroke }]);
}

/** Up to seven ticks keep the labels large on a phone; eleven are still legible. */
export function createNumberLine(options: NumberLineOptions): CompositionVisual {
  const { start, end, step = 1, unknownValue, highlightedValues, frogValue, jump } = options;
  const values = createRange(0, (end - start) / step).map((index) => start + index * step);
  const width = values.length * TICK_SPACING;
  const getTickX = (value: number) => ((value - start) / step + 0.5) * TICK_SPACING;

  const ticks = values.map((value) => `M${getTickX(value)} ${AXIS_Y - 6}v12`).join('');
  const paths = [{ d: `M3 ${AXIS_Y}H${width - 3}${ticks}`, stroke: colors.wood, strokeWidth: 4 }];
  const layers: Layer[] = [createLayer(createDrawing(width, HEIGHT, paths), [0, 0, width, HEIGHT])];
  for (const value of values) {
    const color = highlightedValues?.includes(value) ? colors.accentText : undefined;
    const label =
      value === unknownValue ? createUnknownBox() : { ...createText(`${value}`), color };
    const size = value === unknownValue || color ? 42 : 34;
    layers.push(createLayer(label, [getTickX(value) - size / 2, 107 - size / 2, size, size]));
    if (color) {
      layers.push(
        createLayer(createPicture('math_pin'), [getTickX(value) - 22, AXIS_Y - 50, 44, 44]),
      );
    }
  }
  if (jump) {
    const { from, to, delayMs } = jump;
    const isForward = to > from;
    for (const index of createRange(0, Math.abs(to - from) / step - 1)) {
      const x = getTickX(from) + (isForward ? index : -index - 1) * TICK_SPACING;
      const transition =
        delayMs === undefined
          ? undefined
          : { delayMs: delayMs + index * JUMP_INTERVAL_MS, durationMs: 300, from: { opacity: 0 } };
      const rect = [x, AXIS_Y - JUMP_HEIGHT - 4, TICK_SPACING, JUMP_HEIGHT] as const;
      layers.push(createLayer(createArc(isForward), rect, transition));
    }
  }
  if (frogValue !== undefined) {
    const y = jump ? 6 : AXIS_Y - 52;
    layers.push(createLayer(createPicture('katak'), [getTickX(frogValue) - 22, y, 44, 44]));
  }
  return createComposition(width, HEIGHT, layers);
}
