import { shuffleElements, type Random } from '@/utils/random';

/** Letters that look alike, then letters that sound alike. */
const CONFUSABLE_LETTER_SETS = ['bdpq', 'mn', 'nu', 'fv', 'kq', 'sx'];

/** Whether a beginner can be offered two letters or syllables side by side. */
export function canContrastSpellings(first: string, second: string): boolean {
  if (first.charAt(0) === second.charAt(0)) return first !== second;
  return !CONFUSABLE_LETTER_SETS.some(
    (letters) => letters.includes(first.charAt(0)) && letters.includes(second.charAt(0)),
  );
}

/** Up to `count` of `candidates`, each contrasting with `answers` and with the others picked. */
export function pickContrastingValues<T>(
  candidates: readonly T[],
  answers: readonly T[],
  count: number,
  canContrast: (first: T, second: T) => boolean,
  random: Random,
): T[] {
  const picked: T[] = [];
  const otherCandidates = candidates.filter((candidate) => !answers.includes(candidate));
  for (const candidate of shuffleElements(otherCandidates, random)) {
    if (picked.length === count) break;
    if ([...answers, ...picked].every((other) => canContrast(candidate, other))) {
      picked.push(candidate);
    }
  }
  return picked;
}

/** Makes each member of each set the answer once, with the rest of its set as the distractors. */
export function mapContrastSets<Member, Result>(
  sets: readonly (readonly Member[])[],
  createResult: (answer: Member, distractors: Member[]) => Result,
): Result[] {
  return sets.flatMap((members) =>
    members.map((answer) =>
      createResult(
        answer,
        members.filter((member) => member !== answer),
      ),
    ),
  );
}
