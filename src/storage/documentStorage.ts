import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentDefinition } from './documentFormat';
import {
  loadPersistedDocument,
  type PersistedDocument,
  type StorageServices,
} from './persistedDocument';
import { createWriteQueue, type WriteQueue } from './writeQueue';

export interface DocumentStorage {
  status: StoreApi<{ hasFailingWrite: boolean }>;
  /** Call it once per document: two instances would not serialize their writes. */
  openDocument<Value>(definition: DocumentDefinition<Value>): Promise<PersistedDocument<Value>>;
  /** Runs every pending write now. Resolves to whether nothing is left unsaved. */
  flushWrites(): Promise<boolean>;
  /** Ends all writing, so that no late retry overwrites what another instance has saved. */
  closeDocuments(): void;
}

export function createDocumentStorage(services: StorageServices): DocumentStorage {
  const status = createStore(() => ({ hasFailingWrite: false }));
  const writeQueues: WriteQueue[] = [];
  const failingNames = new Set<string>();
  let isClosed = false;

  return {
    status,
    openDocument(definition) {
      const writeQueue = createWriteQueue((isFailing) => {
        if (isFailing) failingNames.add(definition.name);
        else failingNames.delete(definition.name);
        status.setState({ hasFailingWrite: failingNames.size > 0 });
      });
      writeQueues.push(writeQueue);
      // A launch that has failed on one document may still be opening the others.
      if (isClosed) writeQueue.closeQueue();
      return loadPersistedDocument(definition, services, writeQueue);
    },
    async flushWrites() {
      const results = await Promise.all(writeQueues.map((queue) => queue.flushWrites()));
      return results.every(Boolean);
    },
    closeDocuments() {
      isClosed = true;
      for (const queue of writeQueues) queue.closeQueue();
    },
  };
}
