/** Pictures load lazily, so those outside the window or on a covered screen never complete. */
export async function waitForPictures(page) {
  // A map row is busy until its deferred pictures have mounted.
  await page.waitForFunction(
    () => !document.querySelector('[data-testid="map-scroll"] [aria-busy="true"]'),
  );
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { width, top, bottom } = image.getBoundingClientRect();
      return image.complete || width === 0 || bottom <= 0 || top >= window.innerHeight;
    }),
  );
}
