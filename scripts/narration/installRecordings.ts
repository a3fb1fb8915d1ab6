import { mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { findDuplicates } from '@/utils/array';
import { formatClipPath, getClipPath, RECORDING_DIRECTORY } from './clipLibrary';
import { mapInParallel } from './command';
import { decodeAudioFile } from './ffmpeg';
import { writeMasteredClip } from './mastering';
import type { PronouncedClip } from './pronunciation';
import { getPeak } from './signal';

const AUDIO_EXTENSION_PATTERN = /(\.(wav|mp3|m4a|aac|flac|aiff?|ogg|opus))+$/i;
const SAMPLE_RATE = 22_050;
const MAX_SECONDS = 60;
/** -46 dBFS. */
const MIN_PEAK = 0.005;

type ImportStatus =
  'installed' | 'ignored' | 'unknown' | 'duplicate' | 'unreadable' | 'silent' | 'tooLong';

function parseAudioKey(filePath: string): string {
  return path.basename(filePath).replace(AUDIO_EXTENSION_PATTERN, '').trim().toLowerCase();
}

/** Omits hidden files, such as the "._" companions in an archive made on macOS. */
async function listFiles(directory: string): Promise<string[]> {
  const stats = await stat(directory).catch(() => undefined);
  if (!stats?.isDirectory()) throw new Error(`${directory} is not a directory`);
  return (await readdir(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map(({ parentPath, name }) => path.relative(directory, path.join(parentPath, name)))
    .sort();
}

async function installRecording(
  clip: PronouncedClip,
  inputPath: string,
  rootDirectory: string,
): Promise<ImportStatus> {
  const signal = await decodeAudioFile(inputPath, SAMPLE_RATE, MAX_SECONDS + 1).catch(() => null);
  if (!signal) return 'unreadable';
  if (signal.samples.length > MAX_SECONDS * SAMPLE_RATE) return 'tooLong';
  if (getPeak(signal.samples) < MIN_PEAK) return 'silent';
  const outputPath = path.join(rootDirectory, formatClipPath(clip.audioKey, true));
  await writeMasteredClip(clip, signal, outputPath, { bitRate: '32k', hasNoiseFloor: true });
  return 'installed';
}

/** Installs each file named `<audioKey>.<extension>`. A rejected file replaces nothing. */
export async function installRecordings(
  clips: PronouncedClip[],
  inputDirectory: string,
  rootDirectory: string,
) {
  const filePaths = await listFiles(inputDirectory);
  const audioPaths = filePaths.filter((filePath) => AUDIO_EXTENSION_PATTERN.test(filePath));
  if (audioPaths.length === 0) throw new Error(`${inputDirectory} contains no audio file`);
  const duplicateKeys = new Set(findDuplicates(audioPaths.map(parseAudioKey)));
  const clipsByKey = new Map(clips.map((clip) => [clip.audioKey, clip]));
  await mkdir(path.join(rootDirectory, RECORDING_DIRECTORY), { recursive: true });

  async function importFile(filePath: string): Promise<ImportStatus> {
    if (!AUDIO_EXTENSION_PATTERN.test(filePath)) return 'ignored';
    const clip = clipsByKey.get(parseAudioKey(filePath));
    if (!clip) return 'unknown';
    if (duplicateKeys.has(clip.audioKey)) return 'duplicate';
    return installRecording(clip, path.join(inputDirectory, filePath), rootDirectory);
  }

  const results = await mapInParallel(filePaths, async (filePath) => ({
    filePath,
    status: await importFile(filePath),
  }));
  const missingKeys = [...clipsByKey.keys()]
    .filter((audioKey) => getClipPath(audioKey, rootDirectory) !== formatClipPath(audioKey, true))
    .sort();
  return { results, missingKeys };
}
