export interface PackManifest {
  formatVersion: 1;
  /** `YYYY-MM` */
  id: string;
  theme: string;
  /** `YYYY-MM-DD`, a local date. */
  releaseDate: string;
  /** One page definition each, in page order. */
  files: { name: string; byteCount: number; sha256: string }[];
}

/** Not yet validated: `parsePack` checks `fileTexts` against `manifest.files`. */
export interface PackDownload {
  manifest: PackManifest;
  fileTexts: string[];
}

/** Both methods reject when the host cannot be reached, and with `CorruptPackError` on a bad reply. */
export interface PackStore {
  /** Resolves to `null` if no pack is published for `monthId`. */
  getManifest(monthId: string): Promise<PackManifest | null>;
  /** `onProgress` receives fractions from 0 to 1. */
  download(monthId: string, onProgress?: (fraction: number) => void): Promise<PackDownload>;
}

export interface MonthlyPack extends Pick<PackManifest, 'id' | 'theme' | 'releaseDate'> {
  /** Relative to the host's base URL. */
  manifestUrl: string;
  downloaded: boolean;
}
