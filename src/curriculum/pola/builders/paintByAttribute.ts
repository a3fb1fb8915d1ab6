import { CONTENT_COLORS } from '@/data/colors';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import { SHAPES } from '@/data/shapes';
import { createCirclePolygon } from '@/geometry/polygon';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { ColourItem } from '@/types/items/colour';
import type { Utterance } from '@/types/narration';
import { getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { createDrawing } from '../../common/visuals';
import { getColorId } from './attributes';
import { SIZE_NAMES } from './seriation';

export const PAINTABLE_SHAPE_IDS = ['circle', 'triangle', 'square'] as const;

type PaintableShapeId = (typeof PAINTABLE_SHAPE_IDS)[number];

const RADII = { besar: 48, kecil: 27 };

function createShapePolygon(shapeId: PaintableShapeId, [x, y]: Point, radius: number): Point[] {
  if (shapeId === 'circle') return createCirclePolygon([x, y], radius);
  const half = radius * 0.9;
  return shapeId === 'triangle'
    ? [
        [x, y - half],
        [x + radius, y + half],
        [x - radius, y + half],
      ]
    : [
        [x - half, y - half],
        [x + half, y - half],
        [x + half, y + half],
        [x - half, y + half],
      ];
}

function createPaintTask(subject: Utterance, regionIndexes: readonly number[], colorIndex: number) {
  const colorId = getColorId(colorIndex);
  return {
    prompt: [
      ...subject,
      createLineClip('dengan warna'),
      createWordClip(CONTENT_COLORS[colorId].name),
    ],
    palette: [0, 1, 2].map((offset) => getColorId(colorIndex + offset)),
    goals: [{ colorId, regionIndexes, count: regionIndexes.length }],
  };
}

/** Paint every `shapeId`, or with `sizeName` only those of that size, among nine shapes. */
export function createPaintShapesItem(
  shapeId: PaintableShapeId,
  random: Random,
  sizeName?: keyof typeof RADII,
): ColourItem {
  const radius = RADII[sizeName ?? 'besar'];
  const otherRadius = sizeName ? RADII.besar + RADII.kecil - radius : 38;
  const otherFigures = PAINTABLE_SHAPE_IDS.filter((id) => id !== shapeId).flatMap((id) =>
    [radius, otherRadius, radius].map((figureRadius) => ({ id, figureRadius })),
  );
  const ownRadii = sizeName
    ? [radius, radius, otherRadius, otherRadius]
    : [radius, radius, otherRadius];
  const ownFigures = ownRadii.map((figureRadius) => ({ id: shapeId, figureRadius }));
  const figures = shuffleElements([...ownFigures, ...otherFigures].slice(0, 9), random);
  const regionIndexes = figures.flatMap(({ id, figureRadius }, index) =>
    id === shapeId && (!sizeName || figureRadius === radius) ? [index] : [],
  );
  const names = [SHAPES[shapeId].name, ...(sizeName ? [sizeName] : [])];
  return {
    ...createPaintTask(
      [createLineClip('Warnai semua'), ...names.map(createWordClip)],
      regionIndexes,
      random(0, 4),
    ),
    topic: shapeId,
    backdrop: createDrawing(348, 312, []),
    regions: figures.map(({ id, figureRadius }, index) => ({
      polygon: createShapePolygon(
        id,
        [58 + (index % 3) * 116, 52 + Math.floor(index / 3) * 104],
        figureRadius,
      ),
    })),
  };
}

/** Paint the balloon of size `rank`, among three in a random order. */
export function createPaintBalloonItem(
  rank: number,
  colorIndex: number,
  random: Random,
): ColourItem {
  const ranks = shuffleElements([0, 1, 2], random);
  const radii = ranks.map((balloonRank) => 30 + balloonRank * 19);
  const balloons = radii.map((radius, index) => ({
    x: radii.slice(0, index).reduce((left, other) => left + 2 * other + 8, 5) + radius,
    radius,
  }));
  const paths = balloons.flatMap(({ x }) => [
    { d: `M${x} 150Q${x} 200 160 250`, stroke: colors.textSecondary },
    { d: `M${x} 144l7 13h-14Z`, fill: colors.textSecondary },
  ]);
  const bow = {
    d: 'M160 248l-22 -12v24l44 -24v24Z',
    fill: CONTENT_COLORS.red.fill,
    stroke: CONTENT_COLORS.red.edge,
  };
  const subject = [
    createLineClip('Warnai balon yang'),
    createWordClip(getElement(SIZE_NAMES, rank)),
  ];
  return {
    ...createPaintTask(subject, [ranks.indexOf(rank)], colorIndex),
    topic: String(rank),
    backdrop: createDrawing(320, 266, [...paths, bow]),
    regions: balloons.map(({ x, radius }) => ({
      polygon: createCirclePolygon([x, 146 - radius], radius),
    })),
  };
}
