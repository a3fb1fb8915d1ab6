import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The concatenated code of src/, without tests and generated files. */
export function readAppSource(): string {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test|\.generated)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join('src', filePath), 'utf8'))
    .join('\n');
}
