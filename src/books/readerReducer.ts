import type { BookPage } from '@/data/books/types';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import { BOOK_LINES, createBlendingUtterance } from '@/data/narration/lines/books';
import type { Clip, Utterance } from '@/types/narration';
import { getElement } from '@/utils/array';

/** In `listen`, each page is read aloud when it opens; in `readAlone`, only on request. */
export type ReadingMode = 'listen' | 'readAlone';

export interface ReaderSpeech {
  kind: 'page' | 'word' | 'instruction' | 'targetWord';
  utterance: Utterance;
  /** The word that is highlighted when the speech starts. */
  wordIndex?: number;
}

export interface ReaderState {
  pages: readonly BookPage[];
  mode: ReadingMode;
  pageIndex: number;
  /** `awaitingTap` follows the narration of a page that has a `targetWord`. */
  phase: 'narrating' | 'awaitingTap' | 'pageRead' | 'finished';
  speech: ReaderSpeech | null;
}

export type ReaderEvent =
  | { type: 'pageRequested'; pageIndex: number }
  | { type: 'replayRequested' }
  | { type: 'wordTapped'; wordIndex: number }
  | { type: 'targetWordTapped' }
  | { type: 'speechEnded'; speech: ReaderSpeech };

function createPageSpeech({ text }: BookPage): ReaderSpeech {
  return { kind: 'page', utterance: [createLineClip(text)], wordIndex: 0 };
}

export function createReaderState(
  pages: readonly BookPage[],
  mode: ReadingMode,
  pageIndex = 0,
): ReaderState {
  const position = { pages, mode, pageIndex };
  if (mode === 'listen') {
    return {
      ...position,
      phase: 'narrating',
      speech: createPageSpeech(getElement(pages, pageIndex)),
    };
  }
  const instruction: ReaderSpeech = { kind: 'instruction', utterance: [BOOK_LINES.tapWord] };
  return { ...position, phase: 'pageRead', speech: pageIndex === 0 ? instruction : null };
}

function endSpeech(state: ReaderState, { targetWord }: BookPage): ReaderState {
  if (state.phase !== 'narrating') return { ...state, speech: null };
  if (!targetWord) return { ...state, phase: 'pageRead', speech: null };
  return {
    ...state,
    phase: 'awaitingTap',
    speech: { kind: 'instruction', utterance: [BOOK_LINES.readTargetWord] },
  };
}

/** What the narrator asks the child to do. The page does not print it. */
export function getInstruction({ phase, speech }: ReaderState): Clip | undefined {
  if (phase === 'awaitingTap') return BOOK_LINES.readTargetWord;
  return speech?.kind === 'instruction' ? speech.utterance[0] : undefined;
}

export function reduceReader(state: ReaderState, event: ReaderEvent): ReaderState {
  if (state.phase === 'finished') return state;
  const page = getElement(state.pages, state.pageIndex);
  switch (event.type) {
    case 'pageRequested':
      return event.pageIndex < state.pages.length
        ? createReaderState(state.pages, state.mode, event.pageIndex)
        : { ...state, phase: 'finished', speech: null };
    case 'replayRequested':
      return { ...state, phase: 'narrating', speech: createPageSpeech(page) };
    case 'wordTapped': {
      const { wordIndex } = event;
      const utterance = [createWordClip(getElement(page.text.split(' '), wordIndex))];
      return { ...state, speech: { kind: 'word', utterance, wordIndex } };
    }
    case 'targetWordTapped': {
      if (!page.targetWord) return state;
      const utterance = createBlendingUtterance(page.targetWord);
      return { ...state, phase: 'pageRead', speech: { kind: 'targetWord', utterance } };
    }
    case 'speechEnded':
      return event.speech === state.speech ? endSpeech(state, page) : state;
  }
}
