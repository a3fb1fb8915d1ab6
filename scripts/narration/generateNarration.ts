import { collectClips } from './collectClips';
import { printList, runCommand } from './command';
import { loadLexicon } from './lexicon';
import { pronounceClips } from './pronunciation';
import { updateClips } from './updateClips';

runCommand(async () => {
  const clips = pronounceClips(await collectClips(), loadLexicon());
  const { synthesizedCount, deletedCount, unusedRecordingPaths } = await updateClips(clips, '.');
  console.log(`${clips.length} clips: ${synthesizedCount} synthesized, ${deletedCount} deleted`);
  printList('Recordings that no clip uses; rename or delete them', unusedRecordingPaths);
});
