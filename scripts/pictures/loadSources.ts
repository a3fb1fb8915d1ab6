import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { PictureSource } from './pictureSource';

export async function loadSources(): Promise<(PictureSource & { moduleName: string })[]> {
  const fileNames = await readdir(path.join(__dirname, 'sources'));
  const modules = fileNames.map(async (fileName) => {
    const moduleName = path.parse(fileName).name;
    const sourceModule: { default: PictureSource[] } = await import(`./sources/${moduleName}.ts`);
    return sourceModule.default.map((source) => ({ ...source, moduleName }));
  });
  return (await Promise.all(modules)).flat();
}
