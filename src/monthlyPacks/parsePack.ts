import * as v from 'valibot';
import type { PackDownload } from '@/types/monthlyPacks';
import type { PageBody, Worksheet, WorksheetCategory } from '@/types/worksheets';
import { describeFile } from './describeFile';
import { CorruptPackError, createManifestSchema, parsePackJson } from './manifest';
import { createPageSchema } from './pageSchema';

const KIND_CATEGORIES: Record<PageBody['kind'], WorksheetCategory> = {
  lines: 'lines',
  letter: 'letters',
  digit: 'digits',
  name: 'name',
  words: 'picword',
  count: 'count',
  matchWords: 'match',
  matchShadows: 'match',
  matchLetters: 'match',
  matchCounts: 'match',
  maze: 'maze',
  dots: 'dots',
  colour: 'colour',
};

/** Throws `CorruptPackError` unless every file has its listed size and checksum and is a valid page. */
export function parsePack({ manifest, fileTexts }: PackDownload): Worksheet[] {
  const pageSchema = createPageSchema();
  return manifest.files.map(({ name, byteCount, sha256 }, index) => {
    const path = `${manifest.id}/${name}`;
    const text = fileTexts[index] ?? '';
    const actual = describeFile(text);
    if (actual.byteCount !== byteCount || actual.sha256 !== sha256) {
      throw new CorruptPackError(`${path} differs from its byteCount or sha256 in the manifest`);
    }
    const page = parsePackJson(pageSchema, text, path);
    return {
      id: `${manifest.id}-${index + 1}`,
      category: KIND_CATEGORIES[page.kind],
      pageCount: 1,
      tier: 'subscription',
      packId: manifest.id,
      letterIndex: null,
      title: page.title,
      createPage: () => page,
    };
  });
}

/** Parses a `PackDownload` that was stored as JSON. */
export function parseStoredPack(monthId: string, text: string): Worksheet[] {
  const schema = v.object({
    manifest: createManifestSchema(monthId),
    fileTexts: v.array(v.string()),
  });
  return parsePack(parsePackJson(schema, text, `stored pack ${monthId}`));
}
