import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '@/types/services';

/** Libraries also write to the document directory, so the app's files have their own. */
export function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'kunang');
}

function getFiles(path: string) {
  return {
    targetFile: new File(getRootDirectory(), path),
    temporaryFile: new File(getRootDirectory(), `${path}.tmp`),
  };
}

export const nativeFileStorage: FileStorage = {
  async readText(path) {
    const { targetFile, temporaryFile } = getFiles(path);
    // move() deletes its target before renaming, so a crash can leave only the temporary file.
    const file = [targetFile, temporaryFile].find((candidate) => candidate.exists);
    return file ? file.text() : null;
  },

  async writeText(path, text) {
    const { targetFile, temporaryFile } = getFiles(path);
    // The only copy must not be overwritten. move() changes its receiver's URI, hence the new File.
    if (!targetFile.exists && temporaryFile.exists) await new File(temporaryFile).move(targetFile);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    await temporaryFile.move(targetFile, { overwrite: true });
  },

  async deleteFile(path) {
    const { targetFile, temporaryFile } = getFiles(path);
    for (const file of [temporaryFile, targetFile]) if (file.exists) file.delete();
  },
};
