export const KEY_PREFIX = 'kunang.';

/** Quarantined text can contain a child's name, so it stays in key-value storage. */
export function getDocumentLocation(name: string) {
  return {
    key: KEY_PREFIX + name,
    quarantineKey: `${KEY_PREFIX}${name}.quarantine`,
    backupPath: `backups/${name}.json`,
  };
}
