import { setAudioModeAsync } from 'expo-audio';
import { createEffectChannels } from './createEffectChannels';
import { createMusicChannel } from './createMusicChannel';
import { createVoiceChannel } from './createVoiceChannel';

export type Mixer = Awaited<ReturnType<typeof createMixer>>;

/** Every native player of the app: one for the voice, one for the music and one per effect. */
export async function createMixer() {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'doNotMix',
  });
  return {
    voice: createVoiceChannel(),
    music: createMusicChannel(),
    effects: createEffectChannels(),
  };
}
