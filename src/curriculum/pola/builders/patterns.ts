import { createLineClip } from '@/data/narration/clips';
import { colors } from '@/theme/tokens';
import type { ChoiceItem } from '@/types/items/choice';
import type { RowDragItem } from '@/types/items/drag';
import type { Card, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createRange, getCyclicElement, getElement } from '@/utils/array';
import { createPictureCard } from '../../common/cards';
import { createWindows } from '../../common/sampling';
import { createComposition, createDrawing, createLayer } from '../../common/visuals';
import { createCollage } from '../visuals/arrangements';
import { createTrack, createTrackVisual, type TrackTheme } from '../visuals/tracks';

/** A straight `line` or `skewer` holds up to six cells; longer patterns need a track. */
type Carrier = 'line' | 'skewer' | TrackTheme;

/** The first `length` elements of the pattern that repeats `motif`. */
export function repeatMotif<T>(motif: readonly T[], length: number): T[] {
  return Array.from({ length }, (_, index) => getCyclicElement(motif, index));
}

/** Reads `form`, such as "AAB", with A as the first of `elements`. */
export function createMotif<T>(form: string, elements: readonly T[]): T[] {
  return [...form].map((letter) => getElement(elements, 'ABC'.indexOf(letter)));
}

/** One motif per element, cycling through `forms`, with a distractor that is not in the motif. */
export function createMotifs<T>(forms: readonly string[], elements: readonly T[]) {
  return createWindows(elements, 4).map((neighbors, index) => ({
    motif: createMotif(getCyclicElement(forms, index), neighbors),
    distractor: getElement(neighbors, 3),
  }));
}

function getSpeech(cards: readonly Card[]) {
  return cards.flatMap((card) => card.speech);
}

function isTrack(carrier: Carrier): carrier is TrackTheme {
  return carrier !== 'line' && carrier !== 'skewer';
}

export function createPatternVisual(cards: readonly (Card | null)[], carrier: Carrier): Visual {
  const cells = cards.map((card) => card && card.visual);
  return isTrack(carrier)
    ? createTrackVisual(cells, carrier)
    : { kind: 'row', cells, hasSkewer: carrier === 'skewer' };
}

export function createPatternThumbnail(form: string, cards: readonly Card[]): Visual {
  return createCollage(createMotif(form, cards).map((card) => card.visual));
}

/** One card that shows and names `cards` in order. */
export function createRowCard(cards: readonly Card[]): Card {
  const value = cards.map((card) => card.value).join(', ');
  return { value, visual: createPatternVisual(cards, 'line'), speech: getSpeech(cards) };
}

export function createPatternSlide(
  motif: readonly Card[],
  carrier: Carrier,
  line = 'Ini pola. Urutannya berulang.',
): Slide {
  const cards = repeatMotif(motif, motif.length * (isTrack(carrier) && motif.length < 4 ? 3 : 2));
  return {
    visual: createPatternVisual(cards, carrier),
    speech: [createLineClip(line), ...getSpeech(cards)],
  };
}

export function createCopyItem(motif: readonly Card[]): RowDragItem {
  const cards = repeatMotif(motif, motif.length * 2);
  return {
    variant: 'row',
    prompt: [createLineClip('Buat sate buah yang sama. Geser buahnya ke tusuk sate.')],
    explanation: [createLineClip('Satenya sudah sama!')],
    stimulus: createPatternVisual(cards, 'skewer'),
    tiles: cards,
    cells: cards.map(() => null),
    solutions: [cards.map((card) => card.value)],
    hasSkewer: true,
  };
}

function getOtherCards(motif: readonly Card[], answer: Card): Card[] {
  return [...new Set(motif)].filter((card) => card !== answer);
}

/** One item for each position in the motif at which the gap can fall, after two full repeats. */
export function createNextChoiceItems(motif: readonly Card[], carrier: Carrier): ChoiceItem[] {
  return motif.map((answer, offset) => {
    const givenCards = repeatMotif(motif, motif.length * 2 + offset);
    return {
      topic: JSON.stringify(motif.map((card) => card.visual)),
      prompt: [...getSpeech(givenCards), createLineClip('Apa berikutnya?')],
      stimulus: createPatternVisual([...givenCards, null], carrier),
      solvedStimulus: createPatternVisual([...givenCards, answer], carrier),
      answer,
      distractors: getOtherCards(motif, answer),
    };
  });
}

export interface Gaps {
  cellCount: number;
  /** In ascending order. */
  gapIndexes: readonly number[];
}

/** Two full repeats, then `gapCount` gaps. */
export function getTrailingGaps(motifLength: number, gapCount = motifLength): Gaps {
  const cellCount = motifLength * 2 + gapCount;
  return { cellCount, gapIndexes: createRange(motifLength * 2, cellCount - 1) };
}

