import type { PictureKey } from '@/data/pictureKeys.generated';
import { layOutCells } from '@/geometry/grid';
import type { Rect } from '@/types/geometry';
import type { CompositionVisual, Layer, PictureVisual } from '@/types/visual';
import { createComposition, createLayer, createPicture } from '../visuals';

const WIDTH = 320;
const HEIGHT = 180;
const MEMBER_BOUNDS = { x: 14, y: 14, width: WIDTH - 28, height: HEIGHT - 28 };
const MOVE_DURATION_MS = 1400;
/** A member that has left remains as a faint trace, so the final picture still tells the story. */
const TRACE_OPACITY = 0.2;

/** About the length of a first sentence such as "Ada tiga ekor bebek". */
export const SENTENCE_DELAY_MS = 3000;

export interface GroupSetting {
  member: PictureVisual;
  groundKey: Extract<PictureKey, `math_ground_${string}`>;
  /** Pictures of equal capacity draw members at one size. The default fits the counts. */
  capacity?: number;
  /** When the change starts. Without it, the picture is a still of the result. */
  delayMs?: number;
}

function composeOnGround({ groundKey }: GroupSetting, layers: Layer[]): CompositionVisual {
  const ground = createLayer(createPicture(groundKey), [0, 0, WIDTH, HEIGHT]);
  return createComposition(WIDTH, HEIGHT, [ground, ...layers]);
}

function layOutMembers(count: number, { capacity = count }: GroupSetting): Rect[] {
  const columnCount = capacity <= 6 ? 3 : 5;
  const rowCount = Math.max(1, Math.ceil(capacity / columnCount));
  const size = Math.min(MEMBER_BOUNDS.width / columnCount, MEMBER_BOUNDS.height / rowCount) - 4;
  const grid = {
    columnCount: count === 4 && capacity <= 6 ? 2 : columnCount,
    cellSize: { width: size, height: size },
    gap: 4,
  };
  return layOutCells(count, grid, MEMBER_BOUNDS);
}

/** A still, leaving or crossed-out group without its ground, so that the members fill a card. */
export function cropToMembers({ layers }: CompositionVisual, capacity: 6 | 10): CompositionVisual {
  const [x, y] = capacity === 6 ? [46, 14] : [14, 32];
  const members = createComposition(WIDTH, HEIGHT, layers.slice(1));
  return createComposition(WIDTH - 2 * x, HEIGHT - 2 * y, [
    createLayer(members, [-x, -y, WIDTH, HEIGHT]),
  ]);
}

export function createStillGroup(count: number, setting: GroupSetting): CompositionVisual {
  const layers = layOutMembers(count, setting).map((rect) => ({ visual: setting.member, rect }));
  return composeOnGround(setting, layers);
}

/** `addedCount` members arrive from the right and stop beside the first `initialCount`. */
export function createJoiningGroups(
  initialCount: number,
  addedCount: number,
  setting: GroupSetting,
): CompositionVisual {
  const { member, capacity = Math.max(initialCount, addedCount, 4), delayMs } = setting;
  const from = { offsetX: WIDTH / 2, opacity: 0 };
  return composeOnGround(setting, [
    createLayer({ kind: 'group', member, count: initialCount, capacity }, [14, 14, 132, 152]),
    createLayer(
      { kind: 'group', member, count: addedCount, capacity },
      [174, 14, 132, 152],
      delayMs === undefined ? undefined : { delayMs, durationMs: MOVE_DURATION_MS, from },
    ),
  ]);
}

/** The last `removedCount` of `initialCount` members leave to the right. */
export function createLeavingGroup(
  initialCount: number,
  removedCount: number,
  setting: GroupSetting,
): CompositionVisual {
  const { member, delayMs } = setting;
  // Noto's animals face left.
  const visual = { ...member, isMirrored: true };
  const faint = { opacity: TRACE_OPACITY };
  const layers = layOutMembers(initialCount, setting).flatMap((rect, index): Layer[] => {
    if (index < initialCount - removedCount) return [{ visual: member, rect }];
    const trace = {
      visual,
      rect,
      transition: { delayMs: 0, durationMs: 1, from: faint, to: faint },
    };
    if (delayMs === undefined) return [trace];
    const to = { offsetX: WIDTH * 0.7, opacity: 0 };
    return [trace, { visual, rect, transition: { delayMs, durationMs: MOVE_DURATION_MS, to } }];
  });
  return composeOnGround(setting, layers);
}

/** The last `removedCount` of `initialCount` members are struck through, one after another. */
export function createCrossedOutGroup(
  initialCount: number,
  removedCount: number,
  setting: GroupSetting,
): CompositionVisual {
  const { member, delayMs } = setting;
  const rects = layOutMembers(initialCount, setting);
  return composeOnGround(setting, [
    ...rects.map((rect) => ({ visual: member, rect })),
    ...rects.slice(initialCount - removedCount).map((rect, index) => ({
      visual: createPicture('math_strike'),
      rect,
      transition:
        delayMs === undefined
          ? undefined
          : { delayMs: delayMs + index * 400, durationMs: 250, from: { opacity: 0 } },
    })),
  ]);
}
