import { fitGrid, layOutCells } from '@/geometry/grid';
import { generateMaze, getMazeWalls } from '@/geometry/maze';
import { formatMove, formatPolyline } from '@/geometry/path';
import { centerRect, getCenter, insetRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import type { Point, Rect } from '@/types/geometry';
import type { BodyOfKind } from '@/types/worksheets';
import { getElement } from '@/utils/array';
import { createRandom } from '@/utils/random';
import {
  COUNT_GROUP_COUNT,
  createCountGroups,
  createMatchRows,
  type MatchBody,
  type MatchCard,
  type PictureGroup,
} from '../exercises';
import { divideRect } from './divideRect';
import { drawLabel, drawWritingLines } from './lettering';
import { drawArt, drawBox, drawDisc, drawStroke, INKS } from './svgMarkup';

/** Larger groups stand in rows of five, as in a ten-frame. */
const GROUP_ROW_LENGTH = 5;

function drawGroup({ art, count, capacity }: PictureGroup, bounds: Rect): string {
  const gap = 1;
  const rowCount = Math.ceil(capacity / GROUP_ROW_LENGTH);
  const side =
    Math.min((bounds.width + gap) / GROUP_ROW_LENGTH, (bounds.height + gap) / rowCount) - gap;
  const grid =
    rowCount > 1
      ? { columnCount: GROUP_ROW_LENGTH, cellSize: { width: side, height: side }, gap }
      : fitGrid(capacity, bounds, { gap });
  return layOutCells(count, grid, bounds)
    .map((cell) => drawArt(art, cell))
    .join('');
}

export function drawCountBody(body: BodyOfKind<'count'>, bounds: Rect): string {
  const [numberStrip, cardArea] = splitTopBottom(bounds, 13, 4);
  const groups = createCountGroups(body);
  const numerals = divideRect(numberStrip, 1, body.maxCount - body.minCount + 1, 2).map(
    (cell, index) =>
      drawBox(cell, INKS.light) + drawLabel(String(body.minCount + index), getCenter(cell), 7),
  );
  const cards = divideRect(cardArea, COUNT_GROUP_COUNT / 2, 2, 4).flatMap((card, index) => {
    const [pictureArea, answerArea] = splitTopBottom(insetRect(card, 3), card.height - 28, 3);
    const answerBox = centerRect(getCenter(answerArea), { width: 34, height: answerArea.height });
    const answerLines = insetRect(answerBox, 2.5);
    return [
      drawBox(card),
      drawGroup(getElement(groups, index), pictureArea),
      drawBox(answerBox, INKS.black),
      drawWritingLines([answerLines.x, answerLines.y], answerLines.width, answerLines.height),
    ];
  });
  return [...numerals, ...cards].join('');
}

function drawCardContent(card: MatchCard, bounds: Rect): string {
  if ('shadow' in card) return drawArt(card.shadow, bounds, true);
  if ('art' in card) return drawGroup(card, bounds);
  return drawLabel(card.text, getCenter(bounds), card.text.length > 2 ? 11 : 19, bounds.width - 4);
}

const CARD_WIDTHS: Record<MatchBody['kind'], [left: number, right: number]> = {
  matchWords: [48, 68],
  matchShadows: [52, 52],
  matchLetters: [48, 48],
  matchCounts: [92, 38],
};

export function drawMatchBody(body: MatchBody, bounds: Rect): string {
  const rows = createMatchRows(body);
  const [leftWidth, rightWidth] = CARD_WIDTHS[body.kind];
  return divideRect(bounds, rows.length, 1, 4)
    .flatMap((row, index) => {
      const [leftCard, rightCard] = getElement(rows, index);
      const [left, right] = splitLeftRight(row, leftWidth, row.width - leftWidth - rightWidth);
      const [, y] = getCenter(row);
      return [
        drawBox(left),
        drawCardContent(leftCard, insetRect(left, 3)),
        drawDisc([left.x + left.width + 4, y], 1.8),
        drawDisc([right.x - 4, y], 1.8),
        drawBox(right),
        drawCardContent(rightCard, insetRect(right, 3)),
      ];
    })
    .join('');
}

const MAZE_PICTURE_SIZE = { width: 31, height: 31 };

function drawDownArrow([x, y]: Point): string {
  return drawStroke(`${formatMove([x, y - 3.5])}v7m-2.5-2.8l2.5 2.8l2.5-2.8`, 0.7);
}

export function drawMazeBody(
  { size, start, goal, seed }: BodyOfKind<'maze'>,
  bounds: Rect,
): string {
  const pictureOffset = MAZE_PICTURE_SIZE.height / 2 + 3;
  const side = bounds.height - MAZE_PICTURE_SIZE.height - 2 * pictureOffset;
  const { x, y } = centerRect(getCenter(bounds), { width: side, height: side });
  const [entranceX, exitX] = [x + side / size / 2, x + side - side / size / 2];
  const walls = getMazeWalls(generateMaze(size, createRandom(seed))).map((wall) =>
    formatPolyline(wall.map((point) => [x + point[0] * side, y + point[1] * side])),
  );
  return [
    drawArt(start, centerRect([entranceX, y - pictureOffset], MAZE_PICTURE_SIZE)),
    drawDownArrow([entranceX, y + 2.5]),
    drawStroke(walls.join(''), 1.4),
    drawDownArrow([exitX, y + side - 2.5]),
    drawArt(goal, centerRect([exitX, y + side + pictureOffset], MAZE_PICTURE_SIZE)),
  ].join('');
}
