import { formatEllipse, formatRect } from '@/geometry/shapePaths';
import { colors, subjectPalettes } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { CompositionVisual, Visual } from '@/types/visual';
import { createRange, getCyclicElement } from '@/utils/array';
import { createNumeral } from '../../common/math/parts';
import { createCanvas, createComposition, createLayer, createText } from '../../common/visuals';

export const DAYS = ['Senin', 'Selasa', 'Rabu', 'Kamis', 'Jumat', 'Sabtu', 'Minggu'];

const BLUE = subjectPalettes.kelas1.base;

/** `dayIndex` is 0 for Senin, and wraps around from −7 upwards. */
export function getDay(dayIndex: number): string {
  return getCyclicElement(DAYS, dayIndex + DAYS.length);
}

/** A page of a tear-off calendar. Minggu is red, as on an Indonesian calendar. */
export function createCalendarPage(text: string): CompositionVisual {
  const color = text === 'Minggu' ? colors.accentText : BLUE;
  return createCanvas(
    120,
    72,
    [
      { d: formatRect(2, 7, 116, 63), fill: colors.card, stroke: color },
      { d: formatRect(2, 7, 116, 15), fill: color },
      { d: 'M28 3v10M92 3v10', stroke: colors.text, strokeWidth: 5 },
    ],
    [createLayer(createText(text), [6, 28, 108, 35])],
  );
}

/** The seven days, from top to bottom. */
export function createWeek(): CompositionVisual {
  return createCanvas(
    200,
    7 * 42,
    DAYS.map((day, index) => ({
      d: formatRect(6, index * 42 + 5, 188, 32),
      fill: day === 'Minggu' ? colors.accentText : BLUE,
      stroke: day === 'Minggu' ? colors.accentText : BLUE,
      strokeWidth: 6,
    })),
    DAYS.map((day, index) =>
      createLayer({ ...createText(day), color: colors.textOnAction }, [
        10,
        index * 42 + 3,
        180,
        36,
      ]),
    ),
  );
}

/** Calendar pages side by side, each under its heading. */
export function createHeadedPages(
  pages: readonly (readonly [heading: string, text: string])[],
): Visual {
  return createComposition(
    pages.length * 130 - 10,
    102,
    pages.flatMap(([heading, text], index) => [
      createLayer({ ...createText(heading), color: colors.textSecondary }, [
        index * 130,
        0,
        120,
        27,
      ]),
      createLayer(createCalendarPage(text), [index * 130, 30, 120, 72]),
    ]),
  );
}

/** An analog clock on the hour. */
export function createClock(hour: number): CompositionVisual {
  const getPoint = (value: number, radius: number): Point => [
    Math.round(100 + radius * Math.sin((value * Math.PI) / 6)),
    Math.round(100 - radius * Math.cos((value * Math.PI) / 6)),
  ];
  return createCanvas(
    200,
    200,
    [
      { d: formatEllipse(100, 100, 96), fill: colors.card, stroke: BLUE, strokeWidth: 7 },
      { d: `M100 100L${getPoint(12, 60).join(' ')}`, stroke: colors.text, strokeWidth: 5 },
      { d: `M100 100L${getPoint(hour, 44).join(' ')}`, stroke: colors.accentText, strokeWidth: 9 },
      { d: formatEllipse(100, 100, 7), fill: colors.text },
    ],
    createRange(1, 12).map((value) => {
      const [x, y] = getPoint(value, 75);
      return createLayer(createNumeral(value), [x - 16, y - 15, 32, 30]);
    }),
  );
}
