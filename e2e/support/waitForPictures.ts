/** Pictures load lazily, so those outside the window or on a covered screen never complete. */
export async function waitForPictures(page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { width, top, bottom } = image.getBoundingClientRect();
      return image.complete || width === 0 || bottom <= 0 || top >= window.innerHeight;
    }),
  );
}
