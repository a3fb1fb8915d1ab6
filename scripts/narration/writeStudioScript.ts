import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { collectClips } from './collectClips';
import { runCommand } from './command';
import { formatStudioScript } from './studioScript';

const OUTPUT_PATH = 'dist/narration-script.csv';

runCommand(async () => {
  const clips = await collectClips();
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, formatStudioScript(clips));
  console.log(`Wrote ${clips.length} clips to ${OUTPUT_PATH}`);
});
