import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { GroupsDragItem } from '@/types/items/drag';
import type { Card, Item } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import { getChoiceOptions } from '../choiceOptions';
import {
  checkOptions,
  checkPairs,
  checkSorting,
  compareValues,
  requireAll,
  type ItemRule,
} from './itemRule';
import { classifyPolygon, measureVisual, readShapeName, SHAPE_NAMES } from './readGeometry';
import { transcribeSpeech } from './readSpeech';

/** The shapes of which each spoken property is true. */
const SHAPES_BY_PROPERTY: readonly [property: RegExp, shapeNames: string[]][] = [
  [/tidak punya sudut/, ['lingkaran']],
  [/3 (sudut|sisi)/, ['segitiga']],
  [/4 (sudut|sisi)/, ['persegi', 'persegi panjang']],
  [/tidak bisa menggelinding|semua sisinya datar/, ['kubus']],
  [/tidak punya sisi datar/, ['bola']],
  [/puncaknya runcing/, ['kerucut']],
  [/alas dan tutupnya lingkaran/, ['tabung']],
];
const BASE_SHAPES: Readonly<Record<string, string>> = {
  kubus: 'persegi',
  tabung: 'lingkaran',
  kerucut: 'lingkaran',
};

function readCardShape({ visual }: Card): string | undefined {
  return readShapeName(visual);
}

function getRequestedShapes({ stimulus }: Item, text: string): string[] | undefined {
  const baseShape =
    stimulus && /bentuk alasnya/.test(text) && BASE_SHAPES[readShapeName(stimulus) ?? ''];
  const shapeName = baseShape || SHAPE_NAMES.find((name) => text.endsWith(` ${name}`));
  return shapeName
    ? [shapeName]
    : SHAPES_BY_PROPERTY.find(([property]) => property.test(text))?.[1];
}

/** A square is a rectangle too, so offering both has no single right answer. */
function checkRectangleAmbiguity(shapeNames: readonly (string | undefined)[]): string[] {
  return shapeNames.includes('persegi') && shapeNames.includes('persegi panjang')
    ? ['persegi competes with persegi panjang']
    : [];
}

function checkShapeCards(cards: readonly Card[]): string[] {
  const nameFaults = cards.flatMap((card) => {
    const spokenName = transcribeSpeech(card.speech);
    return SHAPE_NAMES.includes(spokenName)
      ? compareValues(`the shape of card "${card.value}"`, readCardShape(card), spokenName)
      : [];
  });
  return [...nameFaults, ...checkRectangleAmbiguity(cards.map(readCardShape))];
}

export const checkShapeChoice: ItemRule<ChoiceItem> = (item, text) => {
  const requestedShapes = getRequestedShapes(item, text);
  const shapeNames = requestedShapes && requireAll(getChoiceOptions(item).map(readCardShape));
  if (!shapeNames) return undefined;
  const expected = requestedShapes.join(' or ');
  const optionValues = shapeNames.map((name) => (requestedShapes.includes(name) ? expected : name));
  return [...checkOptions(optionValues, expected), ...checkShapeCards(getChoiceOptions(item))];
};

export const checkShapeMatch: ItemRule<MatchItem> = (item, text) => {
  const faults = /ke bentuknya/.test(text) ? checkPairs(item, readCardShape) : undefined;
  return faults && [...faults, ...checkShapeCards(item.pairs.map(({ right }) => right))];
};

export const checkShapeSorting: ItemRule<GroupsDragItem> = (item, text) => {
  const faults = /bentuk yang sama/.test(text) ? checkSorting(item, readCardShape) : undefined;
  return (
    faults && [
      ...faults,
      ...checkShapeCards([...item.tiles, ...item.groups.map(({ label }) => label)]),
    ]
  );
};

export const checkShapeColouring: ItemRule<ColourItem> = (item, text) => {
  const requestedShapes = text.startsWith('warnai semua') && getRequestedShapes(item, text);
  if (!requestedShapes) return undefined;
  const shapeNames = item.regions.map(({ polygon }) => classifyPolygon(polygon));
  const indexes = shapeNames.flatMap((name, index) =>
    requestedShapes.includes(name ?? '') ? [index] : [],
  );
  return [
    ...compareValues(
      'regionIndexes',
      item.goals.flatMap((goal) => goal.regionIndexes),
      indexes,
    ),
    ...compareValues(
      'the goal count',
      item.goals.map(({ count }) => count),
      indexes.length,
    ),
    ...checkRectangleAmbiguity(shapeNames),
  ];
};

/** The longer side, which is the length of a lying object and the height of a standing one. */
function readCardExtent({ visual }: Card): number | undefined {
  const size = measureVisual(visual);
  return size && Math.round(Math.max(size.width, size.height));
}

export const checkSizeChoice: ItemRule<ChoiceItem> = (item, text) => {
  const adjective = /^mana yang (?:lebih|paling) (besar|kecil|panjang|pendek|tinggi)\?$/.exec(
    text,
  )?.[1];
  const sizes =
    adjective && requireAll(getChoiceOptions(item).map(({ visual }) => measureVisual(visual)));
  if (!sizes) return undefined;
  const widths = sizes.map(({ width }) => Math.round(width));
  const isHeight =
    adjective === 'tinggi' || (adjective !== 'panjang' && new Set(widths).size === 1);
  const extents = isHeight ? sizes.map(({ height }) => Math.round(height)) : widths;
  // Pictures drawn at one size differ in what they depict, which geometry cannot tell.
  if (new Set(extents).size === 1) return undefined;
  const extreme = /kecil|pendek/.test(adjective) ? Math.min(...extents) : Math.max(...extents);
  return checkOptions(extents, extreme).map((fault) => `by drawn size, ${fault}`);
};

export const checkSizeMatch: ItemRule<MatchItem> = (item, text) =>
  /ukurannya cocok/.test(text) ? checkPairs(item, readCardExtent) : undefined;

export const checkSizeSorting: ItemRule<GroupsDragItem> = (item, text) =>
  /^pisahkan yang besar dan yang kecil/.test(text) ? checkSorting(item, readCardExtent) : undefined;
