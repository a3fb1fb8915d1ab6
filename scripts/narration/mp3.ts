import { MPEGDecoder } from 'mpg123-decoder';
import type { Signal } from './signal';

const MIN_AUDIBLE_PEAK = 0.03;
/** The first frames of a file's output overlap the end of the previous file. */
const OVERLAP_SAMPLE_COUNT = 1152;

/** Decodes the first channel. Bytes that are not MP3 give no samples. */
export async function decodeMp3(bytes: Uint8Array): Promise<Signal> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(bytes);
  decoder.free();
  return { samples: channelData[0] ?? new Float32Array(), sampleRate };
}

/** Decodes successive files as one stream, because creating a decoder costs more than a clip. */
export async function createSilenceDetector(): Promise<(bytes: Uint8Array) => boolean> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  return (bytes) => {
    const samples = decoder.decode(bytes).channelData[0]?.subarray(OVERLAP_SAMPLE_COUNT);
    return !samples?.some((value) => value > MIN_AUDIBLE_PEAK);
  };
}
