import type { Cue, Grade } from '@/activities/activityDefinition';
import { getDefinition } from '@/activities/definitions';
import { PLAYER_LINES } from '@/data/narration/lines/player';
import type { ActivityType } from '@/types/activity';
import type { SoundEffectId, Utterance } from '@/types/narration';
import type { Round } from './createRounds';
import {
  getHintPolicy,
  getPromptCues,
  getRound,
  isAcceptingInput,
  isAnswerRevealed,
  type PlayerState,
  type Step,
} from './playerState';

const IDLE_TIMEOUT_MS = 8000;
export const HAND_GESTURE_MS = 1500;
const MAX_IDLE_PROMPTS = 2;
const MAX_EXAMPLE_STEPS = 6;
const MIN_SLIDE_MS = 2000;
/** Longer than a burst of taps, so that none of them answers the next item. */
const MIN_FEEDBACK_MS = 1200;

export type PlayerEvent =
  | { type: 'stepEnded'; step: Step; isTouching?: boolean }
  | { type: 'acted'; roundIndex: number; action: unknown }
  | { type: 'touched'; speech: Utterance }
  | { type: 'replayRequested' }
  | { type: 'skipRequested' };

const ROUND_START = {
  feedback: null,
  pendingGrade: null,
  errorCount: 0,
  stepCount: 0,
  idlePromptCount: 0,
  isIdlePromptPlaying: false,
  replayCount: 0,
};

export function createPlayerState(type: ActivityType, rounds: readonly Round[]): PlayerState {
  const score = { correctCount: 0, wrongCount: 0, confusions: [] };
  const position = { roundIndex: 0, slideIndex: 0, phase: 'slides', step: null } as const;
  return startSlide({ type, rounds, ...position, ...score, ...ROUND_START }, 0);
}

function startPrompt(state: PlayerState, cues: Cue[], effectId?: SoundEffectId): PlayerState {
  const step = { cues, effectId, minDurationMs: 0 };
  return { ...state, phase: 'prompt', step, isIdlePromptPlaying: false };
}

/** Starts the slide at `slideIndex`, or the prompt when none is left. */
function startSlide(state: PlayerState, slideIndex: number): PlayerState {
  const { slides, isExample } = getRound(state);
  const slide = slides[slideIndex];
  if (slide) {
    const step = { cues: [{ speech: slide.speech }], minDurationMs: MIN_SLIDE_MS };
    return { ...state, phase: 'slides', slideIndex, step };
  }
  const leadIn = isExample ? [{ speech: [PLAYER_LINES.watchExample] }] : [];
  return startPrompt(state, [...leadIn, ...getPromptCues(state)]);
}

function startNextRound(state: PlayerState): PlayerState {
  const roundIndex = state.roundIndex + 1;
  return roundIndex === state.rounds.length
    ? { ...state, phase: 'finished', step: null }
    : startSlide({ ...state, ...ROUND_START, roundIndex }, 0);
}

function awaitInput(state: PlayerState): PlayerState {
  const minDurationMs = getRound(state).isExample ? HAND_GESTURE_MS : IDLE_TIMEOUT_MS;
  const step = state.idlePromptCount < MAX_IDLE_PROMPTS ? { cues: [], minDurationMs } : null;
  return { ...state, phase: 'awaitingInput', step, isIdlePromptPlaying: false };
}

function repeatPrompt(state: PlayerState): PlayerState {
  return startPrompt({ ...state, replayCount: state.replayCount + 1 }, getPromptCues(state));
}

function startFeedback(state: PlayerState, grade: Grade): PlayerState {
  const { item, isExample, praise } = getRound(state);
  const explanation = grade.outcome === 'solved' ? (item.explanation ?? []) : [];
  const speech = [...grade.speech, ...explanation, isExample ? PLAYER_LINES.yourTurn : praise];
  return {
    ...state,
    phase: 'feedback',
    step: { cues: [{ speech }], effectId: 'correct', minDurationMs: MIN_FEEDBACK_MS },
    isIdlePromptPlaying: false,
    correctCount: state.correctCount + (isExample ? 0 : 1),
  };
}

function setRoundState(state: PlayerState, roundState: unknown): PlayerState {
  const rounds = state.rounds.map((round, index) =>
    index === state.roundIndex ? { ...round, state: roundState } : round,
  );
  return { ...state, rounds };
}

