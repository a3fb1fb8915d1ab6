import { CONTENT_COLORS } from '@/data/colors';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { CountItem } from '@/types/items/count';
import type { QuantityDragItem } from '@/types/items/drag';
import type { Card, Item } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import type { Visual } from '@/types/visual';
import { sumValues } from '@/utils/array';
import { getChoiceOptions } from '../choiceOptions';
import { flattenVisual, getLeafText, getPictureKey } from './flattenVisual';
import { checkOptions, checkPairs, compareValues, requireAll, type ItemRule } from './itemRule';
import { findObjects, readEquation, readNumbers, type Reading } from './readNumbers';
import { findNumbers, readSpokenTask, transcribeSpeech, type SpokenTask } from './readSpeech';

const DISPLAY_QUESTION_PATTERN =
  /berapa (semuanya|titik|sisa)|sama banyak|sebanyak|(angka|bilangan) berapa/;

/** The number that a card shows, if the narrator also names it by a number. */
export function readCardNumber({ visual, speech }: Card): number | undefined {
  return /^\d/.test(transcribeSpeech(speech)) ? readNumbers(visual)[0]?.value : undefined;
}

function compareReadings(readings: readonly Reading[], task: SpokenTask): string[] {
  return readings.flatMap(({ source, value, isUnknown, operation }) => {
    // A picture that shows no change may show the quantity before it.
    if (!isUnknown && !operation && task.operation && value === task.initialValue) return [];
    return [
      ...compareValues(source, value, isUnknown ? task.value : (task.referenceValue ?? task.value)),
      ...(operation && task.operation ? compareValues(source, operation, task.operation) : []),
    ];
  });
}

/** A card's picture, speech and value stand for one number. */
export function checkCardNumber(card: Card): string[] {
  const task = readSpokenTask(transcribeSpeech(card.speech));
  if (!task || !/^[\d +−]+$/.test(card.value)) return [];
  const readings = [
    ...readNumbers(card.visual),
    ...readEquation(card.value.replace(/ /g, ''), 'the value'),
  ];
  return compareReadings(readings, task).map((fault) => `card "${card.value}": ${fault}`);
}

function checkFeedback({ explanation = [], solvedStimulus }: Item, value: number): string[] {
  const shownNumbers = (solvedStimulus ? readNumbers(solvedStimulus) : []).flatMap((reading) => [
    reading.value,
    ...findNumbers(reading.operation ?? ''),
  ]);
  return Object.entries({
    explanation: findNumbers(transcribeSpeech(explanation)),
    solvedStimulus: shownNumbers,
  })
    .filter(([, numbers]) => numbers.length > 0 && !numbers.includes(value))
    .map(([field]) => `${field} lacks the answer ${value}`);
}

/** Works out the answer from the speech or else the stimulus, and checks the rest against it. */
export function solveTask(
  item: Item,
  text: string,
): (SpokenTask & { faults: string[] }) | undefined {
  const readings = item.stimulus ? readNumbers(item.stimulus) : [];
  const displayedValue = (
    readings.find(({ isUnknown }) => isUnknown) ??
    (DISPLAY_QUESTION_PATTERN.test(text) ? readings[0] : undefined)
  )?.value;
  const task =
    readSpokenTask(text) ?? (displayedValue === undefined ? undefined : { value: displayedValue });
  return (
    task && {
      ...task,
      faults: [...compareReadings(readings, task), ...checkFeedback(item, task.value)],
    }
  );
}

/** Size must not reveal quantity. */
function checkMemberSizes(cards: readonly Card[]): string[] {
  const widths = cards
    .flatMap(({ visual }) => findObjects(flattenVisual(visual)))
    .filter((leaf) => !/^(fingers_|math_bundle)/.test(getPictureKey(leaf)))
    .map(({ rect }) => Math.round(rect.width));
  const distinctWidths = [...new Set(widths)];
  return distinctWidths.length > 1
    ? [`the options draw their members at different widths: ${distinctWidths}`]
    : [];
}

export const checkNumberChoice: ItemRule<ChoiceItem> = (item, text) => {
  const values = requireAll(getChoiceOptions(item).map(readCardNumber));
  const task = values && solveTask(item, text);
  return (
    task && [
      ...task.faults,
      ...checkOptions(values, task.value),
      ...checkMemberSizes(getChoiceOptions(item)),
    ]
  );
};

