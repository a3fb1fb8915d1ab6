import { createStore, type StoreApi } from 'zustand/vanilla';
import { canAccessTier } from '@/entitlements/canAccessTier';
import { CorruptPackError } from '@/monthlyPacks/manifest';
import { getPackFilePath, PACK_DOCUMENT, type PackRecords } from '@/monthlyPacks/packDocument';
import { getPack, getUndiscoveredIds, listPacks } from '@/monthlyPacks/packList';
import { parsePack, parseStoredPack } from '@/monthlyPacks/parsePack';
import { NewerSchemaError } from '@/storage/documentFormat';
import type { PersistedDocument } from '@/storage/persistedDocument';
import type { MonthlyPack } from '@/types/monthlyPacks';
import type { Services } from '@/types/services';
import type { Worksheet } from '@/types/worksheets';
import type { PersistedStores } from './createPersistedStores';

export type PackFailure = 'network' | 'corrupt' | 'storage' | 'read' | 'newerSchema';

interface PackOperation {
  /** From 0 to 1 while a download runs. */
  progress?: number;
  failure?: PackFailure;
}

interface PackLibraryState {
  records: PackRecords;
  /** Months after the bundled calendar for which the host has no pack. */
  unpublishedIds: readonly string[];
  /** Whether the most recent refresh failed, with no download since. */
  isOffline: boolean;
  operations: Record<string, PackOperation>;
  /** The pages of the packs that have been opened since launch. */
  worksheets: Record<string, readonly Worksheet[]>;
  /** Reads the manifests of new months, and finds out whether the host can be reached. */
  refreshPacks(): Promise<void>;
  /** Does nothing without the subscription. A failure changes nothing that is stored. */
  downloadPack(monthId: string): Promise<void>;
  /** Loads a downloaded pack into `worksheets`. Resolves to whether that succeeded. */
  openPack(monthId: string): Promise<boolean>;
}

const packLibraries = new WeakMap<PersistedStores, StoreApi<PackLibraryState>>();

/** Returns the one pack library of `stores`. Opening it reads storage and makes no request. */
export function openPackLibrary(
  stores: PersistedStores,
  services: Services,
): StoreApi<PackLibraryState> {
  const library = packLibraries.get(stores) ?? createPackLibrary(stores, services);
  packLibraries.set(stores, library);
  return library;
}

function classifyFailure(error: unknown, defaultFailure: PackFailure): PackFailure {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return error instanceof CorruptPackError ? 'corrupt' : defaultFailure;
}

function createPackLibrary(
  { storage, entitlements }: PersistedStores,
  { packStore, fileStorage, clock }: Services,
) {
  return createStore<PackLibraryState>((set, get) => {
    let documentPromise: Promise<PersistedDocument<PackRecords>> | undefined;

    /** Rejects after a failed read or for a newer `schemaVersion`. The next call retries. */
    function loadDocument() {
      return (documentPromise ??= storage.openDocument(PACK_DOCUMENT).then(
        (packDocument) => {
          set({ records: packDocument.getValue() });
          return packDocument;
        },
        (error: unknown) => {
          documentPromise = undefined;
          throw error;
        },
      ));
    }

    /** `downloadPack` and `openPack` retry a failure and report it. */
    const preloadDocument = () => loadDocument().catch(() => undefined);
    void preloadDocument();

    async function saveRecord(
      { id, theme, releaseDate }: Pick<MonthlyPack, 'id' | 'theme' | 'releaseDate'>,
      downloaded?: boolean,
    ) {
      const packDocument = await loadDocument();
      const { records } = get();
      const record = {
        theme,
        releaseDate,
        downloaded: downloaded ?? getPack(records, id).downloaded,
      };
      packDocument.saveValue({ ...records, [id]: record });
      set({ records: packDocument.getValue() });
    }

    function setOperation(monthId: string, operation: PackOperation) {
      set({ operations: { ...get().operations, [monthId]: operation } });
    }

    return {
      records: {},
      unpublishedIds: [],
      isOffline: false,
      operations: {},
      worksheets: {},

      async refreshPacks() {
        await preloadDocument();
        const now = clock.getTime();
        const monthIds = new Set(getUndiscoveredIds(get().records, now));
        const newestPack = listPacks(get().records, [], now).find((pack) => !pack.downloaded);
        if (newestPack) monthIds.add(newestPack.id);
        const unpublishedIds: string[] = [];
        const results = await Promise.allSettled(
          [...monthIds].map(async (monthId) => {
            const manifest = await packStore.getManifest(monthId);
            // A storage fault does not mean offline. A download of the pack reports it.
            if (manifest) await saveRecord(manifest).catch(() => undefined);
            else unpublishedIds.push(monthId);
          }),
        );
        set({
          unpublishedIds,
          isOffline: monthIds.size > 0 && results.every(({ status }) => status === 'rejected'),
        });
      },

      async downloadPack(monthId) {
        const isSubscribed = canAccessTier(
          'subscription',
          entitlements.getState().entitlements,
          clock.getTime(),
        );
        if (!isSubscribed || get().operations[monthId]?.progress !== undefined) return;
        setOperation(monthId, { progress: 0 });
        let stageFailure: PackFailure = 'read';
        try {
          // Without the document, the download could replace a file of a newer release.
          await loadDocument();
          stageFailure = 'network';
          const download = await packStore.download(monthId, (progress) =>
            setOperation(monthId, { progress }),
          );
          const worksheets = parsePack(download);
          stageFailure = 'storage';
          await fileStorage.writeText(getPackFilePath(monthId), JSON.stringify(download));
          await saveRecord(download.manifest, true);
          set({ isOffline: false, worksheets: { ...get().worksheets, [monthId]: worksheets } });
          setOperation(monthId, {});
        } catch (error) {
          setOperation(monthId, { failure: classifyFailure(error, stageFailure) });
        }
      },

      async openPack(monthId) {
        if (get().worksheets[monthId]) return true;
        try {
          await loadDocument();
          const text = await fileStorage.readText(getPackFilePath(monthId));
          set({
            worksheets: { ...get().worksheets, [monthId]: parseStoredPack(monthId, text ?? '') },
          });
          return true;
        } catch (error) {
          // A missing or corrupt file needs a new download. A failed read may succeed next time.
          const failure = classifyFailure(error, 'read');
          if (failure === 'corrupt') await saveRecord(getPack(get().records, monthId), false);
          setOperation(monthId, { failure });
          return false;
        }
      },
    };
  });
}
