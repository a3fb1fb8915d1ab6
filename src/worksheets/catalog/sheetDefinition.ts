import { WORKSHEET_ART } from '@/data/worksheetArt.generated';
import type { Art, ArtWord, PageBody } from '@/types/worksheets';

export type ArtKey = keyof typeof WORKSHEET_ART;

export interface SheetDefinition {
  slug: string;
  title: string;
  letterIndex?: number;
  createBody(): PageBody;
}

export function getArt(key: ArtKey): Art {
  return WORKSHEET_ART[key]();
}

export function getArtWord(word: ArtKey): ArtWord {
  return { word, art: getArt(word) };
}

export function capitalizeWords(text: string): string {
  return text.replace(/(^|[ -])[a-z]/g, (wordStart) => wordStart.toUpperCase());
}
