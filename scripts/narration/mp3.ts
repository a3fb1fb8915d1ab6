import { MPEGDecoder } from 'mpg123-decoder';
import type { Signal } from './signal';

/** Decodes the first channel. Bytes that are not MP3 give no samples. */
export async function decodeMp3(bytes: Uint8Array): Promise<Signal> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(bytes);
  decoder.free();
  return { samples: channelData[0] ?? new Float32Array(), sampleRate };
}
