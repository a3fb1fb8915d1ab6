import { getElement } from '@/utils/array';
import { getPeak, type Signal } from '../narration/signal';
import type { Instrument } from './instruments';

const SAMPLE_RATE = 24_000;
const MAX_NOTE_SECONDS = 7;
const FADE_OUT_FRACTION = 0.4;
const TONIC_HERTZ = 392;
/** The equal-tempered scale nearest to slendro. Effects share it, so they never clash. */
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];

export interface Note {
  instrument: Instrument;
  /** Scale steps from the tonic; 5 is one octave. */
  degree: number;
  startSeconds: number;
  gain: number;
}

export interface Score {
  notes: Note[];
  durationSeconds: number;
  peak: number;
  /** Wraps the decay of the last notes around to the start, instead of fading out. */
  isLoop?: boolean;
}

function getFrequency(degree: number): number {
  const octave = Math.floor(degree / PENTATONIC_SEMITONES.length);
  const semitones = getElement(PENTATONIC_SEMITONES, degree - octave * PENTATONIC_SEMITONES.length);
  return TONIC_HERTZ * 2 ** (octave + semitones / 12);
}

/** Evenly spaced notes; a `null` degree is a rest. */
export function createPhrase(
  instrument: Instrument,
  degrees: readonly (number | null)[],
  { intervalSeconds = 0, startSeconds = 0, gain = 1 } = {},
): Note[] {
  return degrees.flatMap((degree, index) =>
    degree === null
      ? []
      : [{ instrument, degree, gain, startSeconds: startSeconds + index * intervalSeconds }],
  );
}

export function renderScore({ notes, durationSeconds, peak, isLoop }: Score): Signal {
  const mix = new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
  for (const { instrument, degree, startSeconds, gain } of notes) {
    const frequency = getFrequency(degree);
    const startIndex = Math.round(startSeconds * SAMPLE_RATE);
    const sampleCount = isLoop ? MAX_NOTE_SECONDS * SAMPLE_RATE : mix.length - startIndex;
    for (let offset = 0; offset < sampleCount; offset++) {
      const index = (startIndex + offset) % mix.length;
      mix[index] = (mix[index] ?? 0) + gain * instrument(frequency, offset / SAMPLE_RATE);
    }
  }
  const scale = peak / getPeak(mix);
  const samples = mix.map((value, index) => {
    const fade = isLoop ? 1 : Math.min(1, (1 - index / mix.length) / FADE_OUT_FRACTION);
    return value * scale * fade ** 2;
  });
  return { samples, sampleRate: SAMPLE_RATE };
}
