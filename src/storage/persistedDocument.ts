import type { Services } from '@/types/services';
import { parseDocument, serializeDocument, type DocumentDefinition } from './documentFormat';
import { getDocumentLocation } from './documentLocation';
import type { WriteQueue } from './writeQueue';

export type StorageServices = Pick<Services, 'keyValueStorage' | 'fileStorage'>;

export interface PersistedDocument<Value> {
  /** Whether the stored text was corrupt and no valid backup existed. */
  wasUnrecoverable: boolean;
  getValue(): Value;
  /** Replaces the value at once, and writes it and its backup in the background. */
  saveValue(value: Value): void;
  /** Restores the initial value and deletes every stored copy. Resolves to whether that succeeded. */
  deleteValue(): Promise<boolean>;
}

/**
 * Rejects if a read fails or finds a newer `schemaVersion`. The caller then has no document to
 * write to, so neither case can lead to an overwrite.
 */
export async function loadPersistedDocument<Value>(
  definition: DocumentDefinition<Value>,
  { keyValueStorage, fileStorage }: StorageServices,
  writeQueue: WriteQueue,
): Promise<PersistedDocument<Value>> {
  const { key, quarantineKey, backupPath } = getDocumentLocation(definition.name);
  const primaryCopy = parseDocument(definition, await keyValueStorage.getItem(key));
  const loadedCopy =
    primaryCopy.status === 'valid'
      ? primaryCopy
      : parseDocument(definition, await fileStorage.readText(backupPath));

  let currentValue = loadedCopy.status === 'valid' ? loadedCopy.value : definition.initialValue;
  let corruptText = [primaryCopy, loadedCopy].find((copy) => copy.status === 'corrupt')?.text;

  async function writePrimaryCopy(text: string) {
    if (corruptText !== undefined) await keyValueStorage.setItem(quarantineKey, corruptText);
    corruptText = undefined;
    await keyValueStorage.setItem(key, text);
  }

  async function writeCopies(value: Value) {
    const { redactBackup } = definition;
    const text = serializeDocument(definition, value);
    const backupText = redactBackup ? serializeDocument(definition, redactBackup(value)) : text;
    try {
      await writePrimaryCopy(text);
    } finally {
      // Android may delete a database that rejects writes, so the backup is written regardless.
      await fileStorage.writeText(backupPath, backupText);
    }
  }

  async function deleteCopies() {
    // A backup that outlived the primary copy would be restored at the next launch.
    await fileStorage.deleteFile(backupPath);
    await keyValueStorage.removeItem(quarantineKey);
    await keyValueStorage.removeItem(key);
  }

  function saveValue(value: Value) {
    currentValue = value;
    writeQueue.enqueueWrite(() => writeCopies(value));
  }

  const wasRestored = primaryCopy.status !== 'valid' && loadedCopy.status === 'valid';
  const wasUnrecoverable = corruptText !== undefined && !wasRestored;
  if (wasRestored || wasUnrecoverable) saveValue(currentValue);

  return {
    wasUnrecoverable,
    getValue: () => currentValue,
    saveValue,
    deleteValue() {
      currentValue = definition.initialValue;
      corruptText = undefined;
      writeQueue.enqueueWrite(deleteCopies);
      return writeQueue.flushWrites();
    },
  };
}
