import { ADULT_POSES } from '@/data/scenes/adultPoses';
import {
  ADULT_EXPRESSIONS,
  ADULT_IDS,
  CHILD_EXPRESSIONS,
  CHILD_IDS,
  type CharacterId,
} from '@/data/scenes/cast';
import { BAREHEADED_POSE_IDS, CHILD_POSES } from '@/data/scenes/childPoses';
import {
  createSquare,
  getBodyFrame,
  HAND_FRAME_SIZE,
  HEAD_FRAME_SIZE,
  type Pose,
} from '@/data/scenes/rig';
import { createFramedSource, type PictureSource } from '../pictureSource';
import { CHARACTERS } from '../story/characters';
import { drawBody } from '../story/drawBody';
import { drawHead } from '../story/drawHead';
import { drawForearm } from '../story/drawLimbs';

/** Higher than the default, because a head is also shown alone as a close-up. */
const HEAD_PIXELS_PER_UNIT = 2.4;

function createCharacterSources(characterId: CharacterId, isAdult: boolean): PictureSource[] {
  const character = CHARACTERS[characterId];
  const headFrame = createSquare([0, 0], HEAD_FRAME_SIZE);
  const excludedPoseIds: readonly string[] = characterId === 'qila' ? BAREHEADED_POSE_IDS : [];
  const poseEntries = Object.entries<Pose>(isAdult ? ADULT_POSES : CHILD_POSES).filter(
    ([poseId]) => !excludedPoseIds.includes(poseId),
  );
  return [
    ...poseEntries.map(([poseId, pose]) =>
      createFramedSource(
        `cast_${characterId}_${poseId}`,
        getBodyFrame(pose),
        drawBody(character, pose, isAdult),
      ),
    ),
    ...(isAdult ? ADULT_EXPRESSIONS : CHILD_EXPRESSIONS).map((expression) =>
      createFramedSource(
        `cast_${characterId}_face_${expression}`,
        headFrame,
        drawHead(character, expression, !isAdult),
        HEAD_PIXELS_PER_UNIT,
      ),
    ),
    createFramedSource(
      `cast_${characterId}_hand`,
      createSquare([0, 0], HAND_FRAME_SIZE),
      drawForearm(character),
    ),
  ];
}

export default [
  ...CHILD_IDS.flatMap((childId) => createCharacterSources(childId, false)),
  ...ADULT_IDS.flatMap((adultId) => createCharacterSources(adultId, true)),
];
