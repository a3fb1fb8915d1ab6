import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import { createCirclePolygon } from '@/geometry/polygon';
import { colors } from '@/theme/tokens';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { RowDragItem } from '@/types/items/drag';
import type { Card, Slide } from '@/types/items/item';
import type { RowVisual } from '@/types/visual';
import { getElement } from '@/utils/array';

/** The first `length` elements of the pattern that repeats `motif`. */
function repeatMotif<T>(motif: readonly T[], length: number): T[] {
  return Array.from({ length }, (_, index) => getElement(motif, index % motif.length));
}

function getSpeech(cards: readonly Card[]) {
  return cards.flatMap((card) => card.speech);
}

export function createRow(cards: readonly (Card | null)[], hasSkewer: boolean): RowVisual {
  return { kind: 'row', cells: cards.map((card) => card && card.visual), hasSkewer };
}

export function createPatternSlide(motif: readonly Card[], hasSkewer: boolean): Slide {
  const cards = repeatMotif(motif, motif.length * 2);
  return {
    visual: createRow(cards, hasSkewer),
    speech: [createLineClip('Ini pola. Urutannya berulang.'), ...getSpeech(cards)],
  };
}

export function createCopyItem(motif: readonly Card[]): RowDragItem {
  const cards = repeatMotif(motif, motif.length * 2);
  return {
    variant: 'row',
    prompt: [createLineClip('Buat sate buah yang sama. Geser buahnya ke tusuk sate.')],
    explanation: [createLineClip('Satenya sudah sama!')],
    stimulus: createRow(cards, true),
    tiles: cards,
    cells: cards.map(() => null),
    solutions: [cards.map((card) => card.value)],
    hasSkewer: true,
  };
}

/** One item for each position in the motif at which the gap can fall, after two full repeats. */
export function createNextChoiceItems(motif: readonly Card[], hasSkewer: boolean): ChoiceItem[] {
  return motif.map((answer, offset) => {
    const givenCards = repeatMotif(motif, motif.length * 2 + offset);
    return {
      topic: JSON.stringify(motif.map((card) => card.visual)),
      prompt: [...getSpeech(givenCards), createLineClip('Apa berikutnya?')],
      stimulus: createRow([...givenCards, null], hasSkewer),
      solvedStimulus: createRow([...givenCards, answer], hasSkewer),
      answer,
      distractors: [...new Set(motif)].filter((card) => card !== answer),
    };
  });
}

/** Two full repeats, then gaps for a third. */
export function createExtendItem(motif: readonly Card[], distractor: Card): RowDragItem {
  const givenCards = repeatMotif(motif, motif.length * 2);
  return {
    variant: 'row',
    prompt: [...getSpeech(givenCards), createLineClip('Lanjutkan polanya. Geser ke kotak kosong.')],
    tiles: [...motif, distractor],
    cells: [...givenCards.map((card) => card.visual), ...motif.map(() => null)],
    solutions: [motif.map((card) => card.value)],
  };
}

const NECKLACE = { centerX: 160, centerY: 76, radius: 124, beadRadius: 31 };

/** A necklace of two full repeats and `blankCount` beads to paint. */
export function createBeadItem(
  motif: readonly ColorId[],
  distractor: ColorId,
  blankCount: number,
): ColourItem {
  const { centerX, centerY, radius, beadRadius } = NECKLACE;
  const givenCount = motif.length * 2;
  const colorIds = repeatMotif(motif, givenCount + blankCount);
  const givenNames = colorIds.slice(0, givenCount).map((colorId) => CONTENT_COLORS[colorId].name);
  const cord = `M76 4Q36 24 36 ${centerY}A${radius} ${radius} 0 0 0 284 ${centerY}Q284 24 244 4`;
  return {
    prompt: [...givenNames.map(createWordClip), createLineClip('Warnai manik berikutnya.')],
    backdrop: {
      kind: 'drawing',
      width: 320,
      height: 236,
      paths: [{ d: cord, stroke: colors.wood, strokeWidth: 5 }],
    },
    regions: colorIds.map((colorId, index) => {
      const angle = (Math.PI * index) / (colorIds.length - 1);
      return {
        polygon: createCirclePolygon(
          [centerX - radius * Math.cos(angle), centerY + radius * Math.sin(angle)],
          beadRadius,
        ),
        givenColorId: index < givenCount ? colorId : undefined,
      };
    }),
    palette: [...new Set(motif), distractor],
    goals: colorIds
      .map((colorId, index) => ({ colorId, regionIndexes: [index], count: 1 }))
      .slice(givenCount),
  };
}
