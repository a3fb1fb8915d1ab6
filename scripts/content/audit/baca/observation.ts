import { findWord } from '@/data/words';
import type { ClipKind, Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import type { Word } from '@/types/word';

/** What the child sees and hears. It has no card value, which only the builder vouches for. */
export interface Observation {
  /** The printed parts: one per cell for a filled row. */
  texts: readonly string[];
  pictures: readonly Word[];
  /** The size of a displayed group. */
  count?: number;
  speech: Utterance;
}

function getNestedVisuals(visual: Visual): Visual[] {
  if (visual.kind === 'composition') return visual.layers.map((layer) => layer.visual);
  if (visual.kind === 'row') return visual.cells.filter((cell) => cell !== null);
  return visual.kind === 'group' ? [visual.member] : [];
}

export function getTexts(visual: Visual): string[] {
  if (visual.kind === 'text') return [visual.text];
  const texts = getNestedVisuals(visual).flatMap(getTexts);
  const isBlend =
    visual.kind === 'composition' &&
    visual.layers.every(({ transition }) => transition?.from?.offsetX !== undefined);
  return isBlend ? [texts.join('')] : texts;
}

function getPictures(visual: Visual): Word[] {
  if (visual.kind !== 'picture') return getNestedVisuals(visual).flatMap(getPictures);
  const { pictureKey } = visual;
  const word = findWord(pictureKey.replace('_', ' ')) ?? findWord(pictureKey.replace('_', '-'));
  return word ? [word] : [];
}

export function observeVisual(visual: Visual | undefined, speech: Utterance): Observation {
  return {
    texts: visual ? getTexts(visual) : [],
    pictures: visual ? getPictures(visual) : [],
    count: visual?.kind === 'group' ? visual.count : undefined,
    speech,
  };
}

function requireValue<T>(value: T | undefined, description: string): T {
  if (value === undefined) throw new Error(`expected ${description}`);
  return value;
}

export function getText({ texts }: Observation, separator = ''): string {
  return requireValue(texts.join(separator) || undefined, 'printed text');
}

export function getPicture({ pictures }: Observation): Word {
  return requireValue(pictures.length === 1 ? pictures[0] : undefined, 'one word picture');
}

export function getClipTexts(speech: Utterance, ...clipKinds: ClipKind[]): string[] {
  return speech.filter(({ clipKind }) => clipKinds.includes(clipKind)).map(({ text }) => text);
}

export function getLastClipText(speech: Utterance, clipKind: ClipKind): string {
  return requireValue(getClipTexts(speech, clipKind).at(-1), `a ${clipKind} clip`);
}
