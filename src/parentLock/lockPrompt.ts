import { createRange } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';

export type LockPrompt = readonly [multiplier: number, multiplicand: number];

const MIN_FACTOR = 3;
const MAX_FACTOR = 9;

export const MAX_ANSWER_LENGTH = String(MAX_FACTOR * MAX_FACTOR).length;

export function getExpectedAnswer([multiplier, multiplicand]: LockPrompt): number {
  return multiplier * multiplicand;
}

/** The answer differs from that of `previousPrompt`, so repeating a parent's taps never unlocks. */
export function createLockPrompt(random: Random, previousPrompt?: LockPrompt): LockPrompt {
  const previousAnswer = previousPrompt && getExpectedAnswer(previousPrompt);
  const factors = createRange(MIN_FACTOR, MAX_FACTOR);
  const prompts = factors
    .flatMap((multiplier) => factors.map((multiplicand): LockPrompt => [multiplier, multiplicand]))
    .filter((prompt) => getExpectedAnswer(prompt) !== previousAnswer);
  return pickElement(prompts, random);
}
