import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

const PLAYER_OPTIONS = {
  updateInterval: 200,
  // Otherwise iOS deactivates the session 100 ms after a clip, which stops a loading successor.
  keepAudioSessionActive: true,
};

/** One native player that is created on first use and reused afterwards. */
export function createChannel(loadSource?: () => number) {
  let player: AudioPlayer | undefined;

  function stop(): void {
    if (!player) return;
    // expo-audio resumes an interrupted player by itself, even after pause().
    player.volume = 0;
    player.pause();
  }

  return {
    stop,
    getPlayer(): AudioPlayer {
      player ??= createAudioPlayer(loadSource?.() ?? null, PLAYER_OPTIONS);
      return player;
    },
    release(): void {
      stop();
      // On Android, remove() only unregisters the player and release() only frees it.
      player?.remove();
      player?.release();
      player = undefined;
    },
  };
}
