import type { Clip } from '@/types/narration';
import { getMedian } from '../getMedian';
import { encodeAudioFile, filterSignal } from './ffmpeg';
import { getRms, type Signal } from './signal';

const SPEECH_LUFS = -16;
/** A hiss or a burst is harsh at the loudness of a vowel. */
const VOICELESS_SOUND_LUFS = -23;
const HIGH_PASS_FILTER = 'highpass=f=90,highpass=f=90';
const LIMITER_FILTER = 'alimiter=limit=0.8:level=false:latency=true';
const CUTOFF_RATIO = 0.45;
const BLOCK_SECONDS = 0.01;
/** A block is silent below this fraction of the loudest block's level: -40 dB. */
const SILENCE_RATIO = 0.01;
const MAX_NOISE_RATIO = 0.08;
const MIN_NOISE_BLOCK_COUNT = 40;
const LEADING_BLOCK_COUNT = 3;
const TRAILING_BLOCK_COUNT = 5;
const FADE_IN_SECONDS = 0.01;
const FADE_OUT_SECONDS = 0.03;

interface MasteringOptions {
  bitRate: string;
  /** Raises the silence threshold above the room noise of a recording. */
  hasNoiseFloor?: boolean;
}

function getSilenceThreshold(levels: number[], hasNoiseFloor: boolean): number {
  const maxLevel = Math.max(...levels);
  const maxThreshold = maxLevel * MAX_NOISE_RATIO;
  const quietLevels = levels.filter((level) => level < maxThreshold);
  const noiseLevel =
    hasNoiseFloor && quietLevels.length >= MIN_NOISE_BLOCK_COUNT ? getMedian(quietLevels) : 0;
  return Math.min(maxThreshold, Math.max(maxLevel * SILENCE_RATIO, 2 * noiseLevel));
}

function trimSilence({ samples, sampleRate }: Signal, hasNoiseFloor: boolean): Signal {
  const blockLength = Math.round(BLOCK_SECONDS * sampleRate);
  const levels = Array.from({ length: Math.ceil(samples.length / blockLength) }, (_, index) =>
    getRms(samples.subarray(index * blockLength, (index + 1) * blockLength)),
  );
  const threshold = getSilenceThreshold(levels, hasNoiseFloor);
  const startBlock = levels.findIndex((level) => level > threshold) - LEADING_BLOCK_COUNT;
  const endBlock = levels.findLastIndex((level) => level > threshold) + 1 + TRAILING_BLOCK_COUNT;
  const trimmedSamples = samples
    .subarray(Math.max(0, startBlock) * blockLength, endBlock * blockLength)
    .map((value, index, { length }) => {
      const fadeIn = index / (FADE_IN_SECONDS * sampleRate);
      return value * Math.min(1, fadeIn, (length - index) / (FADE_OUT_SECONDS * sampleRate));
    });
  return { samples: trimmedSamples, sampleRate };
}

/**
 * Ungated loudness in LUFS, with the K-weighting's 4 dB shelf approximated by a first-order filter.
 * ffmpeg's meter needs 400 ms blocks, which is longer than a syllable.
 */
function measureLoudness({ samples, sampleRate }: Signal): number {
  const coefficient = Math.tan((Math.PI * 1900) / sampleRate);
  let highBand = 0;
  const weightedSamples = samples.map((value, index) => {
    const difference = value - (samples[index - 1] ?? 0);
    highBand = (difference + (1 - coefficient) * highBand) / (1 + coefficient);
    return value + 0.585 * highBand;
  });
  return 20 * Math.log10(getRms(weightedSamples)) - 0.691;
}

/** Filters, trims and normalizes `signal`, and writes it as an MP3 file. */
export async function writeMasteredClip(
  { clipKind, text }: Clip,
  signal: Signal,
  filePath: string,
  { bitRate, hasNoiseFloor = false }: MasteringOptions,
): Promise<void> {
  const trimmedSignal = trimSilence(await filterSignal(signal, HIGH_PASS_FILTER), hasNoiseFloor);
  const isVoiceless = clipKind === 'letterSound' && /^([ptkqcsfvhx]|sy|kh)$/.test(text);
  const gain = (isVoiceless ? VOICELESS_SOUND_LUFS : SPEECH_LUFS) - measureLoudness(trimmedSignal);
  const filterGraph = `volume=${gain.toFixed(2)}dB,${LIMITER_FILTER}`;
  // The encoder's default cutoff at these bit rates removes most of /s/.
  const cutoff = String(CUTOFF_RATIO * signal.sampleRate);
  const codecArguments = ['-abr', '1', '-b:a', bitRate, '-cutoff', cutoff, '-id3v2_version', '0'];
  await encodeAudioFile(trimmedSignal, filePath, ['-af', filterGraph, ...codecArguments]);
}
