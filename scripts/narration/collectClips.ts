import { readdirSync } from 'node:fs';
import path from 'node:path';
import { buildQuestions } from '@/books/bookUnits';
import { getAllActivities, getAllUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { getAudioKey, normalizeClip } from '@/data/narration/audioKey';
import { createLineClip } from '@/data/narration/clips';
import type { Clip } from '@/types/narration';
import { listNestedObjects } from '../listNestedObjects';
import { loadLexicon } from './lexicon';
import { pronounceClips, type PronouncedClip } from './pronunciation';

const LINES_DIRECTORY = path.join(__dirname, '../../src/data/narration/lines');

function isClip(value: object): value is Clip {
  return 'clipKind' in value && 'text' in value;
}

/** Every distinct clip nested in `root`, by audio key. */
export function findClips(root: object): Map<string, Clip> {
  const clipsByKey = new Map<string, Clip>();
  for (const value of listNestedObjects(root).filter(isClip)) {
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

export async function loadLineExports(): Promise<[name: string, value: unknown][]> {
  const fileNames = readdirSync(LINES_DIRECTORY).filter((name) => /(?<!\.test)\.ts$/.test(name));
  const modules: object[] = await Promise.all(
    fileNames.map((fileName) => import(`../../src/data/narration/lines/${fileName}`)),
  );
  return modules.flatMap((lineModule) => Object.entries(lineModule));
}

/** Every clip that the app can play. */
export async function collectClips(): Promise<PronouncedClip[]> {
  const lines = (await loadLineExports()).map(([, value]) =>
    typeof value === 'function' && value.length === 0 ? value() : value,
  );
  const titleClips = getAllUnits().map((unit) => createLineClip(unit.titleId));
  const clipsByKey = findClips([
    lines,
    getAllActivities(),
    getAllBooks().map(buildQuestions),
    titleClips,
  ]);
  return pronounceClips(clipsByKey, loadLexicon());
}
