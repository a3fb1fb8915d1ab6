import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { getBoundingRect } from '@/geometry/rect';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { AnswerRule } from './answerRule';
import {
  getAppearance,
  getLayerVisuals,
  getSharedTraits,
  measureRelativeArea,
  readTraits,
} from './readVisual';

/** Neighbors in a series must differ by this factor for a child to see it. */
const MIN_SIZE_RATIO = 1.15;
const POLYGON_NAMES: Record<number, string> = { 3: 'segitiga', 4: 'persegi' };

export function isAscending(visuals: readonly Visual[]): boolean {
  const sizes = visuals.map(measureRelativeArea);
  return sizes.slice(1).every((size, index) => size >= getElement(sizes, index) * MIN_SIZE_RATIO);
}

function hasTraits(visual: Visual, traits: readonly string[]): boolean {
  return traits.length > 0 && traits.every((trait) => readTraits(visual).includes(trait));
}

/** The traits of `visuals` for the attribute that `prompt` names, or else for their category. */
function getNamedTraits(visuals: readonly Visual[], prompt: string): string[] {
  const prefix = /warna/.test(prompt) ? 'color' : /bentuk/.test(prompt) ? 'shape' : 'category';
  return getSharedTraits(visuals).filter((trait) => trait.startsWith(prefix));
}

function hasListedTraits(visual: Visual, list: Visual | undefined): boolean {
  return list !== undefined && hasTraits(visual, getLayerVisuals(list).flatMap(readTraits));
}

function findSpokenColorId(prompt: string): ColorId | undefined {
  return (Object.keys(CONTENT_COLORS) as ColorId[]).find((id) =>
    prompt.endsWith(`warna ${CONTENT_COLORS[id].name}`),
  );
}

export const COMPARISON_RULES: readonly AnswerRule[] = [
  {
    promptPattern: /hewan yang sama|bayangannya/,
    isPair: (first, second) =>
      first.kind === 'picture' &&
      second.kind === 'picture' &&
      first.pictureKey === second.pictureKey,
  },
  {
    promptPattern: /Mana yang berbeda/,
    isAnswer: (option, { otherOptions }) =>
      !otherOptions.map(getAppearance).includes(getAppearance(option)),
  },
  {
    promptPattern:
      /warnanya sama|bentuk yang sama|Kelompokkan menurut|ke kelompoknya|teman sekelompoknya/,
    isAnswer: (option, { stimulus, prompt }) =>
      hasTraits(option, getNamedTraits(stimulus ? [stimulus] : [], prompt)),
    isPair: (first, second) => getSharedTraits([first, second]).length > 0,
  },
  {
    promptPattern: /(warnanya|bentuknya) berbeda|tidak sekelompok/,
    isAnswer(option, { otherOptions, prompt }) {
      const traits = getNamedTraits(otherOptions, prompt);
      return traits.length > 0 && !hasTraits(option, traits);
    },
  },
  {
    promptPattern: /cocok masuk kelompok|ke tandanya/,
    isAnswer: (option, { stimulus }) => hasTraits(option, stimulus ? readTraits(stimulus) : []),
    isPair: (group, label) => hasTraits(group, readTraits(label)),
  },
  {
    promptPattern: /Ayo, cari/,
    isAnswer: (option, { prompt }) =>
      prompt.endsWith(
        `cari ${readTraits(option)
          .map((trait) => trait.split(':')[1])
          .join(' ')}`,
      ),
  },
  {
    promptPattern: /bentuk dan warnanya|dua cirinya/,
    isAnswer: (option, { stimulus }) => hasListedTraits(option, stimulus),
    isPair: hasListedTraits,
  },
  {
    promptPattern: /warna di samping/,
    fitsCell(tile, cellIndex, { diagram }) {
      const cellRect = diagram?.cellRects[cellIndex];
      const headers = diagram?.backdrop.layers.filter(
        ({ rect }) => rect.x === cellRect?.x || rect.y === cellRect?.y,
      );
      return (
        headers?.length === 2 &&
        hasTraits(
          tile,
          headers.flatMap(({ visual }) => readTraits(visual)),
        )
      );
    },
  },
  {
    promptPattern: /Warnai (semua|balon)/,
    getRegionColors({ regions }, prompt) {
      const figures = regions.map(({ polygon }) => ({
        name: POLYGON_NAMES[polygon.length] ?? (/balon/.test(prompt) ? 'balon' : 'lingkaran'),
        width: Math.round(getBoundingRect(polygon).width),
      }));
      const spokenSize = /besar|sedang|kecil/.exec(prompt)?.[0];
      return figures.map(({ name, width }) => {
        const widths = figures
          .filter((figure) => figure.name === name)
          .map((figure) => figure.width);
        const size =
          width === Math.max(...widths)
            ? 'besar'
            : width === Math.min(...widths)
              ? 'kecil'
              : 'sedang';
        return prompt.includes(name) && (spokenSize ?? size) === size
          ? findSpokenColorId(prompt)
          : undefined;
      });
    },
  },
  {
    promptPattern: /Mana yang paling/,
    isAnswer: (option, { otherOptions, prompt }) =>
      otherOptions.every((other) =>
        isAscending(/kecil|pendek/.test(prompt) ? [option, other] : [other, option]),
      ),
  },
  {
    promptPattern: /Urutkan dari/,
    getSizeTrend: (prompt) =>
      /dari yang paling (kecil|pendek)/.test(prompt) ? 'increasing' : 'decreasing',
  },
  {
    promptPattern: /sudah urut dari pendek/,
    isAnswer: (option) => isAscending(getLayerVisuals(option)),
  },
  {
    promptPattern: /makin besar|sesuai ukurannya|sama tinggi/,
    isPair: (first, second) => measureRelativeArea(first) === measureRelativeArea(second),
  },
];
