import { mkdir } from 'node:fs/promises';
import { encodeAudioFile } from '../narration/ffmpeg';
import { renderScore } from './renderScore';
import { EFFECT_SCORES, MUSIC_SCORE } from './scores';

const OUTPUT_DIRECTORY = 'assets/sounds';

async function generateSounds(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // WAV has no encoder delay and needs no decoder instance on the phone.
  for (const [effectId, score] of Object.entries(EFFECT_SCORES)) {
    await encodeAudioFile(renderScore(score), `${OUTPUT_DIRECTORY}/${effectId}.wav`);
  }
  await encodeAudioFile(renderScore(MUSIC_SCORE), `${OUTPUT_DIRECTORY}/music.mp3`, ['-b:a', '48k']);
  console.log(`Wrote the effects and the music loop to ${OUTPUT_DIRECTORY}`);
}

void generateSounds();
