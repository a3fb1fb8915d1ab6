import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const VOICE_PATH = '/usr/share/festival/voices/catalan/upc_ca_ona_hts/hts/upc_ca_ona.htsvoice';
export const SAMPLE_RATE = 16_000;
export const FRAME_SAMPLE_COUNT = 80;
/** Label times are in units of 100 ns. */
export const FRAME_TIME_UNITS = 50_000;

interface EngineOutput {
  samples: Float32Array;
  /** The duration of each label. */
  frameCounts: number[];
  /** The fundamental frequency of each frame in hertz, or 0 if it is unvoiced. */
  pitches: number[];
}

export async function runEngine(labelLines: string[], options: string[]): Promise<EngineOutput> {
  if (!existsSync(VOICE_PATH)) {
    throw new Error(`${VOICE_PATH} is missing; install htsengine and festvox-ca-ona-hts`);
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'kunang-hts-'));
  const readOutput = async (fileName: string) =>
    new Uint8Array(await readFile(path.join(directory, fileName))).buffer;
  try {
    await writeFile(path.join(directory, 'labels'), `${labelLines.join('\n')}\n`);
    const outputOptions = ['-od', 'durations', '-or', 'samples', '-of', 'pitches'];
    await promisify(execFile)(
      'hts_engine',
      ['-m', VOICE_PATH, '-g', '-9', ...options, ...outputOptions, 'labels'],
      { cwd: directory },
    );
    const durations = await readFile(path.join(directory, 'durations'), 'utf8');
    return {
      samples: Float32Array.from(new Int16Array(await readOutput('samples')), (x) => x / 32768),
      pitches: Array.from(new Float32Array(await readOutput('pitches')), Math.exp),
      frameCounts: Array.from(
        durations.matchAll(/^(\d+) (\d+)/gm),
        ([, start, end]) => (Number(end) - Number(start)) / FRAME_TIME_UNITS,
      ),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}
