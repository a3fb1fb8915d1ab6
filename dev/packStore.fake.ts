import { createPackStore } from '@/monthlyPacks/createPackStore';
import { devSettings, isDeviceOffline } from './devSettings';

const FILE_DELAY_MS = 60;
const SLOW_FILE_DELAY_MS = 1500;
/** The file at which an interrupted or corrupt download fails. */
const FAILING_FILE_PREFIX = '/page-5-';

/** Serves the files of `npm run packs:build` from the bundle. */
export const fakePackStore = createPackStore(async (path) => {
  const { packOutcome } = devSettings.getState();
  await new Promise((resolve) =>
    setTimeout(resolve, packOutcome === 'slow' ? SLOW_FILE_DELAY_MS : FILE_DELAY_MS),
  );
  const outcome = path.includes(FAILING_FILE_PREFIX) ? packOutcome : 'ok';
  if (isDeviceOffline() || outcome === 'interrupted') throw new Error(`Cannot reach path ${path}`);

  const { readPackFile } = await import('./packs');
  const text = readPackFile(path);
  return outcome === 'corrupt' && text ? text.slice(0, text.length / 2) : text;
});
