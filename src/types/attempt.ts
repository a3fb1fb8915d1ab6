export type StarCount = 0 | 1 | 2 | 3;

/** A wrong answer, as the values of the two cards: `{ expected: 'b', selected: 'd' }`. */
export interface Confusion {
  expected: string;
  selected: string;
}

/** The color id of each painted region, by region id. */
export type RegionColors = Readonly<Record<string, string>>;

/** The picture that free coloring produced. */
export interface Coloring {
  pictureSlug: string;
  regionColors: RegionColors;
}

/** What the player reports, once, when an activity is completed or abandoned. */
export interface AttemptResult {
  activityId: string;
  /** Epoch milliseconds. */
  startedAt: number;
  /** Foreground time, with each idle gap capped. */
  activeMs: number;
  correct: number;
  wrong: number;
  completed: boolean;
  confusions: readonly Confusion[];
  coloring?: Coloring;
}

export type AttemptTime = Pick<AttemptResult, 'startedAt' | 'activeMs'>;
