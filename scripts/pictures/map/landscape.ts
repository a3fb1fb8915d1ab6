import type { Foliage } from '../scenery/plants';

/** What sets one subject's map apart. All lengths are in the units of `mapGeometry`. */
export interface Landscape {
  skyColors: [top: string, horizon: string];
  /** Behind the ground line, which is at about y = 0; from x = -480 to 480 and up to 140 high. */
  horizon: string[];
  road: { edgeColor: string; color: string; drawMark(markIndex: number): string };
  /** A small detail, scattered beside the road. */
  drawGroundCover(x: number, y: number, variant: number): string;
  /** A tall plant, up to 130 high at scale 1. */
  drawPlant(x: number, y: number, scale: number, variant: number): string;
  /** Bushes along the map's lower end; without them it ends at the sea. */
  hedge?: Foliage;
  /** Six scenes that stand on y = 0, from x = -84 to 84, up to 140 above and 28 below. */
  landmarks: string[][];
}
