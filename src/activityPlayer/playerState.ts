import type {
  Cue,
  Grade,
  HintedActivityDefinition,
  HintPolicy,
} from '@/activities/activityDefinition';
import { getDefinition } from '@/activities/definitions';
import { PLAYER_LINES } from '@/data/narration/lines/player';
import type { ActivityType } from '@/types/activity';
import type { Confusion } from '@/types/attempt';
import type { SoundEffectId } from '@/types/narration';
import { getElement } from '@/utils/array';
import type { Round } from './createRounds';

/** What to play next. It ends when both its cues and `minDurationMs` have. */
export interface Step {
  cues: readonly Cue[];
  minDurationMs: number;
  effectId?: SoundEffectId;
}

export interface PlayerState {
  type: ActivityType;
  rounds: readonly Round[];
  roundIndex: number;
  /** Answers are accepted during `prompt` and `awaitingInput`. */
  phase: 'slides' | 'prompt' | 'awaitingInput' | 'frames' | 'feedback' | 'finished';
  slideIndex: number;
  step: Step | null;
  feedback: Pick<Grade, 'outcome' | 'targetId'> | null;
  /** During `frames`: the grade to apply, with the frames that have not started. */
  pendingGrade: Grade | null;
  /** Errors since the last right step. */
  errorCount: number;
  /** Right steps in this round. */
  stepCount: number;
  idlePromptCount: number;
  isIdlePromptPlaying: boolean;
  /** Restarts the stimulus's transitions when it changes. */
  replayCount: number;
  correctCount: number;
  wrongCount: number;
  confusions: readonly Confusion[];
}

const DEFAULT_HINT_POLICY: HintPolicy = {
  errorsBeforeAnswer: 2,
  helpLine: PLAYER_LINES.followHand,
};

export function getRound(state: PlayerState): Round {
  return getElement(state.rounds, state.roundIndex);
}

export function getPromptCues(state: PlayerState): Cue[] {
  const round = getRound(state);
  const cues = getDefinition(state.type).getPromptCues?.(round.item, round.state);
  return cues ?? [{ speech: round.item.prompt }];
}

export function getHintPolicy(state: PlayerState): HintPolicy {
  const definition: HintedActivityDefinition = getDefinition(state.type);
  return { ...DEFAULT_HINT_POLICY, ...definition.getHintPolicy?.(getRound(state).item) };
}

export function getResultOverrides(state: PlayerState) {
  const round = getRound(state);
  return getDefinition(state.type).getResultOverrides?.(round.item, round.state);
}

export function getItemCount(state: PlayerState): number {
  return state.rounds.filter((round) => !round.isExample).length;
}

export function isCompleted(state: PlayerState): boolean {
  return state.correctCount === getItemCount(state);
}

export function isAcceptingInput({ phase }: PlayerState): boolean {
  return phase === 'prompt' || phase === 'awaitingInput';
}

export function isAnswerRevealed(state: PlayerState): boolean {
  return state.errorCount >= getHintPolicy(state).errorsBeforeAnswer;
}

export function isHandVisible(state: PlayerState): boolean {
  const { isExample, isHandGuided } = getRound(state);
  if (isExample) return state.phase === 'awaitingInput';
  const isHintShown = isAnswerRevealed(state) && !getHintPolicy(state).revealAnswer;
  return isAcceptingInput(state) && (isHandGuided || isHintShown);
}
