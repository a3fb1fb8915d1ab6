import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { composeScene } from '@/data/scenes/composeScene';
import { renderVisualSheet } from './renderVisualSheet';

let outputPath;

beforeAll(async () => {
  outputPath = path.join(await mkdtemp(path.join(os.tmpdir(), 'visual-sheet-')), 'sheet.png');
});

afterAll(() => rm(path.dirname(outputPath), { recursive: true }));

it('draws a prop over its background and accepts XML characters in a label', async () => {
  const visual = composeScene({ background: 'field', elements: [{ prop: 'prop_balloon', x: 50 }] });
  await renderVisualSheet([{ label: '<Sari & Budi>', visual }], outputPath, { columnCount: 1 });

  const balloonCenter = { left: 248, top: 212, width: 1, height: 1 };
  const [red, green] = await sharp(outputPath).extract(balloonCenter).raw().toBuffer();
  expect(red - green).toBeGreaterThan(120);
});

it('names an unsupported visual kind', async () => {
  const entries = [{ label: 'a', visual: { kind: 'text', text: 'a' } }];
  await expect(renderVisualSheet(entries, outputPath)).rejects.toThrow('visual.kind: text');
});
