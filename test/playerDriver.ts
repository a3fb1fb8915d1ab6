import { createRounds } from '@/activityPlayer/createRounds';
import { createPlayerState, reducePlayer } from '@/activityPlayer/playerReducer';
import { getActivity } from '@/curriculum/catalog';
import { createRandom } from '@/utils/random';

export function startPlayer(activityId, { seed = 1, hasDemonstration = false } = {}) {
  const activity = getActivity(activityId);
  const rounds = createRounds(activity, createRandom(seed), hasDemonstration);
  return createPlayerState(activity.type, rounds);
}

export const endStep = (state) => reducePlayer(state, { type: 'stepEnded', step: state.step });

export const submitAction = (state, action) =>
  reducePlayer(state, { type: 'acted', roundIndex: state.roundIndex, action });
