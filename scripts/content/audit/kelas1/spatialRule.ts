import { CONTENT_COLORS } from '@/data/colors';
import { getBoundingRect, getCenter } from '@/geometry/rect';
import type { ColourItem } from '@/types/items/colour';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { getPictureKey } from '../math/flattenVisual';
import { checkPairs, compareValues } from '../math/itemRule';
import { transcribeSpeech } from '../math/readSpeech';
import { checkChoice, fillGaps, readNoun, readObjects, type LessonRule } from './lessonRule';

const STATEMENT_PATTERN = /(\S+) di (?:sebelah )?(\S+) (\S+)(?: dan (\S+))?/g;
const ANCHOR_PICTURE_KEYS: Readonly<Record<string, readonly string[]>> = {
  meja: ['prop_table'],
  kotak: ['school_box_back', 'school_box_front'],
};

/** The relations of `noun` to `anchor` that the rects and the drawing order show. */
function readRelations(visual: Visual, noun: string, anchor: string): string[] {
  const leaves = readObjects(visual);
  const keys = leaves.map(getPictureKey);
  const objectIndex = keys.indexOf(noun);
  const anchorIndexes = (ANCHOR_PICTURE_KEYS[anchor] ?? [anchor]).map((key) => keys.indexOf(key));
  const objectRect = leaves[objectIndex]?.rect;
  const anchorRect = leaves[getElement(anchorIndexes, 0)]?.rect;
  if (!objectRect || !anchorRect) return [];

  const [[x, y], [anchorX, anchorY]] = [getCenter(objectRect), getCenter(anchorRect)];
  const isInColumn = Math.abs(x - anchorX) < anchorRect.width / 2;
  const isInRow = Math.abs(y - anchorY) < anchorRect.height / 2;
  const isOverlapping = isInColumn && isInRow;
  const isNearer = objectRect.y + objectRect.height > anchorRect.y + anchorRect.height;
  const coverCount = anchorIndexes.filter((index) => index > objectIndex).length;
  return Object.entries({
    atas: isInColumn && y < anchorRect.y,
    bawah: isInColumn && y > anchorY,
    kiri: isInRow && !isInColumn && x < anchorX,
    kanan: isInRow && !isInColumn && x > anchorX,
    dalam: isOverlapping && coverCount > 0 && coverCount < anchorIndexes.length,
    luar: anchorIndexes.length > 1 && !isInColumn,
    depan: isOverlapping && isNearer && coverCount === 0,
    belakang: isOverlapping && !isNearer && coverCount === anchorIndexes.length,
  }).flatMap(([relation, isTrue]) => (isTrue ? [relation] : []));
}

/** The statements of `text`, such as "bola di atas meja", that `visual` contradicts. */
export function findFalsePositions(visual: Visual, text: string): string[] {
  return [...text.matchAll(STATEMENT_PATTERN)]
    .filter(([, noun = '', relation = '', anchor = '', otherAnchor = '']) =>
      relation === 'antara'
        ? [anchor, otherAnchor]
            .flatMap((name) => readRelations(visual, noun, name))
            .sort()
            .join() !== 'kanan,kiri'
        : !readRelations(visual, noun, anchor).includes(relation),
    )
    .map(([statement]) => `the picture does not show "${statement}"`);
}

function readTableRelation({ visual }: Card): string {
  return readObjects(visual)
    .flatMap((leaf) => readRelations(visual, getPictureKey(leaf), 'meja'))
    .filter((relation) => /atas|bawah|kiri|kanan/.test(relation))
    .join();
}

function checkPanes({ goals, regions, backdrop }: ColourItem, text: string): string[] {
  const instructions = goals.map(({ colorId, regionIndexes, count }) => {
    const corners = regionIndexes.map((index) => {
      const [x, y] = getCenter(getBoundingRect(getElement(regions, index).polygon));
      return `${x < backdrop.width / 2 ? 'kiri' : 'kanan'} ${y < backdrop.height / 2 ? 'atas' : 'bawah'}`;
    });
    return `${count} kaca ${corners} dengan warna ${CONTENT_COLORS[colorId].name}`;
  });
  return compareValues('goals', instructions, text.replace('warnai', '1'));
}

export const checkPositions: LessonRule = (item, text) => {
  if ('goals' in item) return checkPanes(item, text);
  if ('pairs' in item) return checkPairs(item, readTableRelation);
  if (!text.includes(' di ')) return undefined;
  if ('solutions' in item)
    return fillGaps(item).flatMap((visual) => findFalsePositions(visual, text));
  if (!('answer' in item)) return undefined;
  const { stimulus, explanation = [] } = item;
  if (!stimulus)
    return checkChoice(item, ({ visual }) => findFalsePositions(visual, text).length === 0);
  return [
    ...checkChoice(
      item,
      (card) => findFalsePositions(stimulus, text.replace('yang ada', readNoun(card))).length === 0,
    ),
    ...findFalsePositions(stimulus, transcribeSpeech(explanation)),
  ];
};
