import type { ChoiceItem } from '@/types/items/choice';
import type { CountItem } from '@/types/items/count';
import type { SlotDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import type { OrderingItem } from '@/types/items/sequence';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { getChoiceOptions } from '../choiceOptions';
import { listPermutations } from '../listPermutations';
import { observeVisual, type Observation } from './observation';

export type BacaItem = ChoiceItem | MatchItem | SlotDragItem | CountItem | OrderingItem;

/** A response that the child can give. */
interface Candidate extends Observation {
  /** For fault messages only. */
  label: string;
  /** The item's answer key accepts it. */
  isAccepted: boolean;
}

/** Every activity type reduces to cues, each with the responses that are possible to it. */
export interface Question {
  /** The stimulus, match card or group label, with the item's prompt as its speech. */
  cue: Observation;
  explanation: Utterance;
  candidates: readonly Candidate[];
}

/** The cards that are offered side by side. */
export function getOptionSets(item: BacaItem): (readonly Card[])[] {
  if ('answer' in item) return [getChoiceOptions(item)];
  if ('pairs' in item)
    return [item.pairs.map(({ left }) => left), item.pairs.map(({ right }) => right)];
  if ('cards' in item) return [item.cards];
  if (!('tiles' in item)) return [];
  return item.variant === 'row'
    ? [item.tiles]
    : [item.tiles, item.groups.map(({ label }) => label)];
}

function createCandidate({ value, visual, speech }: Card, isAccepted: boolean): Candidate {
  return { ...observeVisual(visual, speech), label: value, isAccepted };
}

/** Every way to fill the gaps of `cells`. */
function createRowCandidates(
  tiles: readonly Card[],
  cells: readonly (Visual | null)[],
  solutions: readonly (readonly string[])[],
): Candidate[] {
  return listPermutations(tiles, cells.filter((cell) => !cell).length).map((arrangement) => {
    let gapIndex = 0;
    const filledCells = cells.map((cell) => cell ?? getElement(arrangement, gapIndex++).visual);
    const value = arrangement.map((tile) => tile.value).join(' ');
    const isAccepted = solutions.some((solution) => solution.join(' ') === value);
    return createCandidate(
      { value, visual: { kind: 'row', cells: filledCells }, speech: [] },
      isAccepted,
    );
  });
}

export function getQuestions(item: BacaItem): Question[] {
  const createQuestion = (cueVisual: Visual | undefined, candidates: Candidate[]) => ({
    cue: observeVisual(cueVisual, item.prompt),
    explanation: item.explanation ?? [],
    candidates,
  });

  if ('answer' in item) {
    const options = getChoiceOptions(item);
    return [
      createQuestion(
        item.stimulus,
        options.map((card, index) => createCandidate(card, index === 0)),
      ),
    ];
  }
  if ('pairs' in item) {
    return item.pairs.map((pair) =>
      createQuestion(
        pair.left.visual,
        item.pairs.map((other) => createCandidate(other.right, other === pair)),
      ),
    );
  }
  if ('arrangement' in item) {
    const { member, count } = getElement(item.groups, 0);
    const visual = { kind: 'group', member, count, capacity: count } as const;
    const card = { value: `${count} taps`, visual, speech: item.tapClips ?? [] };
    return [createQuestion(item.stimulus, [createCandidate(card, true)])];
  }
  switch (item.variant) {
    case 'groups':
      return item.groups.map(({ label, expectedValues }) =>
        createQuestion(
          label.visual,
          item.tiles.map((tile) => createCandidate(tile, expectedValues.includes(tile.value))),
        ),
      );
    case 'row':
      return [
        createQuestion(item.stimulus, createRowCandidates(item.tiles, item.cells, item.solutions)),
      ];
    case 'ordering': {
      const solution = item.cards.map(({ value }) => value);
      return [
        createQuestion(
          item.stimulus,
          createRowCandidates(
            item.cards,
            solution.map(() => null),
            [solution],
          ),
        ),
      ];
    }
    default:
      throw new Error(`unsupported item type: ${JSON.stringify(item)}`);
  }
}
