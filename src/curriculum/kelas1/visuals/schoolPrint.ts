import type { PictureKey } from '@/data/pictureKeys.generated';
import { formatEllipse, formatRect } from '@/geometry/shapePaths';
import { measureText } from '@/geometry/textLayout';
import { colors, subjectPalettes } from '@/theme/tokens';
import type { CompositionVisual, TextVisual, Visual } from '@/types/visual';
import { createCanvas, createLayer, createPicture, createText } from '../../common/visuals';

const BOARD_COLOR = '#2F6B52';
const PAPER_STYLE = { fill: colors.card, stroke: colors.borderStrong, strokeWidth: 2 };
const { base: BLUE, edge: DARK_BLUE, tint: PALE_BLUE } = subjectPalettes.kelas1;

function createWhiteText(text: string): TextVisual {
  return { ...createText(text), color: colors.textOnAction };
}

export function createLabeledBox(label: string): CompositionVisual {
  return createCanvas(
    160,
    110,
    [
      { d: 'M8 22H152L146 106H14Z', fill: BLUE, stroke: BLUE, strokeWidth: 6 },
      { d: formatRect(4, 8, 152, 14), fill: DARK_BLUE, stroke: DARK_BLUE, strokeWidth: 6 },
      { d: formatRect(15, 36, 130, 60), ...PAPER_STYLE },
    ],
    [createLayer(createText(label), [16, 41, 128, 50])],
  );
}

/** An exercise book in brown wrapping paper, with a name label. */
export function createExerciseBook(name: string): CompositionVisual {
  return createCanvas(
    120,
    140,
    [
      { d: formatRect(6, 4, 108, 132), fill: colors.wood, stroke: colors.wood, strokeWidth: 6 },
      { d: 'M8 4V136', stroke: '#96603A', strokeWidth: 8 },
      { d: formatRect(20, 28, 88, 70), ...PAPER_STYLE },
      { d: 'M28 74H100', stroke: BLUE, strokeWidth: 1 },
    ],
    [
      createLayer(createText(name), [24, 32, 80, 42]),
      createLayer({ ...createText('Kelas 1'), color: colors.textSecondary }, [24, 77, 80, 18]),
    ],
  );
}

/** The plate that hangs above a door. */
export function createRoomPlate(name: string): CompositionVisual {
  return createCanvas(
    240,
    104,
    [
      { d: 'M60 26L120 4L180 26', stroke: colors.textSecondary, strokeWidth: 2 },
      { d: formatRect(4, 24, 232, 76), fill: BOARD_COLOR, stroke: colors.wood, strokeWidth: 5 },
    ],
    [createLayer(createWhiteText(name), [8, 34, 224, 56])],
  );
}

/** An open door under its plate, through which `contentKey` is seen. */
export function createDoorway(name: string, contentKey: PictureKey): CompositionVisual {
  return createCanvas(
    260,
    300,
    [
      { d: formatRect(0, 0, 260, 300), fill: '#FFF1D2' },
      { d: formatRect(0, 210, 260, 90), fill: '#CFE8CF' },
      { d: formatRect(50, 100, 160, 204), fill: PALE_BLUE, stroke: '#96603A', strokeWidth: 8 },
      { d: 'M50 100L18 116V300H50Z', fill: colors.wood, stroke: '#96603A' },
      { d: formatEllipse(27, 210, 4), fill: colors.text },
    ],
    [
      createLayer(createRoomPlate(name), [10, 2, 240, 90]),
      createLayer(createPicture(contentKey), [66, 150, 128, 128]),
    ],
  );
}

/** A wall sign; without `iconKey`, only its words tell the rule. */
export function createRuleSign(text: string, iconKey?: PictureKey): CompositionVisual {
  const textX = iconKey ? 100 : 12;
  const width = textX + 162;
  return createCanvas(
    width,
    100,
    [
      {
        d: formatRect(4, 4, width - 8, 92),
        fill: colors.card,
        stroke: text.startsWith('Dilarang') ? colors.accentText : BLUE,
        strokeWidth: 6,
      },
    ],
    [
      ...(iconKey ? [createLayer(createPicture(iconKey), [16, 14, 72, 72])] : []),
      createLayer(createText(text), [textX, 12, 150, 76]),
    ],
  );
}

export function createChalkboard(message: string): CompositionVisual {
  return createCanvas(
    300,
    180,
    [
      { d: formatRect(8, 6, 284, 162), fill: BOARD_COLOR, stroke: colors.wood, strokeWidth: 10 },
      { d: 'M4 173H296', stroke: '#96603A', strokeWidth: 8 },
      { d: 'M230 165h26', stroke: colors.card, strokeWidth: 6 },
    ],
    [createLayer(createWhiteText(message), [26, 32, 248, 110])],
  );
}

/** A sheet of lined paper, with one left-aligned line per element of `lines`. */
export function createChecklist(lines: readonly string[]): CompositionVisual {
  const height = 26 + lines.length * 40;
  return createCanvas(
    200,
    height,
    [
      { d: formatRect(2, 8, 196, height - 10), ...PAPER_STYLE, fill: colors.childPage },
      { d: formatEllipse(100, 8, 7), fill: colors.accentText },
      ...lines.map((_, index) => ({
        d: `${formatRect(16, 29 + index * 40, 16, 16)}M14 ${56 + index * 40}H186`,
        stroke: BLUE,
        strokeWidth: 1.5,
      })),
    ],
    lines.map((line, index) =>
      createLayer(createText(line), [40, 17 + index * 40, measureText(line) * 29, 38]),
    ),
  );
}

/** A wall chart with a title and one row per day. */
export function createTimetable(
  title: string,
  rows: readonly (readonly [day: string, entry: Visual])[],
): CompositionVisual {
  const getRowY = (index: number) => 38 + index * 48;
  return createCanvas(
    260,
    getRowY(rows.length) + 2,
    [
      { d: formatRect(2, 2, 256, 36), fill: BLUE, stroke: BLUE, strokeWidth: 2 },
      ...rows.flatMap((_, index) =>
        [PALE_BLUE, colors.card].map((fill, column) => ({
          d: formatRect(2 + column * 128, getRowY(index), 128, 48),
          fill,
          stroke: BLUE,
          strokeWidth: 2,
        })),
      ),
    ],
    [
      createLayer(createWhiteText(title), [10, 5, 240, 30]),
      ...rows.flatMap(([day, entry], index) => {
        const inset = entry.kind === 'text' ? 7 : 2;
        return [
          createLayer(createText(day), [8, getRowY(index) + 7, 116, 34]),
          createLayer(entry, [136, getRowY(index) + inset, 116, 48 - 2 * inset]),
        ];
      }),
    ],
  );
}
