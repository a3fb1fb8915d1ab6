import { PACK_CALENDAR } from '@/data/packCalendar';
import { describeFile } from '@/monthlyPacks/describeFile';
import { getManifestPath } from '@/monthlyPacks/manifest';
import type { PackManifest } from '@/types/monthlyPacks';
import { PACK_SOURCES } from './packSources';

/** The files to host for one month, by their path below the base URL; none for an unknown month. */
export function buildPackFiles(monthId: string): Map<string, string> {
  const source = PACK_SOURCES[monthId];
  if (!source) return new Map();
  const theme = source.theme ?? PACK_CALENDAR[monthId]?.theme;
  if (!theme)
    throw new Error(`monthId ${monthId} is not in PACK_CALENDAR, so its source needs a theme`);

  const texts = new Map<string, string>();
  const files = source.createPages().map((page, index) => {
    // Each month has its own mazes, counts and pairs.
    const seed = Number(monthId.replace('-', '')) * 100 + index;
    const text = JSON.stringify('seed' in page ? { ...page, seed } : page);
    const description = describeFile(text);
    // A corrected page gets a new name, so no cache serves the old one with the new manifest.
    const name = `page-${index + 1}-${description.sha256.slice(0, 8)}.json`;
    texts.set(`${monthId}/${name}`, text);
    return { name, ...description };
  });
  const manifest: PackManifest = {
    formatVersion: 1,
    id: monthId,
    theme,
    releaseDate: `${monthId}-01`,
    files,
  };
  return texts.set(getManifestPath(monthId), JSON.stringify(manifest));
}

const builtPacks: Record<string, Map<string, string>> = {};

export function readPackFile(path: string): string | null {
  const [monthId = ''] = path.split('/');
  return (builtPacks[monthId] ??= buildPackFiles(monthId)).get(path) ?? null;
}
