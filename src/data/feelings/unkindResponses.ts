import type { ChildId } from '../scenes/cast';
import type { StoryPage, UnkindResponseId } from './types';

/** Distractors for a story's response. Each is an action of `actorId`, never a feeling. */
export function createUnkindResponses(
  actorId: ChildId,
  targetId: ChildId,
): Record<UnkindResponseId, StoryPage> {
  return {
    grab: {
      text: 'Merebut mainannya.',
      elements: [
        { character: targetId, pose: 'give', expression: 'crying', x: 24 },
        { character: actorId, pose: 'run', holding: 'boneka', facing: 'right', x: 70 },
      ],
    },
    ignore: {
      text: 'Pergi dan tidak peduli.',
      elements: [
        { character: targetId, pose: 'slump', x: 20 },
        { character: actorId, pose: 'walk', facing: 'right', x: 82 },
      ],
    },
    kick: {
      text: 'Menendang tempat sampah.',
      elements: [
        { character: actorId, pose: 'kick', expression: 'angry', x: 24 },
        { prop: 'prop_bin', x: 50, elevation: 5 },
        { character: targetId, pose: 'startled', x: 82 },
      ],
    },
    laugh: {
      text: 'Mengejek temannya.',
      elements: [
        { character: actorId, pose: 'point', expression: 'happy', x: 27 },
        { character: targetId, pose: 'cry', x: 73 },
      ],
    },
    push: {
      text: 'Mendorong temannya.',
      elements: [
        { character: actorId, pose: 'give', expression: 'angry', x: 24 },
        { character: targetId, pose: 'fall', facing: 'right', x: 68 },
      ],
    },
    shout: {
      text: 'Membentak temannya.',
      elements: [
        { character: actorId, pose: 'point', expression: 'angry', x: 27 },
        { character: targetId, pose: 'cower', x: 73 },
      ],
    },
  };
}
