import { getCenter } from '@/geometry/rect';
import type { Visual } from '@/types/visual';
import { createRange, getElement, sumValues } from '@/utils/array';
import {
  flattenVisual,
  getLeafText,
  getPictureKey,
  isCenteredIn,
  type Leaf,
} from './flattenVisual';
import { readShapeName } from './readGeometry';

/** A number that a visual shows. One visual can show it in several ways, which must agree. */
export interface Reading {
  source: string;
  value: number;
  /** `value` solves a "?" instead of being displayed. */
  isUnknown?: boolean;
  /** As in "5−2". */
  operation?: string;
}

const SCENERY_PATTERN = /^(math_(ground|curtain|strike|speech)|scene_|cast_|prop_shadow)/;

function getNumerals(leaves: readonly Leaf[]): number[] {
  return leaves
    .map(getLeafText)
    .filter((text) => /^\d+$/.test(text))
    .map(Number);
}

export function findObjects(leaves: readonly Leaf[]): Leaf[] {
  return leaves.filter(
    (leaf) =>
      leaf.opacity > 0 &&
      leaf.visual.kind === 'picture' &&
      !SCENERY_PATTERN.test(getPictureKey(leaf)),
  );
}

function getObjectValue(leaf: Leaf): number {
  const key = getPictureKey(leaf);
  return key === 'math_bundle' ? 10 : Number(/^fingers_(\d)$/.exec(key)?.[1] ?? 1);
}

/** Two groups, two hands or two colors of counters. */
function readAddition(objects: readonly Leaf[]): string | undefined {
  const partTotals = new Map<unknown, number>();
  for (const leaf of objects) {
    const part =
      leaf.group ?? (getPictureKey(leaf).startsWith('fingers_') ? leaf : getPictureKey(leaf));
    partTotals.set(part, (partTotals.get(part) ?? 0) + getObjectValue(leaf));
  }
  return partTotals.size === 2 ? [...partTotals.values()].join('+') : undefined;
}

function readObjects(leaves: readonly Leaf[]): Reading[] {
  const objects = findObjects(leaves);
  const hasPicture = (prefix: string) =>
    leaves.some((leaf) => getPictureKey(leaf).startsWith(prefix));
  const kinds = new Set(
    objects.map((leaf) => getPictureKey(leaf).replace(/^(math|fingers)_.*/, '$1')),
  );
  const isQuantity = hasPicture('math_ground') || (objects.length > 0 && !hasPicture('scene_'));
  if (!isQuantity || kinds.size > 1) return [];

  const strikes = leaves.filter((leaf) => getPictureKey(leaf) === 'math_strike');
  const isRemoved = (leaf: Leaf) =>
    leaf.opacity < 0.5 || strikes.some((strike) => isCenteredIn(leaf, strike));
  const total = sumValues(objects.map(getObjectValue));
  const removedTotal = sumValues(objects.filter(isRemoved).map(getObjectValue));
  const operation = removedTotal > 0 ? `${total}−${removedTotal}` : readAddition(objects);
  return [{ source: 'the picture', value: total - removedTotal, operation }];
}

function evaluateExpression(expression: string): number {
  return sumValues((expression.replace(/−/g, '-').match(/-?\d+/g) ?? []).map(Number));
}

/** `equation` has no spaces, as in "2+?=5"; a bare expression is evaluated. */
export function readEquation(equation: string, source = 'the equation'): Reading[] {
  const operation = /^\d+[+−]\d+(?==|$)/.exec(equation)?.[0];
  const evaluateSides = (text: string) => text.split('=').map(evaluateExpression);
  if (!equation.includes('?'))
    return evaluateSides(equation).map((value) => ({ source, value, operation }));
  const value = createRange(0, 100).find(
    (candidate) => new Set(evaluateSides(equation.replace('?', String(candidate)))).size === 1,
  );
  return [{ source, value: value ?? NaN, isUnknown: true, operation }];
}

