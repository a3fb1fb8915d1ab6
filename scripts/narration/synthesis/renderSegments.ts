import { getElement } from '@/utils/array';
import { getMedian } from '../../getMedian';
import { getRms } from '../signal';
import { FRAME_SAMPLE_COUNT, FRAME_TIME_UNITS, runEngine, SAMPLE_RATE } from './htsEngine';
import type { LabeledSegment } from './labels';
import { GLOTTAL_STOP, isVowel } from './phonology';
import { applyRisingPitch } from './questionIntonation';

const SPEECH_RATE = 0.85;
/** One frame for each state of a phone model. */
const MIN_FRAME_COUNT = 5;
const CROSSFADE_SAMPLE_COUNT = 240;
/** The level of /h/ relative to the vowels. */
const ASPIRATION_GAIN = 0.3;
const PRE_EMPHASIS = 0.85;

interface TimedSegment extends LabeledSegment {
  /** Sample indexes. */
  start: number;
  end: number;
}

async function assignSegmentTimes(segments: LabeledSegment[]): Promise<TimedSegment[]> {
  const labels = segments.map(({ label }) => label);
  const { frameCounts } = await runEngine(labels, []);
  let end = 0;
  return segments.map((segment, index) => {
    const frameCount = segment.seconds
      ? (segment.seconds * SAMPLE_RATE) / FRAME_SAMPLE_COUNT
      : getElement(frameCounts, index) / SPEECH_RATE;
    const start = end;
    end += Math.max(MIN_FRAME_COUNT, Math.round(frameCount)) * FRAME_SAMPLE_COUNT;
    return { ...segment, start, end };
  });
}

/** Crossfades `samples` in place to `getReplacement` for the duration of the segment. */
function replaceSegment(
  samples: Float32Array,
  { start, end }: TimedSegment,
  getReplacement: (index: number) => number,
): void {
  const margin = CROSSFADE_SAMPLE_COUNT / 2;
  for (let index = start - margin; index < end + margin; index++) {
    const edgeDistance = Math.min(index - start, end - index, margin);
    const mix = 0.5 + 0.5 * Math.sin((Math.PI * edgeDistance) / CROSSFADE_SAMPLE_COUNT);
    samples[index] = (samples[index] ?? 0) * (1 - mix) + getReplacement(index) * mix;
  }
}

export async function renderSegments(labeledSegments: LabeledSegment[], engineOptions: string[]) {
  const segments = await assignSegmentTimes(labeledSegments);
  const convertToLabelTime = (sampleIndex: number) =>
    (sampleIndex / FRAME_SAMPLE_COUNT) * FRAME_TIME_UNITS;
  const labelLines = segments.map(
    ({ start, end, label }) => `${convertToLabelTime(start)} ${convertToLabelTime(end)} ${label}`,
  );
  const voiced = await runEngine(labelLines, ['-vp', ...engineOptions]);
  let { samples } = voiced;

  const vowels = segments.filter(({ phoneme }) => isVowel(phoneme));
  const findSegments = (phoneme: string) => segments.filter((other) => other.phoneme === phoneme);
  for (const pause of findSegments('?')) {
    const lastVowel = vowels.findLast(({ start }) => start < pause.start);
    if (lastVowel)
      samples = applyRisingPitch(samples, voiced.pitches, lastVowel.start, pause.start);
  }

  const aspirations = findSegments('h');
  if (aspirations.length > 0) {
    const referenceSegments = vowels.length > 0 ? vowels : aspirations;
    const vowelRms = getMedian(
      referenceSegments.map(({ start, end }) => getRms(samples.subarray(start, end))),
    );
    const unvoiced = await runEngine(labelLines, ['-vp', '-u', '1.0', ...engineOptions]);
    const noise = unvoiced.samples.map(
      (value, index, values) => value - PRE_EMPHASIS * (values[index - 1] ?? 0),
    );
    for (const segment of aspirations) {
      const gain =
        (ASPIRATION_GAIN * vowelRms) / getRms(noise.subarray(segment.start, segment.end));
      replaceSegment(samples, segment, (index) => (noise[index] ?? 0) * gain);
    }
  }

  for (const segment of findSegments(GLOTTAL_STOP)) {
    // The vowel decays into a following pause, so that is silenced too.
    const next = getElement(segments, segments.indexOf(segment) + 1);
    const end = next.phone === 'pau' ? next.end - CROSSFADE_SAMPLE_COUNT : segment.end;
    replaceSegment(samples, { ...segment, end }, () => 0);
  }
  return { samples, segments };
}
