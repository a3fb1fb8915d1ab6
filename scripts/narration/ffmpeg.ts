import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Signal } from './signal';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function getRawFormat(sampleRate: number): string[] {
  return ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1'];
}

async function runFfmpeg(ffmpegArguments: string[], input?: Float32Array): Promise<Buffer> {
  const execution = promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  // A broken pipe means that ffmpeg exited, which rejects `execution` with the cause.
  execution.child.stdin?.on('error', () => undefined);
  execution.child.stdin?.end(
    input && Buffer.from(input.buffer, input.byteOffset, input.byteLength),
  );
  return (await execution).stdout;
}

/** Writes `signal` in the format of `filePath`'s extension. Equal input gives equal bytes. */
export async function encodeAudioFile(
  { samples, sampleRate }: Signal,
  filePath: string,
  codecArguments: string[] = [],
): Promise<void> {
  const bitExactFlags = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];
  await runFfmpeg(
    [...getRawFormat(sampleRate), '-i', '-', ...codecArguments, ...bitExactFlags, filePath],
    samples,
  );
}

function parseRawSamples(bytes: Buffer): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export async function filterSignal(signal: Signal, filterGraph: string): Promise<Signal> {
  const rawFormat = getRawFormat(signal.sampleRate);
  const ffmpegArguments = [...rawFormat, '-i', '-', '-af', filterGraph, ...rawFormat, '-'];
  return { ...signal, samples: parseRawSamples(await runFfmpeg(ffmpegArguments, signal.samples)) };
}

/** Decodes at most `maxSeconds` of an audio file in any format, mixed down to mono. */
export async function decodeAudioFile(
  filePath: string,
  sampleRate: number,
  maxSeconds: number,
): Promise<Signal> {
  const inputArguments = ['-t', String(maxSeconds), '-i', `file:${filePath}`];
  const bytes = await runFfmpeg([...inputArguments, ...getRawFormat(sampleRate), '-']);
  return { samples: parseRawSamples(bytes), sampleRate };
}

export async function assertFfmpegInstalled(): Promise<void> {
  await runFfmpeg(['-version']).catch((error: Error) => {
    throw new Error(`Expected a working ffmpeg on PATH: ${error.message}`);
  });
}
