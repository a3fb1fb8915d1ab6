import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumValues } from '@/utils/array';

/** Where `npm run build:native` writes. */
const EXPORT_DIRECTORY = 'dist/native';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

interface FileMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function readFileMetadata(platform: Platform): FileMetadata {
  return readJson('metadata.json').fileMetadata[platform];
}

function getFileSize(filePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, filePath)).size;
}

export function readBundledSources(platform: Platform): string[] {
  return readJson(`${readFileMetadata(platform).bundle}.map`).sources;
}

/** `totalBytes` includes the assets and excludes the source map, which does not ship. */
export function measureExport(platform: Platform): { bytecodeBytes: number; totalBytes: number } {
  const { bundle, assets } = readFileMetadata(platform);
  const bytecodeBytes = getFileSize(bundle);
  const assetBytes = sumValues(assets.map((asset) => getFileSize(asset.path)));
  return { bytecodeBytes, totalBytes: bytecodeBytes + assetBytes };
}