function readBond(leaves: readonly Leaf[], rings: readonly Leaf[]): Reading[] {
  const [whole, left, right] = [...rings]
    .sort((first, second) => first.rect.y - second.rect.y || first.rect.x - second.rect.x)
    .map((ring) => {
      const contents = leaves.filter((leaf) => isCenteredIn(leaf, ring));
      return contents.map(getLeafText).join('') || findObjects(contents).length;
    });
  const outerLeaves = leaves.filter((leaf) => !rings.some((ring) => isCenteredIn(leaf, ring)));
  return [...readEquation(`${left}+${right}=${whole}`, 'the bond'), ...readObjects(outerLeaves)];
}

/** `labels` are in left-to-right order. */
function readNumberLine(leaves: readonly Leaf[], labels: readonly Leaf[]): Reading[] {
  const knownTicks = labels
    .map((label, index) => ({ index, value: Number(getLeafText(label)) }))
    .filter(({ value }) => !Number.isNaN(value));
  const [first, second] = [getElement(knownTicks, 0), getElement(knownTicks, 1)];
  const step = (second.value - first.value) / (second.index - first.index);
  const getTickValue = (index: number) => first.value + (index - first.index) * step;
  const source = 'the number line';
  if (knownTicks.some(({ index, value }) => value !== getTickValue(index)))
    return [{ source, value: NaN }];

  const unknownIndex = labels.findIndex((label) => getLeafText(label) === '?');
  if (unknownIndex >= 0) return [{ source, value: getTickValue(unknownIndex), isUnknown: true }];

  // An arc is one curve, drawn from where its jump starts to where it ends.
  const jumps = leaves.flatMap(({ visual, rect }) => {
    const match =
      visual.kind === 'drawing' && /^M(\d+) \d+Q\S+ \S+ (\d+)/.exec(visual.paths[0]?.d ?? '');
    if (!match) return [];
    const rightIndex = labels.findIndex((label) => getCenter(label.rect)[0] > getCenter(rect)[0]);
    const ends = [getTickValue(rightIndex - 1), getTickValue(rightIndex)];
    return Number(match[1]) < Number(match[2]) ? ends : ends.reverse();
  });
  const [from, to] = [jumps[0], jumps.at(-1)];
  if (from === undefined || to === undefined) return [];
  return [
    { source, value: to, operation: `${from}${to > from ? '+' : '−'}${Math.abs(to - from)}` },
  ];
}

function isNumberLine(leaves: readonly Leaf[], labels: readonly Leaf[]): boolean {
  const hasAxis = leaves.some(
    ({ visual }) =>
      visual.kind === 'drawing' && /^M[\d ]+H\d+(M[\d. ]+v\d+){3,}$/.test(visual.paths[0]?.d ?? ''),
  );
  return hasAxis && getNumerals(labels).length >= 2;
}

/** Reads `visual` as a child would: from what is drawn, not from how it was built. */
export function readNumbers(visual: Visual): Reading[] {
  const leaves = flattenVisual(visual);
  const rings = leaves.filter(
    (leaf) => leaf.visual.kind === 'drawing' && readShapeName(leaf.visual) === 'lingkaran',
  );
  if (rings.length === 3 && new Set(rings.map(({ rect }) => rect.y)).size === 2)
    return readBond(leaves, rings);

  const texts = leaves
    .filter(getLeafText)
    .sort((first, second) => getCenter(first.rect)[0] - getCenter(second.rect)[0]);
  const sign = texts.find((leaf) => /[+−=]/.test(getLeafText(leaf)));
  const terms = texts.filter(
    (leaf) => sign && Math.abs(getCenter(leaf.rect)[1] - getCenter(sign.rect)[1]) < 1,
  );
  const labels = texts.filter((leaf) => !terms.includes(leaf));
  const equation = terms.map(getLeafText).join('').replace(/ /g, '');
  const readings = /^[\d?]+([+−=][\d?]+)+$/.test(equation) ? readEquation(equation) : [];
  if (isNumberLine(leaves, labels)) return [...readings, ...readNumberLine(leaves, labels)];

  const [numeral, ...otherNumerals] = getNumerals(labels);
  if (otherNumerals.length > 0) return readings;
  if (numeral === undefined) return [...readings, ...readObjects(leaves)];
  if (leaves.some((leaf) => getPictureKey(leaf) === 'math_box')) {
    return [{ source: 'the labelled box', value: numeral + findObjects(leaves).length - 1 }];
  }
  return [...readings, { source: 'the numeral', value: numeral }, ...readObjects(leaves)];
}
