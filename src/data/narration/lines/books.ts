import type { Clip } from '@/types/narration';
import { getAllBooks } from '../../books';
import type { BookPage } from '../../books/types';
import { getWord } from '../../words';
import { createLineClip, createSyllableClip, createWordClip } from '../clips';

export const BOOK_LINES = {
  shelf: createLineClip('Ini rak bukumu.'),
  listen: createLineClip('Mau dibacakan?'),
  readAlone: createLineClip('Atau baca sendiri?'),
  tapWord: createLineClip('Ayo, baca! Sentuh kata yang sulit.'),
  readTargetWord: createLineClip('Baca, lalu sentuh!'),
};

/** Blends the word: "u, bi, ubi". */
export function createBlendingUtterance(text: string): Clip[] {
  return [...getWord(text).syllableSpellings.map(createSyllableClip), createWordClip(text)];
}

/** The page as a whole, then everything that a tap on it can speak. */
export function getPageClips({ text, targetWord }: BookPage): Clip[] {
  const tapClips = targetWord
    ? createBlendingUtterance(targetWord)
    : text.split(' ').map(createWordClip);
  return [createLineClip(text), ...tapClips];
}

export function getBookClips(): Clip[] {
  return getAllBooks().flatMap(({ title, pages }) => [
    createLineClip(title),
    ...pages.flatMap(getPageClips),
  ]);
}