function applyError(previousState: PlayerState, grade: Grade): PlayerState {
  const { speech, confusion, isUnscored } = grade;
  const { errorCount, wrongCount, confusions } = previousState;
  const state = {
    ...previousState,
    errorCount: errorCount + 1,
    // The prompt repeats, so a briefly shown stimulus must show again.
    replayCount: previousState.replayCount + 1,
    wrongCount: wrongCount + (isUnscored ? 0 : 1),
    confusions: confusion ? [...confusions, confusion] : confusions,
  };
  const hint = isAnswerRevealed(state) ? getHintPolicy(state) : undefined;
  return startPrompt(
    hint?.revealAnswer ? setRoundState(state, hint.revealAnswer(grade.state)) : state,
    [{ speech: [...speech, hint?.helpLine ?? PLAYER_LINES.tryAgain] }, ...getPromptCues(state)],
    'retry',
  );
}

function applyAction(previousState: PlayerState, action: unknown): PlayerState {
  const round = getRound(previousState);
  const grade = getDefinition(previousState.type).gradeAction(round.item, round.state, action);
  // A child may join in with the example, but cannot get it wrong.
  if (!grade || (round.isExample && grade.outcome === 'wrong')) return previousState;
  return applyGrade(previousState, grade);
}

/** Starts the first of `grade.frames`, or applies the outcome when none is left. */
function applyGrade(previousState: PlayerState, grade: Grade): PlayerState {
  const [frame, ...frames] = grade.frames ?? [];
  if (frame) {
    const { speech, minDurationMs, effectId } = frame;
    return {
      ...setRoundState(previousState, frame.state),
      phase: 'frames',
      step: { cues: [{ speech }], minDurationMs, effectId },
      feedback: null,
      pendingGrade: { ...grade, frames },
      isIdlePromptPlaying: false,
    };
  }

  const round = getRound(previousState);
  const state = {
    ...setRoundState(previousState, grade.state),
    pendingGrade: null,
    feedback: { outcome: grade.outcome, targetId: grade.targetId },
  };
  if (grade.outcome === 'neutral') return startPrompt(state, [{ speech: grade.speech }], 'tap');
  if (grade.outcome === 'wrong') return applyError(state, grade);

  const advancedState = { ...state, errorCount: 0, stepCount: state.stepCount + 1 };
  const isExampleOver = round.isExample && advancedState.stepCount === MAX_EXAMPLE_STEPS;
  return grade.outcome === 'solved' || isExampleOver
    ? startFeedback(advancedState, grade)
    : startPrompt(advancedState, [{ speech: grade.speech }], 'pop');
}

function endStep(state: PlayerState, isTouching = false): PlayerState {
  const round = getRound(state);
  switch (state.phase) {
    case 'slides':
      return startSlide(state, state.slideIndex + 1);
    case 'prompt':
      return awaitInput(state);
    case 'awaitingInput':
      if (round.isExample) {
        return applyAction(state, getDefinition(state.type).getNextAction(round.item, round.state));
      }
      if (isTouching) return awaitInput(state);
      return {
        ...repeatPrompt(state),
        idlePromptCount: state.idlePromptCount + 1,
        isIdlePromptPlaying: true,
      };
    case 'frames':
      return state.pendingGrade ? applyGrade(state, state.pendingGrade) : state;
    case 'feedback':
    case 'finished':
      return startNextRound(state);
  }
}

export function reducePlayer(state: PlayerState, event: PlayerEvent): PlayerState {
  const round = getRound(state);
  switch (event.type) {
    case 'stepEnded':
      return event.step === state.step ? endStep(state, event.isTouching) : state;
    case 'acted':
      return isAcceptingInput(state) && event.roundIndex === state.roundIndex
        ? applyAction(state, event.action)
        : state;
    case 'touched': {
      if (!isAcceptingInput(state)) return state;
      const touchedState = { ...state, feedback: null };
      // Touching a silent card must not cut off the instruction.
      if (event.speech.length === 0 && state.phase === 'prompt') return touchedState;
      return startPrompt(touchedState, [{ speech: event.speech }], 'tap');
    }
    case 'replayRequested': {
      if (state.phase === 'slides') {
        return startSlide({ ...state, replayCount: state.replayCount + 1 }, state.slideIndex);
      }
      if (!isAcceptingInput(state)) return state;
      const storyLength = round.item.slides?.length;
      return storyLength
        ? startSlide(state, round.slides.length - storyLength)
        : repeatPrompt(state);
    }
    case 'skipRequested':
      if (state.phase === 'slides') return startSlide(state, state.slideIndex + 1);
      return round.isExample ? startNextRound(state) : state;
  }
}
