import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The source paths in the bundle that `npm run build:native` exported for `platform`. */
export function readBundledSources(platform: string): string[] {
  const directory = `dist/native/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}
