/** Chromium takes a drag that ends at speed for a fling, and then drops the next tap. */
const DRAG_END_DELAY_MS = 100;

/** Real touch input through the DevTools protocol. Unlike Playwright's, it can drag and multi-touch. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const pointsById = new Map();
  let minReleaseTime = 0;

  function dispatchTouch(type, touchPoints = [...pointsById.values()]) {
    const isEarlyRelease = type === 'touchEnd' && Date.now() < minReleaseTime;
    const timestamp = isEarlyRelease ? (Date.now() + DRAG_END_DELAY_MS) / 1000 : undefined;
    minReleaseTime = type === 'touchMove' ? Date.now() + 3 * DRAG_END_DELAY_MS : 0;
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  const touchscreen = {
    async pressPointer([x, y], id = 0) {
      pointsById.set(id, { id, x, y });
      await dispatchTouch('touchStart');
    },
    async movePointer([x, y], id = 0) {
      pointsById.set(id, { id, x, y });
      await dispatchTouch('touchMove');
    },
    async releasePointer(id = 0) {
      const point = pointsById.get(id);
      pointsById.delete(id);
      await dispatchTouch('touchEnd', pointsById.size > 0 ? [point] : []);
    },
    async cancelPointers() {
      pointsById.clear();
      await dispatchTouch('touchCancel');
    },
    async followPath([start, ...points]) {
      await touchscreen.pressPointer(start);
      for (const point of points) await touchscreen.movePointer(point);
      await touchscreen.releasePointer();
    },
  };
  return touchscreen;
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [Math.round(x + width / 2), Math.round(y + height / 2)];
}
