import * as v from 'valibot';
import type { PackManifest } from '@/types/monthlyPacks';

export const MAX_FILE_BYTES = 100_000;
const MAX_FILE_COUNT = 16;

export class CorruptPackError extends Error {}

export function getManifestPath(monthId: string): string {
  return `${monthId}/manifest.json`;
}

export function createManifestSchema(monthId: string): v.GenericSchema<unknown, PackManifest> {
  const fileSchema = v.object({
    // A name becomes part of a URL, so it cannot contain a path or a query.
    name: v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,60}\.json$/)),
    byteCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_FILE_BYTES)),
    sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  });
  return v.object({
    formatVersion: v.literal(1),
    id: v.literal(monthId),
    theme: v.pipe(v.string(), v.nonEmpty(), v.maxLength(60)),
    releaseDate: v.pipe(v.string(), v.isoDate()),
    files: v.pipe(v.array(fileSchema), v.nonEmpty(), v.maxLength(MAX_FILE_COUNT)),
  });
}

/** Throws `CorruptPackError` unless `text`, the content of `path`, is JSON that matches `schema`. */
export function parsePackJson<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string,
  path: string,
): Value {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (!result.success) throw new CorruptPackError(`Invalid ${path}: ${v.summarize(result.issues)}`);
  return result.output;
}
