import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { QuantityDragItem, RowDragItem } from '@/types/items/drag';
import type { Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { clampValue } from '@/utils/clampValue';
import { pickElement, type Random } from '@/utils/random';
import { getWordPicture } from '../../cards';
import { buildMatch, MATCH_PROMPTS } from '../../matching';
import {
  createJoiningGroups,
  createLeavingGroup,
  SENTENCE_DELAY_MS,
  type GroupSetting,
} from '../changingGroups';
import {
  calculateResult,
  createEquation,
  createEquationQuestion,
  createEquationSpeech,
  createOperationCard,
  createSign,
  type Operation,
  type Operator,
} from '../equations';
import { createNumberLine } from '../numberLines';
import { addCaption } from '../parts';
import { composeSpeech, createSlide } from '../../speech';
import { listParts } from './bonds';
import { createBasket } from './containers';
import { createQuantitySpeech, type Countable } from './countables';
import { createNumberOptions, createNumeralCard, type CardFactory } from './numberCards';

/** Additions whose sums are `wholes`, or subtractions that start from them. */
export function listOperations(
  operator: Operator,
  wholes: readonly number[],
  maxRight = 5,
): Operation[] {
  return listParts(wholes)
    .filter(([, right]) => right <= maxRight)
    .map(([left, right]) => [operator === '+' ? left : left + right, operator, right]);
}

/** The end of the number range that `operation` belongs to. */
function getNumberLimit(operation: Operation): number {
  const largestTerm = Math.max(operation[0], calculateResult(operation));
  return [5, 10].find((limit) => largestTerm <= limit) ?? 20;
}

/** The options and the spoken equation of a question about the result of `operation`. */
export function createResultFields(operation: Operation, random: Random, createCard?: CardFactory) {
  const result = calculateResult(operation);
  const max = getNumberLimit(operation);
  return {
    ...createNumberOptions(result, [Math.min(result, 1), max], random, createCard),
    explanation: createEquationSpeech(operation),
  };
}

export function createChangePicture(
  [left, operator, right]: Operation,
  setting: GroupSetting,
): Visual {
  return (operator === '+' ? createJoiningGroups : createLeavingGroup)(left, right, setting);
}

/** Animals arrive or leave while the narrator tells it. */
export function createChangeSlide(operation: Operation, animal: Countable): Slide {
  const [left, operator, right] = operation;
  const changeSpeech = createQuantitySpeech(animal, right);
  return createSlide(
    createChangePicture(operation, { ...animal, delayMs: SENTENCE_DELAY_MS }),
    'Ada',
    createQuantitySpeech(animal, left),
    operator === '+'
      ? composeSpeech('Datang lagi', changeSpeech)
      : composeSpeech('Lalu', changeSpeech, 'pergi'),
  );
}

export function createChangeItem(
  operation: Operation,
  animal: Countable,
  random: Random,
): ChoiceItem {
  const { visual, speech } = createChangeSlide(operation, animal);
  return {
    ...createResultFields(operation, random),
    prompt: composeSpeech(
      speech,
      operation[1] === '+' ? 'Ada berapa semuanya?' : 'Berapa sisanya?',
    ),
    stimulus: visual,
  };
}

/** The child performs `operation` on the contents of a basket. */
export function createBasketOperationItem(
  operation: Operation,
  countable: Countable,
): QuantityDragItem {
  const [left, operator, right] = operation;
  const result = calculateResult(operation);
  return {
    ...createBasket(countable, result, left, Math.max(left, result) <= 5 ? 6 : 10),
    prompt: composeSpeech(
      'Ada',
      createQuantitySpeech(countable, left),
      operator === '+' ? 'Tambahkan' : 'Keluarkan',
      createQuantitySpeech(countable, right),
    ),
    explanation: createEquationSpeech(operation),
  };
}

export function createSolvedEquation(operation: Operation): Visual {
  return createEquation([...operation, '=', calculateResult(operation)]);
}

/** The equation, open and then solved, under `picture` if there is one. */
export function createEquationStimuli(operation: Operation, picture?: Visual) {
  const addPicture = (equation: Visual) => (picture ? addCaption(picture, equation) : equation);
  return {
    stimulus: addPicture(createEquation([...operation, '=', null])),
    solvedStimulus: addPicture(createSolvedEquation(operation)),
  };
}

export function createEquationItem(
  operation: Operation,
  random: Random,
  picture?: Visual,
): ChoiceItem {
  return {
    ...createResultFields(operation, random),
    ...createEquationStimuli(operation, picture),
    prompt: createEquationQuestion(operation),
  };
}

function createJumpLine(operation: Operation, isSolved: boolean): Visual {
  const [from, to] = [operation[0], calculateResult(operation)];
  const start = clampValue(Math.min(from, to) - 1, 0, getNumberLimit(operation) - 6);
  const jump = { from, to, delayMs: isSolved ? undefined : SENTENCE_DELAY_MS };
  const line = createNumberLine({ start, end: start + 6, frogValue: isSolved ? to : from, jump });
  return addCaption(line, createEquation([...operation, '=', isSolved ? to : null]), 16);
}

export function buildFrogJumps(operations: readonly Operation[], random: Random): ActivityContent {
  const createJumpSpeech = ([left, operator, right]: Operation) =>
    composeSpeech(
      'Katak ada di angka',
      left,
      `Ia melompat ${operator === '+' ? 'maju' : 'mundur'}`,
      right,
      'kali',
    );
  const example = getElement(operations, 1);
  return {
    type: 'choice',
    thumbnail: getWordPicture('katak'),
    introduction: [
      createSlide(createJumpLine(example, false), createJumpSpeech(example)),
      createSlide(createJumpLine(example, true), createEquationSpeech(example)),
    ],
    items: operations.map((operation) => ({
      ...createResultFields(operation, random),
      prompt: composeSpeech(createJumpSpeech(operation), 'Di angka berapa ia berhenti?'),
      stimulus: createJumpLine(operation, false),
      solvedStimulus: createJumpLine(operation, true),
    })),
  };
}

/** Writes the equation of `picture` with numeral tiles; addends may come in either order. */
export function createEquationDragItem(operation: Operation, picture: Visual): RowDragItem {
  const [left, operator, right] = operation;
  const result = calculateResult(operation);
  const orders = [[left, right, result]];
  if (operator === '+') orders.push([right, left, result]);
  return {
    variant: 'row',
    topic: String(result),
    prompt: composeSpeech(
      operator === '+'
        ? 'Susun angkanya: yang merah, yang biru, lalu jumlahnya.'
        : 'Susun angkanya: semuanya, yang dicoret, lalu sisanya.',
    ),
    explanation: composeSpeech('Jadi,', createEquationSpeech(operation)),
    stimulus: picture,
    tiles: [left, right, result].map(createNumeralCard),
    cells: [null, createSign(operator), null, createSign('='), null],
    solutions: orders.map((order) => order.map(String)),
  };
}

/** Matches operations, one per result, to their results. */
export function buildResultMatch(
  operations: readonly Operation[],
  random: Random,
  createVisual: (operation: Operation) => Visual = createEquation,
): ActivityContent {
  const results = [...new Set(operations.map(calculateResult))];
  const leadIn = getElement(operations, 0)[1] === '−' ? 'Ayo hitung sisanya!' : [];
  return buildMatch(composeSpeech(leadIn, MATCH_PROMPTS.result), results, random, (result) => {
    const operation = pickElement(
      operations.filter((candidate) => calculateResult(candidate) === result),
      random,
    );
    return {
      left: { ...createOperationCard(operation), visual: createVisual(operation) },
      right: createNumeralCard(result),
    };
  });
}
