/** Pictures load lazily, so those outside the window or on a covered screen never complete. */
export async function waitForPictures(page) {
  // A list is busy until its deferred pictures have mounted. A busy stage only ignores input.
  await page.waitForFunction(
    () => !document.querySelector('[aria-busy="true"]:not([data-testid^="activity-"])'),
  );
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { width, top, bottom } = image.getBoundingClientRect();
      return image.complete || width === 0 || bottom <= 0 || top >= window.innerHeight;
    }),
  );
}
