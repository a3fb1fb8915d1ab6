import { getCenter } from '@/geometry/rect';
import type { ChoiceItem } from '@/types/items/choice';
import type { Visual } from '@/types/visual';
import { flattenVisual, getPictureKey, type Leaf } from '../math/flattenVisual';
import { checkPairs, compareValues } from '../math/itemRule';
import { readCardNumber } from '../math/numberRules';
import { getVertices } from '../math/readGeometry';
import { findNumbers, transcribeSpeech } from '../math/readSpeech';
import {
  checkAscending,
  checkChoice,
  fillGaps,
  readNoun,
  readObjects,
  type LessonRule,
} from './lessonRule';

/** In the 1000-unit coordinates of `flattenVisual`. */
const TOLERANCE = 20;
const CENTER_X = 500;

function isUnit(leaf: Leaf): boolean {
  return getPictureKey(leaf).startsWith('school_unit_');
}

/** The count of units, or NaN unless they adjoin from one end of the drawn object to the other. */
function readLength(visual: Visual): number {
  const leaves = flattenVisual(visual);
  const object = leaves.findLast((leaf) => leaf.visual.kind === 'drawing');
  if (object?.visual.kind !== 'drawing') return NaN;
  const scale = object.rect.width / object.visual.width;
  const edges = object.visual.paths
    .flatMap(({ d, strokeWidth = 0 }) =>
      getVertices(d).flatMap(([x]) => [x - strokeWidth / 2, x + strokeWidth / 2]),
    )
    .map((x) => object.rect.x + x * scale);
  const units = leaves.filter(isUnit);
  const endX = units.reduce(
    (x, { rect }) => (Math.abs(rect.x - x) < TOLERANCE ? rect.x + rect.width : NaN),
    Math.min(...edges),
  );
  return Math.abs(endX - Math.max(...edges)) < TOLERANCE ? units.length : NaN;
}

function getBottom({ rect }: Leaf): number {
  return rect.y + rect.height;
}

/** The count of blocks, or NaN unless both pans are level. */
function readWeight(visual: Visual): number {
  const objects = readObjects(visual);
  const getPanY = (isLeft: boolean) =>
    Math.max(
      ...objects.filter(({ rect }) => getCenter(rect)[0] < CENTER_X === isLeft).map(getBottom),
    );
  return Math.abs(getPanY(true) - getPanY(false)) < TOLERANCE ? objects.filter(isUnit).length : NaN;
}

function checkMeasurementChoice(
  item: ChoiceItem,
  text: string,
  spokenResult: readonly number[],
): string[] | undefined {
  const { stimulus } = item;
  if (text.includes('cara mengukur'))
    return checkChoice(item, ({ visual }) => readLength(visual) > 0);
  if (!stimulus)
    return checkChoice(item, ({ visual }) => findNumbers(text).includes(readLength(visual)));
  const adjective = /lebih (berat|ringan)/.exec(text)?.[1];
  if (adjective) {
    const [upper, lower] = readObjects(stimulus).sort(
      (first, second) => getBottom(first) - getBottom(second),
    );
    if (!upper || !lower || readWeight(stimulus) >= 0)
      return [`the balance is level, but the prompt asks for "lebih ${adjective}"`];
    return checkChoice(
      item,
      (card) => readNoun(card) === getPictureKey(adjective === 'berat' ? lower : upper),
    );
  }
  const count = text.startsWith('panjangnya') ? readLength(stimulus) : readWeight(stimulus);
  return [
    ...checkChoice(item, (card) => readCardNumber(card) === count),
    ...compareValues('explanation', spokenResult, count),
  ];
}

export const checkMeasurements: LessonRule = (item, text) => {
  const spokenResult = findNumbers(transcribeSpeech(item.explanation ?? []));
  if ('answer' in item) return checkMeasurementChoice(item, text, spokenResult);
  if ('solutions' in item)
    return compareValues('explanation', spokenResult, fillGaps(item).map(readLength));
  if ('pairs' in item)
    return checkPairs(item, (card) => readCardNumber(card) ?? readWeight(card.visual));
  const adjective = /paling (pendek|ringan)/.exec(text)?.[1];
  if (!adjective || !('cards' in item)) return undefined;
  return checkAscending(
    item.cards.map(({ visual }) => (adjective === 'pendek' ? readLength : readWeight)(visual)),
  );
};
