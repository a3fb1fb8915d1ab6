import { pickElement } from '@/utils/random';
import { moveToBackground, moveToForeground } from '../support/lifecycle';
import { createTouchscreen } from '../support/touchscreen';

/** Percentages. Back is rare, so that most events reach the screen under test. */
const EVENT_WEIGHTS = {
  tap: 58,
  doubleTap: 14,
  drag: 14,
  multiTouch: 7,
  background: 3,
  backgroundDuringDrag: 2,
  back: 1,
  doubleBack: 1,
};
const EVENT_TYPES = Object.entries(EVENT_WEIGHTS).flatMap(([type, weight]) =>
  Array(weight).fill(type),
);

export function isBackButton({ id }) {
  return /-(back|exit|close)$/.test(id);
}

/** Returns a function that sends one random event and appends its description to `eventLog`. */
export async function createEventSender(page, random, eventLog) {
  const { pressPointer, movePointer, releasePointer, cancelPointers, followPath } =
    await createTouchscreen(page);
  const { width, height } = page.viewportSize();

  const tapPoint = (point) => Promise.all([pressPointer(point), releasePointer()]);

  async function doubleTapPoint(point) {
    await tapPoint(point);
    await tapPoint(point);
  }

  const sendersByType = {
    tap: tapPoint,
    doubleTap: doubleTapPoint,
    back: tapPoint,
    doubleBack: doubleTapPoint,
    drag: (...points) => followPath(points),
    async multiTouch(first, second, third) {
      await pressPointer(first, 0);
      await pressPointer(second, 1);
      await movePointer(third, random(0, 1));
      const firstReleasedId = random(0, 1);
      await releasePointer(firstReleasedId);
      await releasePointer(1 - firstReleasedId);
    },
    async background() {
      await moveToBackground(page);
      await moveToForeground(page);
    },
    async backgroundDuringDrag(start, end) {
      await pressPointer(start);
      await movePointer(end);
      await moveToBackground(page);
      await cancelPointers();
      await moveToForeground(page);
    },
  };

  function pickPoint(targets) {
    return targets.length > 0 && random(0, 3) > 0
      ? pickElement(targets, random).point
      : [random(0, width - 1), random(0, height - 1)];
  }

  return async function sendRandomEvent({ screenId, targets }) {
    const type = pickElement(EVENT_TYPES, random);
    const otherTargets = targets.filter((target) => !isBackButton(target));
    const backButton = ['back', 'doubleBack'].includes(type) && targets.find(isBackButton);
    const points = backButton
      ? [backButton.point]
      : Array.from({ length: 3 }, () => pickPoint(otherTargets));
    eventLog.push(`${screenId}: ${type} ${points.map((point) => point.map(Math.round)).join(' ')}`);
    await sendersByType[type](...points);
  };
}
