import type { PositionListener } from '@/types/narration';
import { CLIP_ROWS } from './clipIndex.generated';
import { createChannel } from './createChannel';

/** Allows for loading a clip on a slow phone. */
const FINISH_TIMEOUT_MARGIN_MS = 1500;
/** No clip is this short, so an earlier finish event belongs to the replaced source. */
const STALE_FINISH_WINDOW_MS = 40;

export type ClipOutcome = 'finished' | 'failed' | 'timedOut' | 'cancelled';

export function createVoiceChannel() {
  const channel = createChannel();
  const rowsByKey = new Map(CLIP_ROWS.map((row) => [row[0], row]));
  let volume = 1;
  let cancelClip: (() => void) | undefined;

  /** Always settles. Calls `onProgress` while the playback position advances. */
  function playClip(audioKey: string, onProgress: PositionListener): Promise<ClipOutcome> {
    cancelClip?.();
    const row = rowsByKey.get(audioKey);
    if (!row) return Promise.resolve('failed');
    const [, durationMs, loadSource] = row;

    return new Promise((resolve) => {
      let subscription: { remove(): void } | undefined;
      let canFinish = false;
      const timers = [
        setTimeout(() => (canFinish = true), STALE_FINISH_WINDOW_MS),
        setTimeout(() => settleClip('timedOut'), durationMs + FINISH_TIMEOUT_MARGIN_MS),
      ];

      function settleClip(outcome: ClipOutcome): void {
        cancelClip = undefined;
        timers.forEach((timer) => clearTimeout(timer));
        subscription?.remove();
        resolve(outcome);
        channel.stop();
      }

      cancelClip = () => settleClip('cancelled');
      try {
        const player = channel.getPlayer();
        subscription = player.addListener('playbackStatusUpdate', (status) => {
          if (status.error) settleClip('failed');
          else if (canFinish && status.didJustFinish) settleClip('finished');
          else if (status.playing && status.currentTime > 0)
            onProgress(status.currentTime * 1000, durationMs);
        });
        player.replace(loadSource());
        player.volume = volume;
        player.play();
      } catch {
        // For example, play() throws on iOS during a phone call.
        settleClip('failed');
      }
    });
  }

  return {
    playClip,
    stop: () => cancelClip?.(),
    setVolume(nextVolume: number): void {
      volume = nextVolume;
      if (cancelClip) channel.getPlayer().volume = volume;
    },
    release: channel.release,
  };
}
