import type { FileStorage } from '@/types/services';

export const FILE_KEY_PREFIX = 'file:';

/** expo-file-system has no browser implementation, so each file is a localStorage entry. */
export const browserFileStorage: FileStorage = {
  readText: async (path) => localStorage.getItem(FILE_KEY_PREFIX + path),
  writeText: async (path, text) => localStorage.setItem(FILE_KEY_PREFIX + path, text),
  deleteFile: async (path) => localStorage.removeItem(FILE_KEY_PREFIX + path),
};
