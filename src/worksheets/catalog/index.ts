import { INSTRUCTIONS } from '@/data/worksheetInstructions';
import type { Worksheet, WorksheetCategory } from '@/types/worksheets';
import { defineColourSheets, defineDotSheets } from './pictureSheets';
import { defineCountSheets, defineMatchSheets, defineMazeSheets } from './puzzleSheets';
import type { SheetDefinition } from './sheetDefinition';
import {
  defineDigitSheets,
  defineLetterSheets,
  defineLineSheets,
  defineNameSheets,
  defineWordSheets,
} from './writingSheets';

/** A–J, in both cases. */
const FREE_LETTER_COUNT = 10;

export const CATEGORIES: Record<
  WorksheetCategory,
  { title: string; defineSheets(): SheetDefinition[] }
> = {
  lines: { title: 'Garis', defineSheets: defineLineSheets },
  letters: { title: 'Huruf', defineSheets: defineLetterSheets },
  digits: { title: 'Angka', defineSheets: defineDigitSheets },
  name: { title: 'Nama Anak', defineSheets: defineNameSheets },
  picword: { title: 'Kata Bergambar', defineSheets: defineWordSheets },
  count: { title: 'Hitung dan Tulis', defineSheets: defineCountSheets },
  match: { title: 'Mencocokkan', defineSheets: defineMatchSheets },
  maze: { title: 'Labirin', defineSheets: defineMazeSheets },
  dots: { title: 'Sambung Titik', defineSheets: defineDotSheets },
  colour: { title: 'Mewarnai', defineSheets: defineColourSheets },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES) as WorksheetCategory[];

function createWorksheet(
  category: WorksheetCategory,
  { slug, title, letterIndex, createBody }: SheetDefinition,
): Worksheet {
  const isFree =
    category === 'lines' || (letterIndex !== undefined && letterIndex < FREE_LETTER_COUNT);
  return {
    id: `${category}-${slug}`,
    category,
    pageCount: 1,
    tier: isFree ? 'free' : 'subscription',
    packId: null,
    letterIndex: letterIndex ?? null,
    title,
    createPage() {
      const body = createBody();
      return { ...body, title, instruction: INSTRUCTIONS[body.kind] };
    },
  };
}

const worksheetCache: Partial<Record<WorksheetCategory, Worksheet[]>> = {};

export function getWorksheets(category: WorksheetCategory): readonly Worksheet[] {
  return (worksheetCache[category] ??= CATEGORIES[category]
    .defineSheets()
    .map((definition) => createWorksheet(category, definition)));
}

/** Every worksheet that the app bundles. */
export function getAllWorksheets(): Worksheet[] {
  return CATEGORY_IDS.flatMap(getWorksheets);
}
