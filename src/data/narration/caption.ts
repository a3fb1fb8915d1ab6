import type { Clip, Utterance } from '@/types/narration';
import { spellNumber } from '../numberWords';

function getDisplayText({ clipKind, text }: Clip): string {
  if (clipKind === 'number') return spellNumber(Number(text));
  const plainText = text.replace(/é/g, 'e').replace(/É/g, 'E');
  return clipKind === 'letterName' ? plainText.toUpperCase() : plainText;
}

function getSeparator(clip: Clip, nextClip: Clip): string {
  // A title has no final punctuation.
  if (/\w$/.test(clip.text) && /^[A-Z].* .*[.!?]$/.test(nextClip.text)) return '. ';
  if (clip.clipKind === 'line' || /[.,!?]$/.test(clip.text)) return ' ';
  if (nextClip.clipKind === 'line') return /^[A-Z]/.test(nextClip.text) ? '. ' : ' ';
  return clip.clipKind === nextClip.clipKind && clip.clipKind !== 'word' ? ', ' : ' ';
}

/** The on-screen text of `utterance`. Children see no diacritics. */
export function getCaption(utterance: Utterance): string {
  return utterance
    .map((clip, index) => {
      const nextClip = utterance[index + 1];
      return getDisplayText(clip) + (nextClip ? getSeparator(clip, nextClip) : '');
    })
    .join('');
}
