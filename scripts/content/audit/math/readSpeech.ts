import { getCaption } from '@/data/narration/caption';
import type { Item } from '@/types/items/item';
import type { Utterance } from '@/types/narration';

const DIGIT_WORDS = 'nol satu dua tiga empat lima enam tujuh delapan sembilan'.split(' ');
const DIGIT_WORD_PATTERN = new RegExp(`\\b(${DIGIT_WORDS.join('|')})\\b`, 'g');
const SUBTRACTION_PATTERN = /dikurangi|sisa|keluarkan|mundur|pergi/;
const ADDITION_PATTERN = /ditambah|tambahkan|datang lagi|memberinya|maju|menjadi berapa|semuanya/;

/** What a listener can work out from speech alone. */
export interface SpokenTask {
  value: number;
  /** As in "5−2". */
  operation?: string;
  /** The quantity that is present before the child acts. */
  initialValue?: number;
  /** The quantity that the question is about, when it is not the answer. */
  referenceValue?: number;
}

/** The lowercase text of `utterance`, with number words as digits. */
export function transcribeSpeech(utterance: Utterance): string {
  return getCaption(utterance)
    .toLowerCase()
    .replace(/satu per satu|dua bilangan/g, '')
    .replace(/\bse(puluh|belas|ratus|ekor|buah|butir|orang|batang)\b/g, 'satu $1')
    .replace(DIGIT_WORD_PATTERN, (word) => String(DIGIT_WORDS.indexOf(word)))
    .replace(/(\d) belas\b/g, '1$1')
    .replace(/(\d) puluh\b(?: (\d)\b)?/g, (_, tens, ones = '0') => tens + ones)
    .replace(/1 ratus\b/g, '100');
}

export function findNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

function readOneNumberTask(text: string, value: number): SpokenTask | undefined {
  if (/(sesudah|setelah) \d/.test(text)) return { value: value + 1, referenceValue: value };
  if (/sebelum \d/.test(text)) return { value: value - 1, referenceValue: value };
  if (/berapa puluhan/.test(text)) return { value: Math.floor(value / 10), referenceValue: value };
  if (/berapa satuan/.test(text)) return { value: value % 10, referenceValue: value };
  const isRequested =
    /(^|(angka|bilangan|gambar|isinya|jumlahnya|ambil|tinggal|sampai|menjadi) )\d/.test(text);
  return isRequested ? { value } : undefined;
}

function readTwoNumberTask(text: string, first: number, second: number): SpokenTask | undefined {
  if (/itu \d+ dan berapa lagi/.test(text)) return { value: first - second, referenceValue: first };
  if (/berapa lagi supaya/.test(text)) return { value: second - first, referenceValue: first };
  if (/lengkapi sampai/.test(text)) return { value: second, initialValue: first };
  if (/jumlahnya harus \d+ lebih banyak/.test(text))
    return { value: second + first, referenceValue: second };
  if (/jumlahnya harus \d+ lebih sedikit/.test(text))
    return { value: second - first, referenceValue: second };
  if (SUBTRACTION_PATTERN.test(text)) {
    return { value: first - second, operation: `${first}−${second}`, initialValue: first };
  }
  if (!ADDITION_PATTERN.test(text)) return undefined;
  return { value: first + second, operation: `${first}+${second}`, initialValue: first };
}

/** The number that the transcript `text` names or asks for. */
export function readSpokenTask(text: string): SpokenTask | undefined {
  const [first, second, third] = findNumbers(text.replace(/sama dengan \d+/, ''));
  if (first === undefined || third !== undefined) return undefined;
  return second === undefined
    ? readOneNumberTask(text, first)
    : readTwoNumberTask(text, first, second);
}

type StatementCheck = (first: number, second: number, third: number) => boolean;

const STATEMENT_CHECKS: readonly [RegExp, StatementCheck][] = [
  [/(\d+) ditambah (\d+) sama dengan (\d+)/g, (left, right, sum) => left + right === sum],
  [
    /(\d+) dikurangi (\d+) sama dengan (\d+)/g,
    (left, right, difference) => left - right === difference,
  ],
  [/(\d+) dan (\d+) menjadi (\d+)/g, (left, right, whole) => left + right === whole],
  [
    /(\d+) puluhan(?: dan (\d+) satuan)? menjadi (\d+)/g,
    (tens, ones, value) => tens * 10 + ones === value,
  ],
  [
    /(\d+) itu (\d+) lebih banyak daripada (\d+)/g,
    (value, offset, base) => value === base + offset,
  ],
  [
    /(\d+) itu (\d+) lebih sedikit daripada (\d+)/g,
    (value, offset, base) => value === base - offset,
  ],
  [
    /(?<!itu |harus )\b(\d+) lebih (?:banyak|besar) dari(?:pada)? (\d+)/g,
    (left, right) => left > right,
  ],
  [
    /(?<!itu |harus )\b(\d+) lebih (?:sedikit|kecil) dari(?:pada)? (\d+)/g,
    (left, right) => left < right,
  ],
];

export function findFalseStatements(text: string): string[] {
  return STATEMENT_CHECKS.flatMap(([pattern, isTrue]) =>
    [...text.matchAll(pattern)]
      .filter(
        ([, first, second = 0, third]) => !isTrue(Number(first), Number(second), Number(third)),
      )
      .map(([statement]) => `the narrator states "${statement}", which is false`),
  );
}

/** The transcript of the item's story and prompt. */
export function transcribeTask({ slides = [], prompt }: Item): string {
  return [...slides.map(({ speech }) => speech), prompt].map(transcribeSpeech).join('. ');
}
