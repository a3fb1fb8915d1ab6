/**
 * expo-audio's web player discards the promise of `HTMLMediaElement.play()`, so every cancelled,
 * missing or autoplay-blocked clip would be an unhandled rejection. This handles that promise.
 */
export function installBrowserAudioHandling(): void {
  if (typeof HTMLAudioElement === 'undefined') return;
  const { play, pause } = HTMLMediaElement.prototype;
  const blockedLoops = new Set<HTMLAudioElement>();

  HTMLAudioElement.prototype.play = function playAudio() {
    return play.call(this).catch((error: DOMException) => {
      // AbortError is a cancellation, and NotSupportedError also arrives as an error event.
      if (error.name !== 'NotAllowedError') return;
      if (this.loop) blockedLoops.add(this);
      else this.dispatchEvent(new Event('error'));
    });
  };
  HTMLAudioElement.prototype.pause = function pauseAudio() {
    blockedLoops.delete(this);
    pause.call(this);
  };

  function resumeBlockedLoops(): void {
    const elements = [...blockedLoops];
    blockedLoops.clear();
    for (const element of elements) void element.play();
  }
  for (const eventName of ['pointerup', 'keydown']) {
    window.addEventListener(eventName, resumeBlockedLoops, { capture: true });
  }
}
