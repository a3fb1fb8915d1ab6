import { WORD_START_FRACTIONS } from '@/books/wordTimings.generated';
import { alignWords } from './alignWords';
import { measureWordTimings } from './wordTimings';

/** Alternates silence, with room noise, and sound. One sample is one millisecond. */
function createSignal(...durationsMs) {
  const samples = durationsMs.flatMap((durationMs, index) =>
    Array(durationMs).fill(index % 2 === 0 ? 0.01 : 0.5),
  );
  return { samples: Float32Array.from(samples), sampleRate: 1000 };
}

test('a sentence starts where its pause ends, however long the pause is', () => {
  expect(alignWords('Ada roti. Ada keju.', createSignal(40, 900, 2000, 700, 50))[2]).toBe(2940);
});

test('a comma without a pause leaves the pause to the sentence end', () => {
  const startTimes = alignWords('Ayo, coba lagi! Kamu bisa.', createSignal(0, 1200, 400, 900));
  expect(startTimes[2]).toBeLessThan(1200);
  expect(startTimes[3]).toBe(1600);
});

test('a pause without punctuation delays only the words after it', () => {
  const unpausedTimes = alignWords('Edo bawa kamera baru', createSignal(0, 1800));
  const pausedTimes = alignWords('Edo bawa kamera baru', createSignal(0, 700, 500, 1100));
  expect(pausedTimes.map((time, index) => Math.round(time - unpausedTimes[index]))).toEqual([
    0, 0, 500, 500,
  ]);
});

test('the generated word timings match the bundled clips', async () => {
  expect(WORD_START_FRACTIONS).toEqual(await measureWordTimings());
});
