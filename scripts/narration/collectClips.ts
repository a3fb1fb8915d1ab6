import { readdirSync } from 'node:fs';
import path from 'node:path';
import { buildQuestions } from '@/books/bookUnits';
import { getAllActivities, getAllUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { getAudioKey, normalizeClip } from '@/data/narration/audioKey';
import { createLineClip } from '@/data/narration/clips';
import type { Clip } from '@/types/narration';
import { loadLexicon } from './lexicon';
import { pronounceClips, type PronouncedClip } from './pronunciation';

const LINES_DIRECTORY = path.join(__dirname, '../../src/data/narration/lines');

function isClip(value: object): value is Clip {
  return 'clipKind' in value && 'text' in value;
}

/** Every distinct clip nested in `root`, by audio key. */
export function findClips(root: unknown): Map<string, Clip> {
  const clipsByKey = new Map<string, Clip>();
  // A Set iterator also visits later additions, and each object only once.
  const values = new Set([root]);
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    if (!isClip(value)) {
      const isCollection = value instanceof Map || value instanceof Set;
      for (const child of isCollection ? value.values() : Object.values(value)) values.add(child);
      continue;
    }
    const clip = normalizeClip(value);
    const audioKey = getAudioKey(clip);
    const existingText = clipsByKey.get(audioKey)?.text ?? clip.text;
    if (existingText !== clip.text) {
      throw new Error(`"${existingText}" and "${clip.text}" have the same audioKey ${audioKey}`);
    }
    clipsByKey.set(audioKey, clip);
  }
  return clipsByKey;
}

async function loadLineExports(): Promise<unknown[]> {
  const fileNames = readdirSync(LINES_DIRECTORY).filter((name) => /(?<!\.test)\.ts$/.test(name));
  const modules: object[] = await Promise.all(
    fileNames.map((fileName) => import(`../../src/data/narration/lines/${fileName}`)),
  );
  return modules
    .flatMap((lineModule) => Object.values(lineModule))
    .map((value) => (typeof value === 'function' && value.length === 0 ? value() : value));
}

/** Every clip that the app can play. */
export async function collectClips(): Promise<PronouncedClip[]> {
  const titleClips = getAllUnits().map((unit) => createLineClip(unit.titleId));
  const clipsByKey = findClips([
    await loadLineExports(),
    getAllActivities(),
    getAllBooks().map(buildQuestions),
    titleClips,
  ]);
  return pronounceClips(clipsByKey, loadLexicon());
}
