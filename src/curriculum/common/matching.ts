import { getAspectRatio } from '@/geometry/visualSize';
import { palettes } from '@/theme/tokens';
import type { ActivityContent } from '@/types/activity';
import type { MatchPair } from '@/types/items/match';
import type { Utterance } from '@/types/narration';
import { getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { createWindows } from './sampling';
import { composeSpeech } from './speech';
import { createCanvas, createLayer } from './visuals';

export const MATCH_PROMPTS = {
  numeral: 'Hitung bendanya. Tarik garis ke angka yang cocok.',
  equal: 'Tarik garis ke gambar yang sama banyak.',
  result: 'Berapa hasilnya? Tarik garis ke angka yang cocok.',
};

/** `pairCount` pairs per item, in which all of `values` occur equally often. */
export function buildMatch<Value>(
  prompt: string | Utterance,
  values: readonly Value[],
  random: Random,
  createPair: (value: Value, itemIndex: number) => MatchPair,
  pairCount = 3,
): ActivityContent<'match'> {
  const { left, right } = createPair(getElement(values, 1), 0);
  const paths = [{ d: 'M28 58Q28 78 48 78', stroke: palettes.success.base, strokeWidth: 5 }];
  return {
    type: 'match',
    thumbnail: createCanvas(100, 100, paths, [
      createLayer(left.visual, [0, 0, Math.min(100, 54 * getAspectRatio(left.visual)), 54]),
      createLayer(right.visual, [52, 54, 48, 46]),
    ]),
    itemCount: Math.min(values.length, 5),
    items: createWindows(shuffleElements(values, random), pairCount).map(
      (itemValues, itemIndex) => ({
        prompt: composeSpeech(prompt),
        pairs: itemValues.map((value) => createPair(value, itemIndex)),
      }),
    ),
  };
}
