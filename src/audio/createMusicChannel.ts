import { createChannel } from './createChannel';

const FADE_INTERVAL_MS = 50;
/** The music drops at once under the voice, and returns slowly enough to bridge a pause. */
const FADE_OUT_STEP = 0.12;
const FADE_IN_STEP = 0.012;

export function createMusicChannel() {
  const channel = createChannel(() => require('../../assets/sounds/music.mp3'));
  let currentVolume = 0;
  let fadeTimer: ReturnType<typeof setTimeout> | undefined;

  function advanceFade(targetVolume: number): void {
    currentVolume = Math.min(
      Math.max(targetVolume, currentVolume - FADE_OUT_STEP),
      currentVolume + FADE_IN_STEP,
    );
    channel.getPlayer().volume = currentVolume;
    if (currentVolume === targetVolume) return;
    fadeTimer = setTimeout(() => advanceFade(targetVolume), FADE_INTERVAL_MS);
  }

  function stop(): void {
    clearTimeout(fadeTimer);
    if (currentVolume > 0) channel.stop();
    currentVolume = 0;
  }

  return {
    /** Stops at 0. Any other `targetVolume` also restarts music that an interruption paused. */
    fadeVolume(targetVolume: number): void {
      if (targetVolume === 0) return stop();
      clearTimeout(fadeTimer);
      try {
        const player = channel.getPlayer();
        if (currentVolume === 0) player.loop = true;
        advanceFade(targetVolume);
        player.play();
      } catch {
        // Music is optional, and the next call tries again.
        stop();
      }
    },
    release(): void {
      stop();
      channel.release();
    },
  };
}
