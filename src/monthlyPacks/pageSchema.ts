import svgpath from 'svgpath';
import * as v from 'valibot';
import { PATTERN_GLYPHS, type PatternId } from '@/data/glyphs/patterns';
import { LINE_ART_SIZE } from '@/data/lineArt';
import { ART_STYLES, type PageDefinition } from '@/types/worksheets';
import { MATCH_PAIR_COUNT } from '@/worksheets/exercises';

const MAX_COUNT = 15;

function defineInteger(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function defineList<Item extends v.GenericSchema>(
  item: Item,
  minLength: number,
  maxLength: number,
) {
  return v.pipe(v.array(item), v.minLength(minLength), v.maxLength(maxLength));
}

/** Every bound is one within which the renderer fits the page. */
export function createPageSchema(): v.GenericSchema<unknown, PageDefinition> {
  // The characters of the handwriting font.
  const handwriting = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][A-Za-z0-9 '.-]{0,39}$/));
  // Malformed path data throws in react-native-svg's native parser.
  const pathData = v.pipe(
    v.string(),
    v.regex(/^[MLHVCSQTAZ\d .,-]+$/i),
    v.check((d) => !svgpath(d).err, 'Invalid path data'),
  );
  const art = defineList(v.tuple([v.picklist(ART_STYLES), pathData]), 1, 80);
  const artWord = v.object({ word: handwriting, art });
  const pictures = defineList(art, 1, 12);
  const coordinate = v.pipe(v.number(), v.minValue(0), v.maxValue(LINE_ART_SIZE));
  const seed = defineInteger(0, 2 ** 32 - 1);
  const header = {
    title: handwriting,
    instruction: v.pipe(v.string(), v.regex(/^[A-Za-z0-9 ',.:!?-]{1,90}$/)),
  };

  return v.pipe(
    v.variant('kind', [
      v.object({
        ...header,
        kind: v.literal('lines'),
        patternId: v.picklist(Object.keys(PATTERN_GLYPHS) as PatternId[]),
        start: art,
        goal: art,
      }),
      v.object({
        ...header,
        kind: v.literal('letter'),
        letter: v.pipe(v.string(), v.regex(/^[A-Za-z]$/)),
        ...artWord.entries,
      }),
      v.object({ ...header, kind: v.literal('digit'), digit: defineInteger(0, 9), art }),
      v.object({
        ...header,
        kind: v.literal('name'),
        letterHeight: defineInteger(10, 30),
        isUppercase: v.boolean(),
        art,
      }),
      v.object({ ...header, kind: v.literal('words'), entries: defineList(artWord, 3, 4) }),
      v.object({
        ...header,
        kind: v.literal('count'),
        pictures,
        minCount: defineInteger(1, MAX_COUNT),
        maxCount: defineInteger(1, MAX_COUNT),
        seed,
      }),
      v.object({
        ...header,
        kind: v.picklist(['matchWords', 'matchShadows']),
        entries: defineList(artWord, MATCH_PAIR_COUNT, 12),
        seed,
      }),
      v.object({
        ...header,
        kind: v.literal('matchLetters'),
        letters: v.pipe(v.string(), v.regex(/^[a-z]{1,26}$/), v.minLength(MATCH_PAIR_COUNT)),
        seed,
      }),
      v.object({
        ...header,
        kind: v.literal('matchCounts'),
        pictures,
        maxCount: defineInteger(MATCH_PAIR_COUNT, 10),
        seed,
      }),
      v.object({
        ...header,
        kind: v.literal('maze'),
        size: defineInteger(3, 12),
        start: art,
        goal: art,
        seed,
      }),
      v.object({
        ...header,
        kind: v.literal('dots'),
        points: defineList(v.tuple([coordinate, coordinate]), 3, 30),
        ...artWord.entries,
      }),
      v.object({
        ...header,
        kind: v.literal('colour'),
        scene: defineList(
          v.object({ art, x: coordinate, y: coordinate, size: defineInteger(5, LINE_ART_SIZE) }),
          1,
          30,
        ),
        caption: handwriting,
      }),
    ]),
    v.check(
      (page) => page.kind !== 'count' || page.minCount <= page.maxCount,
      'minCount exceeds maxCount',
    ),
  );
}
