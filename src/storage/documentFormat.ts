import * as v from 'valibot';

export interface DocumentDefinition<Value> {
  /** Part of the storage key and the backup path, so it never changes. */
  name: string;
  schemaVersion: number;
  schema: v.GenericSchema<unknown, Value>;
  /** The value while nothing is stored. */
  initialValue: Value;
  /** Removes what must not reach file storage, which iOS copies to iCloud. */
  redactBackup?: (value: Value) => Value;
}

export type ParsedDocument<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' } | { status: 'corrupt'; text: string };

/** A later release wrote the document, so this release must neither use nor replace it. */
export class NewerSchemaError extends Error {}

const envelopeSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer()),
  data: v.optional(v.unknown()),
});

export function serializeDocument<Value>(
  { schemaVersion }: DocumentDefinition<Value>,
  data: Value,
): string {
  return JSON.stringify({ schemaVersion, data });
}

/** Throws `NewerSchemaError` if the stored `schemaVersion` exceeds that of `definition`. */
export function parseDocument<Value>(
  { name, schemaVersion, schema }: DocumentDefinition<Value>,
  text: string | null,
): ParsedDocument<Value> {
  if (text === null) return { status: 'missing' };
  const envelope = parseEnvelope(text);
  if (envelope && envelope.schemaVersion > schemaVersion) {
    throw new NewerSchemaError(
      `Document "${name}" has schemaVersion ${envelope.schemaVersion}; the maximum is ${schemaVersion}`,
    );
  }
  const result = v.safeParse(schema, envelope?.data);
  return result.success ? { status: 'valid', value: result.output } : { status: 'corrupt', text };
}

function parseEnvelope(text: string) {
  try {
    return v.parse(envelopeSchema, JSON.parse(text));
  } catch {
    return undefined;
  }
}
