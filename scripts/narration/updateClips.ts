import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  CLIP_DIRECTORY,
  createManifestEntry,
  findOrphanPaths,
  formatIndex,
  formatManifest,
  INDEX_PATH,
  inspectClipFiles,
  MANIFEST_PATH,
  RECORDING_DIRECTORY,
} from './clipLibrary';
import { mapInParallel } from './command';
import { writeMasteredClip } from './mastering';
import type { PronouncedClip } from './pronunciation';
import { synthesizeClip } from './synthesis/synthesizeClip';

async function writeSyntheticClip(clip: PronouncedClip, filePath: string): Promise<void> {
  await writeMasteredClip(clip, await synthesizeClip(clip), filePath, { bitRate: '22k' });
}

/**
 * Synthesizes missing and stale clips, deletes synthetic orphans, and rewrites the manifest and
 * the index. It never changes a recording.
 */
export async function updateClips(
  clips: PronouncedClip[],
  rootDirectory: string,
  writeClip = writeSyntheticClip,
) {
  for (const directory of [CLIP_DIRECTORY, path.dirname(MANIFEST_PATH), path.dirname(INDEX_PATH)]) {
    await mkdir(path.join(rootDirectory, directory), { recursive: true });
  }
  const files = inspectClipFiles(clips, rootDirectory);
  const outdatedFiles = files.filter(({ entry }) => !entry);
  const errors: string[] = [];
  await mapInParallel(outdatedFiles, async (file) => {
    try {
      if (!file.isRecording) await writeClip(file.clip, path.join(rootDirectory, file.filePath));
      file.entry = await createManifestEntry(file, rootDirectory);
    } catch (error) {
      errors.push(`${file.clip.audioKey}: ${(error as Error).message}`);
    }
  });

  const orphanPaths = findOrphanPaths(files, rootDirectory);
  const isRecordingPath = (filePath: string) => filePath.startsWith(`${RECORDING_DIRECTORY}/`);
  const deletedPaths = orphanPaths.filter((filePath) => !isRecordingPath(filePath));
  for (const filePath of deletedPaths) await rm(path.join(rootDirectory, filePath));

  const entries = files.flatMap(({ entry }) => entry ?? []);
  await writeFile(path.join(rootDirectory, MANIFEST_PATH), formatManifest(entries));
  await writeFile(path.join(rootDirectory, INDEX_PATH), formatIndex(entries));
  if (errors.length > 0) throw new Error(`${errors.length} clips failed:\n${errors.join('\n')}`);
  return {
    synthesizedCount: outdatedFiles.filter(({ isRecording }) => !isRecording).length,
    deletedCount: deletedPaths.length,
    unusedRecordingPaths: orphanPaths.filter(isRecordingPath),
  };
}
