/** Makes clips, slides and feedback end at once. The idle timeout keeps its length. */
export async function accelerateNarration(page) {
  await page.addInitScript(() => {
    const MAX_SHORTENED_DELAY_MS = 2000;
    // The narrator takes an earlier finish event for that of the previous clip.
    const CLIP_DURATION_MS = 6;
    const originalSetTimeout = window.setTimeout;
    const originalPlay = HTMLMediaElement.prototype.play;
    window.isNarrationAccelerated = true;
    window.setTimeout = (handler, delayMs = 0, ...handlerArguments) =>
      originalSetTimeout(
        handler,
        window.isNarrationAccelerated && delayMs <= MAX_SHORTENED_DELAY_MS ? delayMs / 25 : delayMs,
        ...handlerArguments,
      );

    HTMLMediaElement.prototype.play = async function () {
      if (!window.isNarrationAccelerated) return originalPlay.call(this);
      if (this.loop) return;
      originalSetTimeout(() => {
        Object.defineProperty(this, 'ended', { value: true, configurable: true });
        this.dispatchEvent(new Event('pause'));
        delete this.ended;
      }, CLIP_DURATION_MS);
    };
  });
}

/** Suspends or resumes `accelerateNarration` until the next page load. */
export function setNarrationAcceleration(page, isAccelerated) {
  return page.evaluate((value) => void (window.isNarrationAccelerated = value), isAccelerated);
}
