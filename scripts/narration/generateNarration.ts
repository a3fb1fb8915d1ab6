import { collectClips } from './collectClips';
import { printList, runCommand } from './command';
import { updateClips } from './updateClips';
import { updateWordTimings } from './wordTimings';

runCommand(async () => {
  const clips = await collectClips();
  const { synthesizedCount, deletedCount, unusedRecordingPaths } = await updateClips(clips, '.');
  await updateWordTimings();
  console.log(`${clips.length} clips: ${synthesizedCount} synthesized, ${deletedCount} deleted`);
  printList('Recordings that no clip uses; rename or delete them', unusedRecordingPaths);
});
