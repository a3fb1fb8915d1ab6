import { findWord, getDecodableUnitOrder } from '@/data/words';

/** The words of `text` without punctuation. A listed compound such as "es krim" is one word. */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  for (const token of text.match(/[\p{L}\p{M}]+(-\p{L}+)*/gu) ?? []) {
    const compound = `${words.at(-1)} ${token}`;
    if (findWord(compound)) words[words.length - 1] = compound;
    else words.push(token);
  }
  return words;
}

/** Describes each word of the printed `text` that cannot be read at Baca unit `unitOrder`. */
export function auditDecodability(text: string, unitOrder: number): string[] {
  return splitWords(text).flatMap((printedText) => {
    if (/[^a-z -]/i.test(printedText)) return `"${printedText}" shows a diacritic`;
    const word = findWord(printedText);
    if (!word) return `"${printedText}" is not in the word list`;
    // The printed form decides whether capitals are needed.
    const requiredOrder = getDecodableUnitOrder({ ...word, text: printedText });
    if (requiredOrder <= unitOrder) return [];
    return `"${printedText}" needs unit ${requiredOrder}, but is printed at unit ${unitOrder}`;
  });
}
