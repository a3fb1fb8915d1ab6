import type { PatternId } from '@/data/glyphs/patterns';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { PictureVisual, Visual } from '../visual';
import type { Item } from './item';

/** `full` has the pencil, arrows and dots; `dotted` drops the pencil; `faint` keeps the start dot. */
export type GuideLevel = 'full' | 'dotted' | 'faint';

interface StrokeItem extends Item {
  guideLevel: GuideLevel;
  /** Cycled by glyph in a text, and by stroke in a pattern. */
  inkColors: readonly string[];
}

/** A letter, digit, word or name, traced one glyph at a time on writing lines. */
export interface TextTraceItem extends StrokeItem {
  variant: 'text';
  text: string;
  /** Displayed beside a word while it is written. */
  picture?: Visual;
  /** Covers the writing once it is complete. */
  reward: Visual;
}

/** A pre-writing pattern inside a picture. */
interface PatternTraceItem extends StrokeItem {
  variant: 'pattern';
  patternId: PatternId;
  /** Spans `getSceneRect(patternId)`. */
  sceneKey: PictureKey;
  /** Travels with the ink. */
  character?: PictureVisual;
}

export interface Terrain {
  backgroundKey: PictureKey;
  roadColor: string;
  wallColor: string;
  inkColor: string;
}

interface RouteEndpoints {
  character: PictureVisual;
  goal: PictureVisual;
}

interface RouteItem extends Item, RouteEndpoints {
  terrain: Terrain;
}

/** Each attempt generates its own maze. */
export interface MazeTraceItem extends RouteItem {
  variant: 'maze';
  size: number;
}

/** `road` is SVG path data, and `roadWidth` a length, in the 0–1 box. */
export interface RoadTraceItem extends RouteItem {
  variant: 'road';
  road: string;
  roadWidth: number;
  distractors: readonly (RouteEndpoints & { road: string })[];
}

export type StrokeTraceItem = TextTraceItem | PatternTraceItem;
export type RouteTraceItem = MazeTraceItem | RoadTraceItem;
export type TraceItem = StrokeTraceItem | RouteTraceItem;
