import { createLineClip, createNumberClip } from '@/data/narration/clips';
import { LINE_HEIGHT_EM, measureText } from '@/geometry/textLayout';
import { colors } from '@/theme/tokens';
import type { Card } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { CompositionVisual, TextVisual } from '@/types/visual';
import { createComposition, createLayer, createText } from '../visuals';
import { createNumeral, createUnknownBox } from './parts';

export type Operator = '+' | '−';
export type Operation = readonly [left: number, operator: Operator, right: number];

const HEIGHT = 60;
const TOKEN_GAP = 8;

export function calculateResult([left, operator, right]: Operation): number {
  return operator === '+' ? left + right : left - right;
}

export function createSign(sign: Operator | '='): TextVisual {
  return { ...createText(sign), color: colors.accentText };
}

/** One line at one font size; `null` is the number to find: `[2, '+', 3, '=', null]`. */
export function createEquation(
  tokens: readonly (number | Operator | '=' | null)[],
): CompositionVisual {
  let x = TOKEN_GAP;
  const layers = tokens.map((token) => {
    const width = token === null ? HEIGHT : (measureText(String(token)) * HEIGHT) / LINE_HEIGHT_EM;
    const rect = [x, 0, width, HEIGHT] as const;
    x += width + TOKEN_GAP;
    if (token === null) return createLayer(createUnknownBox(), rect);
    return createLayer(typeof token === 'number' ? createNumeral(token) : createSign(token), rect);
  });
  return createComposition(x, HEIGHT, layers);
}

/** "Dua ditambah satu". */
export function createOperationSpeech([left, operator, right]: Operation): Utterance {
  const operatorClip = createLineClip(operator === '+' ? 'ditambah' : 'dikurangi');
  return [createNumberClip(left), operatorClip, createNumberClip(right)];
}

/** "Dua ditambah satu sama dengan berapa?" */
export function createEquationQuestion(operation: Operation): Utterance {
  return [...createOperationSpeech(operation), createLineClip('sama dengan berapa?')];
}

/** "Dua ditambah satu sama dengan tiga." */
export function createEquationSpeech(operation: Operation): Utterance {
  return [
    ...createOperationSpeech(operation),
    createLineClip('sama dengan'),
    createNumberClip(calculateResult(operation)),
  ];
}

/** Shows and speaks "2 + 1", without its result. */
export function createOperationCard(operation: Operation): Card {
  return {
    value: operation.join(' '),
    visual: createEquation(operation),
    speech: createOperationSpeech(operation),
  };
}
