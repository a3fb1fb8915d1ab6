import type { SoundEffectId } from '@/types/narration';
import { ANGKLUNG, BUBBLE, GAMBANG, GONG, SARON, WOODBLOCK } from './instruments';
import { createPhrase, type Score } from './renderScore';

export const EFFECT_SCORES: Record<SoundEffectId, Score> = {
  tap: { durationSeconds: 0.12, peak: 0.25, notes: createPhrase(WOODBLOCK, [5]) },
  pop: { durationSeconds: 0.18, peak: 0.3, notes: createPhrase(BUBBLE, [1]) },
  correct: {
    durationSeconds: 0.8,
    peak: 0.35,
    notes: [
      ...createPhrase(SARON, [5, 7, 8], { intervalSeconds: 0.08, gain: 0.6 }),
      ...createPhrase(GAMBANG, [0, 2, 3], { intervalSeconds: 0.08 }),
    ],
  },
  retry: {
    durationSeconds: 0.55,
    peak: 0.25,
    notes: createPhrase(GAMBANG, [2, 1], { intervalSeconds: 0.15 }),
  },
  star: {
    durationSeconds: 0.6,
    peak: 0.28,
    notes: createPhrase(SARON, [8, 10, 12], { intervalSeconds: 0.045 }),
  },
  fanfare: {
    durationSeconds: 2,
    peak: 0.4,
    notes: [
      ...createPhrase(GAMBANG, [0, 2, 3, 5, null, 3], { intervalSeconds: 0.1 }),
      ...createPhrase(ANGKLUNG, [2, 3, 5], { startSeconds: 0.6, gain: 0.35 }),
      ...createPhrase(SARON, [5, 7, 10], { startSeconds: 0.6, intervalSeconds: 0.05, gain: 0.35 }),
      ...createPhrase(GONG, [-5], { startSeconds: 0.6, gain: 0.35 }),
    ],
  },
};

const BEAT_SECONDS = 0.8;
const BAR_SECONDS = 4 * BEAT_SECONDS;

/** Three phrases of four bars. Each bar has a root degree and eight half-beats of melody. */
const MUSIC_BARS: [root: number, melody: (number | null)[]][] = [
  [0, [2, null, 3, null, 4, 3, 2, null]],
  [-1, [1, null, 2, null, 4, null, null, null]],
  [0, [3, null, 5, 4, 3, null, 2, null]],
  [-2, [1, null, null, 2, 3, null, null, null]],
  [-1, [4, null, 5, null, 7, 6, 5, null]],
  [0, [3, null, 4, null, 5, null, null, null]],
  [-1, [4, 5, 4, null, 2, null, 4, null]],
  [-2, [3, null, null, 2, 1, null, null, null]],
  [0, [2, null, 3, null, 5, 4, 3, null]],
  [-1, [4, null, 2, null, 0, null, null, null]],
  [-2, [1, null, 3, null, 2, null, 1, null]],
  [0, [0]],
];

export const MUSIC_SCORE: Score = {
  isLoop: true,
  durationSeconds: MUSIC_BARS.length * BAR_SECONDS,
  peak: 0.4,
  notes: MUSIC_BARS.flatMap(([root, melody], barIndex) => {
    // The loop point lies in a rest, where a player that is not gapless goes unnoticed.
    const startSeconds = barIndex * BAR_SECONDS + BEAT_SECONDS / 4;
    const isLastBar = barIndex === MUSIC_BARS.length - 1;
    const ostinato = [null, root - 2, root, root - 2, null, root - 2, root, root + 3];
    return [
      ...createPhrase(SARON, melody, { startSeconds, intervalSeconds: BEAT_SECONDS / 2 }),
      ...createPhrase(GAMBANG, isLastBar ? ostinato.slice(0, 3) : ostinato, {
        startSeconds,
        intervalSeconds: BEAT_SECONDS / 2,
        gain: 0.4,
      }),
      ...createPhrase(GONG, isLastBar ? [] : [root - 5], { startSeconds, gain: 0.45 }),
      ...createPhrase(ANGKLUNG, barIndex % 2 === 1 && !isLastBar ? [root + 3, root + 5] : [], {
        startSeconds: startSeconds + 3 * BEAT_SECONDS,
        gain: 0.14,
      }),
    ];
  }),
};
