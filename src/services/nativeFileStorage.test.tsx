import { File, Paths } from 'expo-file-system';
import { getRootDirectory, nativeFileStorage } from './nativeFileStorage';

const PATH = 'backups/progress.json';
const { readText, writeText, deleteFile } = nativeFileStorage;

/** Stops a write after move() has deleted its target, and before it has renamed its source. */
async function interruptMove(text) {
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (targetFile) => {
    targetFile.delete();
    throw new Error('interrupted');
  });
  await expect(writeText(PATH, text)).rejects.toThrow('interrupted');
}

async function interruptWrite(text) {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePrefix() {
    write.call(this, text.slice(0, 3));
    throw new Error('ENOSPC');
  });
  await expect(writeText(PATH, text)).rejects.toThrow('ENOSPC');
}

beforeEach(() => writeText(PATH, 'first'));

afterEach(() => {
  jest.restoreAllMocks();
  getRootDirectory().delete();
});

test('replaces and deletes a file, and treats a missing one as absent', async () => {
  await writeText(PATH, 'é');
  expect(await readText(PATH)).toBe('é');
  await deleteFile(PATH);
  await deleteFile(PATH);
  expect(await readText(PATH)).toBeNull();
});

test('files are in the directory that released versions use', async () => {
  expect(await new File(Paths.document, 'kunang/backups/progress.json').text()).toBe('first');
});

test('a partial write leaves the previous text', async () => {
  await interruptWrite('second');
  expect(await readText(PATH)).toBe('first');
});

test('an interrupted move leaves the new text, which survives a partial write', async () => {
  await interruptMove('second');
  expect(await readText(PATH)).toBe('second');
  await interruptWrite('third');
  expect(await readText(PATH)).toBe('second');
});

test('a file deleted after an interrupted move stays deleted', async () => {
  await interruptMove('second');
  await deleteFile(PATH);
  expect(await readText(PATH)).toBeNull();
});

test('an unreadable file is an error, not a missing file', async () => {
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('EIO'));
  await expect(readText(PATH)).rejects.toThrow('EIO');
});
