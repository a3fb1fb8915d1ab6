import { getMedian } from '../../getMedian';
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE } from './htsEngine';

/** The pitch at the end of a question, relative to the clip's median. */
const FINAL_PITCH_RATIO = 1.35;

function findPeakIndex(samples: Float32Array, startIndex: number, endIndex: number): number {
  const window = samples.subarray(Math.round(startIndex), Math.round(endIndex));
  return Math.round(startIndex) + window.indexOf(Math.max(...window));
}

/**
 * Raises the pitch from `startIndex` until voicing or `endIndex` ends, by pitch-synchronous
 * overlap-add (TD-PSOLA), which keeps the duration and the formants.
 */
export function applyRisingPitch(
  samples: Float32Array,
  pitches: number[],
  startIndex: number,
  endIndex: number,
): Float32Array {
  const getPitch = (index: number) => pitches[Math.floor(index / FRAME_SAMPLE_COUNT)] ?? 0;
  let voicedIndex = startIndex;
  while (voicedIndex < endIndex && getPitch(voicedIndex) === 0) voicedIndex++;
  if (voicedIndex === endIndex) return samples;

  const marks: { index: number; period: number }[] = [];
  let index = findPeakIndex(
    samples,
    voicedIndex,
    voicedIndex + SAMPLE_RATE / getPitch(voicedIndex),
  );
  while (index < endIndex && getPitch(index) > 0) {
    const period = Math.round(SAMPLE_RATE / getPitch(index));
    marks.push({ index, period });
    index = findPeakIndex(samples, index + 0.92 * period, index + 1.08 * period);
  }
  const [firstMark, lastMark] = [marks[0], marks.at(-1)];
  if (!firstMark || !lastMark || firstMark === lastMark) return samples;

  const getWindow = (offset: number, period: number) =>
    Math.abs(offset) < period ? 0.5 + 0.5 * Math.cos((Math.PI * offset) / period) : 0;
  const output = samples.map((value, sampleIndex) => {
    if (sampleIndex >= firstMark.index && sampleIndex <= lastMark.index) return 0;
    const mark = sampleIndex < firstMark.index ? firstMark : lastMark;
    return value * (1 - getWindow(sampleIndex - mark.index, mark.period));
  });

  const finalPeriod = SAMPLE_RATE / (FINAL_PITCH_RATIO * getMedian(pitches.filter(Boolean)));
  for (let center = firstMark.index; center <= lastMark.index;) {
    const progress = (center - firstMark.index) / (lastMark.index - firstMark.index);
    const period = Math.round(firstMark.period * (finalPeriod / firstMark.period) ** progress);
    const source = marks.find((mark) => mark.index + mark.period / 2 >= center) ?? lastMark;
    for (let offset = -period; offset < period; offset++) {
      const grainValue = (samples[source.index + offset] ?? 0) * getWindow(offset, period);
      output[center + offset] = (output[center + offset] ?? 0) + grainValue;
    }
    center += period;
  }
  return output;
}
