import type { SoundEffectId } from '@/types/narration';
import { createChannel } from './createChannel';

/** One player per effect, so that a tap never waits for a source to load. */
export function createEffectChannels() {
  const channels = {
    tap: createChannel(() => require('../../assets/sounds/tap.wav')),
    pop: createChannel(() => require('../../assets/sounds/pop.wav')),
    correct: createChannel(() => require('../../assets/sounds/correct.wav')),
    retry: createChannel(() => require('../../assets/sounds/retry.wav')),
    star: createChannel(() => require('../../assets/sounds/star.wav')),
    fanfare: createChannel(() => require('../../assets/sounds/fanfare.wav')),
  };
  let stopCount = 0;

  return {
    async playEffect(effectId: SoundEffectId, volume: number): Promise<void> {
      const initialStopCount = stopCount;
      const player = channels[effectId].getPlayer();
      player.volume = volume;
      // A finished player stays at its end. Without the zero tolerances, iOS may not move at all.
      await player.seekTo(0, 0, 0);
      if (stopCount === initialStopCount) player.play();
    },
    stop(): void {
      stopCount++;
      Object.values(channels).forEach((channel) => channel.stop());
    },
    release(): void {
      Object.values(channels).forEach((channel) => channel.release());
    },
  };
}
