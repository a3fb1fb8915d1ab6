import { readFileSync } from 'node:fs';
import { decodeMp3 } from '../narration/mp3';
import { getPeak, getRms } from '../narration/signal';
import { renderScore } from './renderScore';
import { EFFECT_SCORES, MUSIC_SCORE } from './scores';

it.each(Object.entries(EFFECT_SCORES))('%s starts and ends without a click', (_effectId, score) => {
  const { samples } = renderScore(score);
  expect(getPeak(samples)).toBeCloseTo(score.peak);
  expect(samples[0]).toBeCloseTo(0, 3);
  expect(samples.at(-1)).toBeCloseTo(0, 3);
});

it('bundles a music loop of the exact length with a quiet loop point', async () => {
  const { samples, sampleRate } = await decodeMp3(readFileSync('assets/sounds/music.mp3'));
  expect(samples.length / sampleRate).toBeCloseTo(MUSIC_SCORE.durationSeconds, 3);
  for (const edge of [samples.subarray(0, 1000), samples.subarray(-1000)]) {
    expect(getPeak(edge)).toBeLessThan(getRms(samples) / 10);
  }
});
