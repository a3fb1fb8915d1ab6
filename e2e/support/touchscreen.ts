/** Real touch input through the DevTools protocol. Unlike Playwright's, it can drag and multi-touch. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const pointsById = new Map();
  const dispatchTouch = (type, touchPoints = [...pointsById.values()]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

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
