import type { ColorId } from '@/data/colors';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ShapeId } from '@/data/shapes';
import type { Rect, Size } from './geometry';

/** Text in the reading font, wrapped and scaled to its box. */
export interface TextVisual {
  kind: 'text';
  text: string;
  color?: string;
  /** Character range `[start, end)` drawn in the accent color. */
  highlightRange?: readonly [start: number, end: number];
}

export interface PictureVisual {
  kind: 'picture';
  pictureKey: PictureKey;
  /** Fraction of the box that the picture fills; 1 by default. */
  scale?: number;
  isSilhouette?: boolean;
  isMirrored?: boolean;
  rotationDegrees?: number;
}

export interface ShapeVisual {
  kind: 'shape';
  shapeId: ShapeId;
  colorId: ColorId;
  scale?: number;
}

/** `count` copies of `member`. Groups of equal `capacity` draw members at one size. */
export interface GroupVisual {
  kind: 'group';
  member: Visual;
  count: number;
  capacity: number;
}

/** Square cells on one line; `null` is a gap that the child must fill. */
export interface RowVisual {
  kind: 'row';
  cells: readonly (Visual | null)[];
  hasSkewer?: boolean;
}

export interface DrawingPath {
  /** SVG path data. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  isDashed?: boolean;
}

/** Vector paths in a `width` × `height` coordinate system. */
export interface DrawingVisual extends Size {
  kind: 'drawing';
  paths: readonly DrawingPath[];
}

/** Offset in composition units, and opacity; the defaults are 0, 0 and 1. */
export interface LayerKeyframe {
  offsetX?: number;
  offsetY?: number;
  opacity?: number;
}

/** Runs on mount, and again when the prompt is replayed. */
export interface LayerTransition {
  delayMs: number;
  durationMs: number;
  from?: LayerKeyframe;
  to?: LayerKeyframe;
}

export interface Layer {
  visual: Visual;
  rect: Rect;
  transition?: LayerTransition;
}

/** Layers, back to front, in a `width` × `height` coordinate system: ten-frames, scenes, charts. */
export interface CompositionVisual extends Size {
  kind: 'composition';
  layers: readonly Layer[];
  /** It has an opaque background, so a card shows it without padding. */
  isScene?: boolean;
}

/** Everything that content can display. `VisualView` is its only renderer. */
export type Visual =
  | TextVisual
  | PictureVisual
  | ShapeVisual
  | GroupVisual
  | RowVisual
  | DrawingVisual
  | CompositionVisual;
