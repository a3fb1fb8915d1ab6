export const MAX_NAME_LENGTH = 20;

export type NameError =
  | { cause: 'empty' | 'digit' | 'emoji' | 'otherScript' | 'noLetter' }
  | { cause: 'symbol'; symbol: string }
  | { cause: 'tooLong'; characterCount: number };

export type NameResult = { name: string; error?: undefined } | { error: NameError };

/** Zero-width and direction characters, which pasted text often carries. */
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const EMOJI_PATTERN = /[\u2300-\u23FF\u2600-\u27BF\u2B00-\u2BFF\uD83C-\uD83E]|\uFE0F/;

/** Normalizes a typed name, or reports why it cannot be displayed and traced. */
export function parseChildName(input: string): NameResult {
  const text = input
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[‘’ʼʻ`´]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const name = normalizeCase(text).normalize('NFC');
  const error = findNameError(name);
  return error ? { error } : { name };
}

function findNameError(text: string): NameError | undefined {
  if (text === '') return { cause: 'empty' };
  if (EMOJI_PATTERN.test(text)) return { cause: 'emoji' };
  if (/\d/.test(text)) return { cause: 'digit' };

  const baseText = removeAccents(text);
  const symbol = /[^A-Za-z '.-]/u.exec(baseText)?.[0];
  if (symbol) return isOtherScript(symbol) ? { cause: 'otherScript' } : { cause: 'symbol', symbol };
  if (!/[A-Za-z]/.test(baseText)) return { cause: 'noLetter' };
  if (text.length > MAX_NAME_LENGTH) return { cause: 'tooLong', characterCount: text.length };
  return undefined;
}

/** Outside Latin-1 and the punctuation and symbol blocks, or a cased letter such as ß. */
function isOtherScript(character: string): boolean {
  return (
    /[\u0100-\u1FFF\u2C00-\uFFFF]/.test(character) ||
    character.toLowerCase() !== character.toUpperCase()
  );
}

/** An accented letter is traced as its base letter. */
export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
}

/** Keyboards capitalize the first letter, so only mixed case after it is deliberate and is kept. */
function normalizeCase(text: string): string {
  const suffix = text.slice(1);
  if (suffix !== suffix.toLowerCase() && suffix !== suffix.toUpperCase()) return text;
  return text.toLowerCase().replace(/(^|[ .-])'?[^ '.-]/g, (wordStart) => wordStart.toUpperCase());
}