/** The tray holds the missing cards, the motif's other cards and `distractor`. */
export function createFillItem(
  { motif, distractor }: { motif: readonly Card[]; distractor: Card },
  carrier: 'line' | TrackTheme,
  { cellCount, gapIndexes }: Gaps = getTrailingGaps(motif.length),
): RowDragItem {
  const cards = repeatMotif(motif, cellCount);
  const missingCards = gapIndexes.map((index) => getElement(cards, index));
  const distractorCards = [...new Set([...motif, distractor])].filter(
    (card) => !missingCards.includes(card),
  );
  const line = gapIndexes.includes(cellCount - 1)
    ? 'Lanjutkan polanya. Geser ke kotak kosong.'
    : 'Lengkapi polanya. Isi kotak yang kosong.';
  return {
    variant: 'row',
    prompt: [...getSpeech(cards.slice(0, gapIndexes[0])), createLineClip(line)],
    tiles: [...missingCards, ...distractorCards],
    cells: cards.map((card, index) => (gapIndexes.includes(index) ? null : card.visual)),
    solutions: [missingCards.map((card) => card.value)],
    diagram: isTrack(carrier) ? createTrack(cellCount, carrier) : undefined,
  };
}

/** A cloud covers one cell of a kite's tail. */
export function createHiddenCellItem(motif: readonly Card[], hiddenIndex: number): ChoiceItem {
  const cards = repeatMotif(motif, 9);
  const answer = getElement(cards, hiddenIndex);
  const visibleCards = cards.map((card, index) =>
    index === hiddenIndex ? createPictureCard('awan') : card,
  );
  return {
    prompt: [...getSpeech(cards.slice(0, hiddenIndex)), createLineClip('Apa yang tertutup awan?')],
    stimulus: createPatternVisual(visibleCards, 'kite'),
    solvedStimulus: createPatternVisual(cards, 'kite'),
    answer,
    distractors: getOtherCards(motif, answer),
  };
}

/** Ten cells on two shelves. Both read from left to right, as the options do. */
function createShelves(cards: readonly (Card | null)[]): Visual {
  const boards = { d: 'M8 112H512M8 248H512', stroke: colors.wood, strokeWidth: 16 };
  return createComposition(520, 256, [
    createLayer(createDrawing(520, 256, [boards]), [0, 0, 520, 256]),
    createLayer(createPatternVisual(cards.slice(0, 5), 'line'), [10, 6, 500, 100]),
    createLayer(createPatternVisual(cards.slice(5), 'line'), [10, 142, 500, 100]),
  ]);
}

/** Two adjacent toys are missing from the shelves. `motif` has three different cards. */
export function createMissingPairItem(motif: readonly Card[], gapIndex: number): ChoiceItem {
  const cards = repeatMotif(motif, 10);
  const followingCards = cards.slice(gapIndex, gapIndex + 3);
  const visibleCards = cards.map((card, index) =>
    index === gapIndex || index === gapIndex + 1 ? null : card,
  );
  return {
    prompt: [
      ...getSpeech(cards.slice(0, gapIndex)),
      createLineClip('Dua mainan hilang dari rak. Apa saja?'),
    ],
    stimulus: createShelves(visibleCards),
    solvedStimulus: createShelves(cards),
    answer: createRowCard(createMotif('AB', followingCards)),
    distractors: ['AC', 'BC'].map((form) => createRowCard(createMotif(form, followingCards))),
  };
}

/** Asks for the part that repeats. `motif` has three different cards. */
export function createMotifChoiceItem({
  motif,
  distractor,
}: {
  motif: readonly Card[];
  distractor: Card;
}): ChoiceItem {
  const cards = repeatMotif(motif, 9);
  return {
    prompt: [...getSpeech(cards.slice(0, 6)), createLineClip('Bagian mana yang terus diulang?')],
    stimulus: createPatternVisual(cards, 'caterpillar'),
    answer: createRowCard(motif),
    distractors: [createMotif('ABB', motif), [distractor, ...motif.slice(1)]].map(createRowCard),
  };
}

/** For each of `forms`: find the same form in other material. */
export function createTranslationItems(
  forms: readonly string[],
  sampleCards: readonly Card[],
  optionCards: readonly Card[],
): ChoiceItem[] {
  const createFormCard = (form: string, cards: readonly Card[]) =>
    createRowCard(repeatMotif(createMotif(form, cards), 6));
  return forms.map((form) => {
    const sample = createFormCard(form, sampleCards);
    return {
      topic: form,
      prompt: [...sample.speech, createLineClip('Mana yang polanya sama?')],
      stimulus: sample.visual,
      answer: createFormCard(form, optionCards),
      distractors: forms
        .filter((other) => other !== form)
        .map((other) => createFormCard(other, optionCards)),
    };
  });
}

/** Three alternating rows, one of which breaks its pattern after two repeats. */
export function createBrokenPatternItem(cards: readonly Card[], brokenForm: string): ChoiceItem {
  return {
    prompt: [createLineClip('Barisan mana yang polanya keliru?')],
    answer: createRowCard(createMotif(brokenForm, cards)),
    distractors: [2, 4].map((offset) => createRowCard(createMotif('ABABAB', cards.slice(offset)))),
  };
}
