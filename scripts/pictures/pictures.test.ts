import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { PICTURE_KEYS } from '@/data/pictureKeys.generated';
import appConfig from '../../app.json';
import { filterUsedKeys } from './filterUsedKeys';
import { loadSources } from './loadSources';
import { WORD_SOURCES } from './wordPictures';

test('the sources, the generated keys and the files list the same pictures', async () => {
  const sourceKeys = (await loadSources()).map(({ key }) => key).sort();

  expect(PICTURE_KEYS).toEqual(sourceKeys);
  expect(readdirSync('assets/pictures').sort()).toEqual(
    sourceKeys.map((key) => `${key}.webp`).sort(),
  );
});

describe('used pictures', () => {
  const usedKeys = filterUsedKeys(PICTURE_KEYS);

  test('the app bundles exactly these (npm run pictures:generate -- index)', () => {
    const moduleIndex = readFileSync('src/components/pictureModules.generated.ts', 'utf8');
    const moduleKeys = [...moduleIndex.matchAll(/^ +(\w+): .*assets\/pictures\/\1\.webp/gm)];
    expect(moduleKeys.map(([, key]) => key)).toEqual(usedKeys);
  });

  test('only a picture of the word list may be unused', () => {
    const allowedKeys = new Set([...usedKeys, ...WORD_SOURCES.map(({ key }) => key)]);
    expect(PICTURE_KEYS.filter((key) => !allowedKeys.has(key))).toEqual([]);
  });

  test('content, a string literal and a template prefix each count as a use', () => {
    const sourceCode =
      '<Picture pictureKey="ui_one" />; getPicture(`tile_${subjectId}`); // ui_two';
    expect(filterUsedKeys(['kucing', 'ui_one', 'ui_two', 'tile_one'], sourceCode)).toEqual([
      'kucing',
      'ui_one',
      'tile_one',
    ]);
  });
});

test('every picture key is a valid Android resource name', () => {
  expect(PICTURE_KEYS.filter((key) => !/^[a-z][a-z0-9_]*$/.test(key))).toEqual([]);
});

test('app.json names exactly the branding files, and the icon is opaque', async () => {
  const configuredNames = JSON.stringify(appConfig).match(/(?<=assets\/branding\/)[^"]+/g);
  expect(configuredNames.sort()).toEqual(readdirSync('assets/branding').sort());
  expect(await sharp(appConfig.expo.icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the fingertip of ui_hand is at 40% of its width and 4% of its height', async () => {
  const { data, info } = await sharp('assets/pictures/ui_hand.webp')
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const startIndex = data.findIndex((alpha) => alpha > 127);
  const runLength = data.subarray(startIndex).findIndex((alpha) => alpha <= 127);

  expect(((startIndex % info.width) + runLength / 2) / info.width).toBeCloseTo(0.4, 2);
  expect(Math.floor(startIndex / info.width) / info.height).toBeCloseTo(0.04, 2);
});
