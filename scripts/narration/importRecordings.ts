import path from 'node:path';
import { collectClips } from './collectClips';
import { printList, runCommand } from './command';
import { assertFfmpegInstalled } from './ffmpeg';
import { installRecordings } from './installRecordings';
import { updateClips } from './updateClips';
import { updateWordTimings } from './wordTimings';

const REJECTION_HEADINGS = {
  unknown: 'Unknown: the file name is not an audio key',
  duplicate: 'Duplicate: keep one file for each audio key',
  unreadable: 'Unreadable',
  silent: 'Silent',
  tooLong: 'Too long for one clip',
};

runCommand(async () => {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) {
    throw new Error('Usage: npm run narration:import -- <directory>');
  }
  await assertFfmpegInstalled();
  const clips = await collectClips();
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const inputDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  const { results, missingKeys } = await installRecordings(clips, inputDirectory, '.');
  const getFilePaths = (status: string) =>
    results.filter((result) => result.status === status).map(({ filePath }) => filePath);

  printList('Missing: these clips stay synthetic', missingKeys);
  printList('Ignored: not an audio file', getFilePaths('ignored'));
  let rejectedCount = 0;
  for (const [status, heading] of Object.entries(REJECTION_HEADINGS)) {
    printList(heading, getFilePaths(status));
    rejectedCount += getFilePaths(status).length;
  }
  await updateClips(clips, '.');
  await updateWordTimings();
  const installedCount = getFilePaths('installed').length;
  console.log(
    `${installedCount} installed, ${rejectedCount} rejected, ${missingKeys.length} missing`,
  );
  if (rejectedCount > 0) process.exitCode = 1;
});
