import type { PatternId } from '@/data/glyphs/patterns';
import type { Point } from './geometry';

/**
 * `shape` is white with an outline, `solid` is black, `line` has no fill, `guide` is a faint dotted
 * line, and `mask` is plain white.
 */
export const ART_STYLES = ['shape', 'solid', 'line', 'guide', 'mask'] as const;

export type ArtPath = readonly [style: (typeof ART_STYLES)[number], pathData: string];

/** A black-and-white picture in the line art square, back to front. */
export type Art = readonly ArtPath[];

export interface ArtWord {
  word: string;
  art: Art;
}

/** A picture's square in a scene that is 100 units wide and high. */
export interface SceneItem {
  art: Art;
  x: number;
  y: number;
  size: number;
}

/** The exercise below a page's header. A body with a `seed` has a variation for each seed. */
export type PageBody =
  | { kind: 'lines'; patternId: PatternId; start: Art; goal: Art }
  | { kind: 'letter'; letter: string; word: string; art: Art }
  | { kind: 'digit'; digit: number; art: Art }
  | { kind: 'name'; letterHeight: number; isUppercase: boolean; art: Art }
  | { kind: 'words'; entries: readonly ArtWord[] }
  | { kind: 'count'; pictures: readonly Art[]; minCount: number; maxCount: number; seed: number }
  | { kind: 'matchWords' | 'matchShadows'; entries: readonly ArtWord[]; seed: number }
  | { kind: 'matchLetters'; letters: string; seed: number }
  | { kind: 'matchCounts'; pictures: readonly Art[]; maxCount: number; seed: number }
  | { kind: 'maze'; size: number; start: Art; goal: Art; seed: number }
  | { kind: 'dots'; points: readonly Point[]; art: Art; word: string }
  | { kind: 'colour'; scene: readonly SceneItem[]; caption: string };

export type PageDefinition = PageBody & { title: string; instruction: string };

export type BodyOfKind<Kind extends PageBody['kind']> = PageBody & { kind: Kind };

/** What a page takes from the child's profile. */
export interface PageOptions {
  /** Empty for a dotted line. */
  childName: string;
  isLeftHanded: boolean;
}

export type WorksheetCategory =
  | 'lines'
  | 'letters'
  | 'digits'
  | 'name'
  | 'picword'
  | 'count'
  | 'match'
  | 'maze'
  | 'dots'
  | 'colour';

export interface Worksheet {
  id: string;
  category: WorksheetCategory;
  pageCount: 1;
  tier: 'free' | 'subscription';
  packId: string | null;
  letterIndex: number | null;
  title: string;
  /** Evaluates the page's pictures, so it is called only for a page that is shown. */
  createPage(): PageDefinition;
}

export type WorksheetSource = { category: WorksheetCategory } | { packId: string };

export interface PrintDocument {
  html: string;
  /** Ends in `.pdf`, and never contains the child's name. */
  fileName: string;
}

/** Both sheets resolve when the parent cancels, and reject only on a failure. */
export interface Printer {
  printDocument(printDocument: PrintDocument): Promise<void>;
  shareDocument(printDocument: PrintDocument): Promise<void>;
  /** Deletes the generated PDFs, which can contain the child's name. */
  deleteDocuments(): Promise<void>;
}
