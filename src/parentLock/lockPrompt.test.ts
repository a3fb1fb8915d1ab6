import { createRandom } from '@/utils/random';
import { createLockPrompt, getExpectedAnswer } from './lockPrompt';

test('prompts use every factor from 3 to 9, and consecutive answers differ', () => {
  const random = createRandom(1);
  const prompts = [createLockPrompt(random)];
  while (prompts.length < 500) {
    const prompt = createLockPrompt(random, prompts.at(-1));
    expect(getExpectedAnswer(prompt)).not.toBe(getExpectedAnswer(prompts.at(-1)));
    prompts.push(prompt);
  }
  expect(new Set(prompts.flat())).toEqual(new Set([3, 4, 5, 6, 7, 8, 9]));
});
