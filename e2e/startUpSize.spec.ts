import { expect, test } from './support/fixtures';

/** Reanimated, Gesture Handler or the catalog on the start-up path would exceed it. */
const MAX_START_UP_BYTES = 1_700_000;

test('the scripts that precede the first screen are within their size budget', async ({
  request,
}) => {
  const html = await (await request.get('/')).text();
  const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  let byteCount = 0;
  for (const path of scriptPaths) byteCount += (await (await request.get(path)).body()).length;
  expect(scriptPaths).not.toHaveLength(0);
  expect(byteCount).toBeLessThan(MAX_START_UP_BYTES);
});
