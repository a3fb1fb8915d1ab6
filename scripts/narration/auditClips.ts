import path from 'node:path';
import {
  findOrphanPaths,
  formatIndex,
  INDEX_PATH,
  inspectClipFiles,
  readOptionalFile,
} from './clipLibrary';
import { createSilenceDetector } from './mp3';
import type { PronouncedClip } from './pronunciation';

const MAX_CLIP_COUNT = 2500;
const MAX_TOTAL_BYTES = 15_000_000;

function auditIndex(expectedIndex: string, rootDirectory: string): string[] {
  const expectedLines = new Set(expectedIndex.split('\n'));
  const lines = new Set(readOptionalFile(rootDirectory, INDEX_PATH)?.toString().split(/\r?\n/));
  const isCurrent =
    lines.size === expectedLines.size && [...lines].every((line) => expectedLines.has(line));
  return isCurrent ? [] : [`stale: ${INDEX_PATH}`];
}

/** Lists the faults of the bundled clips. Needs neither the synthesizer nor ffmpeg. */
export async function auditClips(
  clips: PronouncedClip[],
  rootDirectory: string,
): Promise<string[]> {
  const files = inspectClipFiles(clips, rootDirectory);
  const faults = findOrphanPaths(files, rootDirectory).map((filePath) => `orphaned: ${filePath}`);
  const isSilent = await createSilenceDetector();
  let totalBytes = 0;
  for (const { filePath, entry } of files) {
    const bytes = readOptionalFile(rootDirectory, filePath);
    totalBytes += bytes?.length ?? 0;
    if (!/^[a-z0-9_]+$/.test(path.parse(filePath).name)) faults.push(`invalid name: ${filePath}`);
    if (!bytes) faults.push(`missing: ${filePath}`);
    else if (!entry) faults.push(`stale: ${filePath}`);
    else if (isSilent(bytes)) faults.push(`silent: ${filePath}`);
  }
  const entries = files.flatMap(({ entry }) => entry ?? []);
  faults.push(...auditIndex(formatIndex(entries), rootDirectory));
  if (files.length > MAX_CLIP_COUNT) {
    faults.push(`over budget: ${files.length} clips exceed ${MAX_CLIP_COUNT}`);
  }
  if (totalBytes > MAX_TOTAL_BYTES) {
    faults.push(`over budget: ${totalBytes} bytes exceed ${MAX_TOTAL_BYTES}`);
  }
  return faults;
}
