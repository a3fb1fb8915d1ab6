import { getDistance } from '@/geometry/polyline';
import { getCenter } from '@/geometry/rect';
import type { Point } from '@/types/geometry';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { flattenVisual, getLeafText, getPictureKey } from '../math/flattenVisual';
import { checkPairs, compareValues } from '../math/itemRule';
import { getVertices } from '../math/readGeometry';
import { findNumbers, transcribeSpeech } from '../math/readSpeech';
import { checkAscending, checkChoice, fillGaps, readTexts, type LessonRule } from './lessonRule';

/** From the runtime's locale data, not from the curriculum. */
const WEEKDAYS = createRange(1, 7).map((day) =>
  new Date(2024, 0, day).toLocaleDateString('id', { weekday: 'long' }).toLowerCase(),
);
const DAY_PARTS = ['pagi', 'siang', 'sore', 'malam'];
/** Words that place a sentence in each of `DAY_PARTS`. Model-labelled. */
const DAY_PART_PATTERNS = [
  /pagi|bangun|berangkat/,
  /siang|tepat di atas/,
  /sore|terbenam/,
  /malam|nyenyak|bintang/,
];

function readLabel(visual: Visual): string {
  return readTexts(visual).join().toLowerCase();
}

function getCyclicNeighbor(name: string, offset: number): string | undefined {
  const cycle = [WEEKDAYS, DAY_PARTS].find((names) => names.includes(name));
  return cycle?.at((cycle.indexOf(name) + offset) % cycle.length);
}

function checkSuccession(names: readonly string[], firstName = getElement(names, 0)): string[] {
  return compareValues(
    'the order',
    names,
    names.map((_, index) => getCyclicNeighbor(firstName, index)),
  );
}

function readDayPartIndex({ speech }: Card): number {
  const index = DAY_PART_PATTERNS.findIndex((pattern) => pattern.test(transcribeSpeech(speech)));
  return index < 0 ? NaN : index;
}

/** The printed hour, or the numeral at which the short hand points while the long one is at 12. */
function readHour(visual: Visual): number {
  const [dial, ...numerals] = flattenVisual(visual);
  if (dial?.visual.kind !== 'drawing') return findNumbers(readLabel(visual))[0] ?? NaN;
  const getSector = ([x, y]: Point, [tipX, tipY]: Point) =>
    (Math.round((6 * Math.atan2(tipX - x, y - tipY)) / Math.PI) + 12) % 12;
  const [hour = NaN, minuteNumeral] = dial.visual.paths
    .filter(({ fill }) => !fill)
    .map(({ d }) => {
      const [start, tip] = [getElement(getVertices(d), 0), getElement(getVertices(d), 1)];
      return {
        sector: getSector(start, tip),
        length: getDistance(start, tip),
      };
    })
    .sort((first, second) => first.length - second.length)
    .map(({ sector }) =>
      numerals.filter(({ rect }) => getSector(getCenter(dial.rect), getCenter(rect)) === sector),
    )
    .map((leaves) => Number(leaves.map(getLeafText).join()));
  return minuteNumeral === 12 ? hour : NaN;
}

function readScheduledDay(schedule: Visual, noun: string): string {
  const leaves = flattenVisual(schedule);
  const entry = leaves.find((leaf) => getPictureKey(leaf) === noun);
  return leaves
    .filter(({ rect }) => entry && Math.abs(getCenter(rect)[1] - getCenter(entry.rect)[1]) < 1)
    .map(getLeafText)
    .join('')
    .toLowerCase();
}

function checkTimeChoice(item: ChoiceItem, stimulus: Visual, text: string): string[] {
  if (text.includes('pukul'))
    return checkChoice(item, ({ visual }) => readHour(visual) === readHour(stimulus));
  const noun = /membawa (\w+)/.exec(text)?.[1];
  const spokenDay =
    WEEKDAYS.find((day) => text.includes(day) && readLabel(stimulus).includes(day)) ?? '';
  const expectedDay = noun
    ? readScheduledDay(stimulus, noun)
    : getCyclicNeighbor(spokenDay, /besok|sesudah/.test(text) ? 1 : -1);
  return checkChoice(item, ({ visual }) => readLabel(visual) === expectedDay);
}

export const checkTimes: LessonRule = (item, text) => {
  if ('answer' in item) return item.stimulus && checkTimeChoice(item, item.stimulus, text);
  if ('solutions' in item)
    return fillGaps(item).flatMap((row) => checkSuccession(readLabel(row).split(',')));
  if ('pairs' in item)
    return checkPairs(
      item,
      text.includes('pukul') ? ({ visual }) => readHour(visual) : readDayPartIndex,
      (left, right) => left === right,
    );
  if (!('cards' in item)) return undefined;
  const firstName = /mulai dari (\w+)/.exec(text)?.[1];
  return firstName
    ? checkSuccession(
        item.cards.map(({ visual }) => readLabel(visual)),
        firstName,
      )
    : checkAscending(item.cards.map(readDayPartIndex));
};
