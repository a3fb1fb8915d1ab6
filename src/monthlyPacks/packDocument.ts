import * as v from 'valibot';
import type { DocumentDefinition } from '@/storage/documentFormat';

const recordsSchema = v.record(
  v.string(),
  v.object({ theme: v.string(), releaseDate: v.string(), downloaded: v.boolean() }),
);

/** The months whose manifests have been read, by month id. */
export type PackRecords = v.InferOutput<typeof recordsSchema>;

export const PACK_DOCUMENT: DocumentDefinition<PackRecords> = {
  name: 'packs',
  schemaVersion: 1,
  schema: recordsSchema,
  initialValue: {},
};

/** A pack is one file, so an interrupted write cannot leave part of it. */
export function getPackFilePath(monthId: string): string {
  return `packs/${monthId}.json`;
}
