import { CONTENT_COLORS } from '@/data/colors';
import { createNumberClip, createWordClip } from '@/data/narration/clips';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { Utterance } from '@/types/narration';
import type { CompositionVisual, Layer, Visual } from '@/types/visual';
import { createCanvas, createDrawing, createLayer, createText } from '../visuals';
import { createNumeral, UNKNOWN_STYLE } from './parts';

/** A numeral, a pictured quantity, or `null` for the number to find. */
type BondTerm = number | Visual | null;

const RING_PATH = 'M2 50a48 48 0 1 0 96 0a48 48 0 1 0 -96 0Z';

function createRingLayers(term: BondTerm, [x, y]: Point, stroke: string): Layer[] {
  const style = term === null ? UNKNOWN_STYLE : { fill: colors.card, stroke, strokeWidth: 4 };
  const content = typeof term === 'number' ? createNumeral(term) : (term ?? createText('?'));
  const paths = [{ d: RING_PATH, ...style }];
  return [
    createLayer(createDrawing(100, 100, paths), [x, y, 100, 100]),
    createLayer(content, [x + 15, y + 15, 70, 70]),
  ];
}

/** The whole above its two parts. */
export function createNumberBond(
  whole: BondTerm,
  leftPart: BondTerm,
  rightPart: BondTerm,
): CompositionVisual {
  const paths = [{ d: 'M50 120L150 50L250 120', stroke: colors.wood, strokeWidth: 6 }];
  return createCanvas(300, 170, paths, [
    ...createRingLayers(whole, [100, 0], CONTENT_COLORS.purple.fill),
    ...createRingLayers(leftPart, [0, 70], CONTENT_COLORS.red.fill),
    ...createRingLayers(rightPart, [200, 70], CONTENT_COLORS.blue.fill),
  ]);
}

/** "Dua dan tiga menjadi lima." */
export function createBondSpeech(leftPart: number, rightPart: number): Utterance {
  return [
    createNumberClip(leftPart),
    createWordClip('dan'),
    createNumberClip(rightPart),
    createWordClip('menjadi'),
    createNumberClip(leftPart + rightPart),
  ];
}