export const checkExtremeChoice: ItemRule<ChoiceItem> = (item, text) => {
  const adjective = /(?:lebih |paling |ter)(banyak|sedikit|besar|kecil)[?.]/.exec(text)?.[1];
  if (!adjective) return undefined;
  const objects =
    item.stimulus && /banyak|sedikit/.test(adjective)
      ? findObjects(flattenVisual(item.stimulus))
      : [];
  const countStimulusMatches = ({ visual }: Card) =>
    objects.filter((leaf) => visual.kind === 'picture' && getPictureKey(leaf) === visual.pictureKey)
      .length || undefined;
  const values = requireAll(
    getChoiceOptions(item).map((card) => readCardNumber(card) ?? countStimulusMatches(card)),
  );
  if (!values) return undefined;
  const extreme = /banyak|besar/.test(adjective) ? Math.max(...values) : Math.min(...values);
  const unmatchedNumbers = findNumbers(text).filter((value) => !values.includes(value));
  return [
    ...checkOptions(values, extreme),
    ...checkFeedback(item, extreme),
    ...checkMemberSizes(getChoiceOptions(item)),
    ...unmatchedNumbers.map((value) => `no option shows the spoken number ${value}`),
  ];
};

function readMemberValue(member: Visual): number {
  return readNumbers(member)[0]?.value ?? 1;
}

export const checkCount: ItemRule<CountItem> = (item, text) => {
  const { groups, question } = item;
  if (item.tapClips) return undefined;
  const questionText = transcribeSpeech(question?.prompt ?? []);
  const task = readSpokenTask(`${text}. ${questionText}`);
  const values = requireAll((question ? getChoiceOptions(question) : []).map(readCardNumber));
  if (!values || (question && !task && !DISPLAY_QUESTION_PATTERN.test(questionText)))
    return undefined;

  const total = sumValues(groups.map(({ member, count }) => readMemberValue(member) * count));
  const expected = task?.value ?? total;
  return [
    ...groups.flatMap(({ member, increment = 1 }) =>
      compareValues('increment', increment, readMemberValue(member)),
    ),
    ...compareValues('the total of groups', total, expected),
    ...(question ? checkOptions(values, expected) : []),
    ...checkFeedback(item, expected),
  ];
};

export const checkQuantity: ItemRule<QuantityDragItem> = (item, text) => {
  const task = solveTask(item, text);
  if (!task) return undefined;
  const initialTotal = sumValues(
    item.supplies.map(({ tile, initialCount = 0 }) => readMemberValue(tile.visual) * initialCount),
  );
  return [
    ...task.faults,
    ...compareValues('expectedTotal', item.expectedTotal, task.value),
    ...compareValues('the initial total', initialTotal, task.initialValue ?? initialTotal),
    ...item.supplies.flatMap(({ tile, increment = 1 }) =>
      compareValues('increment', increment, readMemberValue(tile.visual)),
    ),
  ];
};

export const checkNumberMatch: ItemRule<MatchItem> = (item, text) => {
  const whole = /(?:supaya menjadi|jumlahnya) (\d+)/.exec(text)?.[1];
  return checkPairs(item, readCardNumber, (left, right) =>
    whole ? left + right === Number(whole) : left === right,
  );
};

export const checkColourCounts: ItemRule<ColourItem> = (item, text) => {
  const spokenCounts = requireAll(
    item.goals.map(
      ({ colorId }) => new RegExp(`(\\d+) ${CONTENT_COLORS[colorId].name}`).exec(text)?.[1],
    ),
  )?.map(Number);
  if (!spokenCounts?.length) return undefined;
  const shownCounts = item.stimulus
    ? findNumbers(flattenVisual(item.stimulus).map(getLeafText).join())
    : [];
  return [
    ...(shownCounts.length > 0 ? compareValues('the stimulus', shownCounts, spokenCounts) : []),
    ...compareValues(
      'the count of each goal',
      item.goals.map(({ count }) => count),
      spokenCounts,
    ),
    ...compareValues('the region count', item.regions.length, sumValues(spokenCounts)),
    ...checkFeedback(item, item.regions.length),
  ];
};
