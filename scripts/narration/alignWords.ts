import { getElement } from '@/utils/array';
import { getBlockLevels, type Signal } from './signal';

const BLOCK_MS = 10;
/** A block is silent below this fraction of the loudest block's level, which allows for room noise. */
const SILENCE_RATIO = 0.06;
/** A shorter silence is the closure of a stop consonant. */
const MIN_PAUSE_MS = 120;
/** A longer pause is no more likely to be punctuation than one of this duration. */
const MAX_PAUSE_REWARD_MS = 350;
const VOWEL_WEIGHT = 1.2;
const PHRASE_END_WEIGHT = 1;
const PHRASE_END_PATTERN = /[,.!?]”?$/;

interface Pause {
  /** The speech before the pause, without earlier pauses. */
  speechMs: number;
  durationMs: number;
}

/** The leading silence and the inner pauses, and the duration of everything between them. */
function findPauses(signal: Signal) {
  const levels = getBlockLevels(signal, BLOCK_MS);
  const threshold = Math.max(...levels) * SILENCE_RATIO;
  const pauses: Pause[] = [];
  let speechMs = 0;
  let silenceMs = 0;
  for (const level of levels) {
    if (level <= threshold) {
      silenceMs += BLOCK_MS;
      continue;
    }
    if (speechMs === 0 || silenceMs >= MIN_PAUSE_MS)
      pauses.push({ speechMs, durationMs: silenceMs });
    else speechMs += silenceMs;
    speechMs += BLOCK_MS;
    silenceMs = 0;
  }
  return { pauses, totalSpeechMs: speechMs };
}

/** The relative duration of `word`. Indonesian spelling has about one letter per sound. */
function getWordWeight(word: string): number {
  const sounds = word.toLowerCase().match(/ng|ny|[a-z]/g) ?? [];
  const initialWeight = PHRASE_END_PATTERN.test(word) ? PHRASE_END_WEIGHT : 0;
  return sounds.reduce(
    (sum, sound) => sum + (/[aiueo]/.test(sound) ? VOWEL_WEIGHT : 1),
    initialWeight,
  );
}

/** The start of a word: where word lengths predict it, and where it is. */
interface Anchor {
  expectedMs: number;
  speechMs: number;
}

/**
 * Pairs the `expectedTimes` of punctuation marks with `pauses`, in order; either may stay unpaired.
 * The best pairing uses long pauses and leaves each phrase near its expected duration.
 */
function matchPauses(
  start: Anchor,
  end: Anchor,
  expectedTimes: number[],
  pauses: Pause[],
): { anchors: Anchor[]; cost: number } {
  const getPhraseCost = ({ expectedMs, speechMs }: Anchor) =>
    (speechMs - start.speechMs - (expectedMs - start.expectedMs)) ** 2 /
    (expectedMs - start.expectedMs);
  const [expectedMs, ...laterTimes] = expectedTimes;
  if (expectedMs === undefined) return { anchors: [start, end], cost: getPhraseCost(end) };

  let bestMatch = matchPauses(start, end, laterTimes, pauses);
  for (const { speechMs, durationMs } of pauses) {
    if (speechMs <= start.speechMs) continue;
    const anchor = { expectedMs, speechMs };
    const laterMatch = matchPauses(anchor, end, laterTimes, pauses);
    const cost =
      getPhraseCost(anchor) - Math.min(durationMs, MAX_PAUSE_REWARD_MS) + laterMatch.cost;
    if (cost < bestMatch.cost) bestMatch = { anchors: [start, ...laterMatch.anchors], cost };
  }
  return bestMatch;
}

/**
 * The start of each word of `text` in `signal`, in milliseconds. It matches punctuation to pauses
 * and divides each phrase by word length, so it needs no model of the voice.
 */
export function alignWords(text: string, signal: Signal): number[] {
  const words = text.split(' ');
  const { pauses, totalSpeechMs } = findPauses(signal);
  const sumWeights = (wordCount: number) =>
    words.slice(0, wordCount).reduce((sum, word) => sum + getWordWeight(word), 0);
  const expectedTimes = words.map(
    (_, index) => (totalSpeechMs * sumWeights(index)) / sumWeights(words.length),
  );
  const { anchors } = matchPauses(
    { expectedMs: 0, speechMs: 0 },
    { expectedMs: totalSpeechMs, speechMs: totalSpeechMs },
    expectedTimes.filter((_, index) => PHRASE_END_PATTERN.test(words[index - 1] ?? '')),
    pauses,
  );

  return expectedTimes.map((expectedMs) => {
    const endIndex = anchors.findIndex((anchor) => anchor.expectedMs > expectedMs);
    const start = getElement(anchors, endIndex - 1);
    const end = getElement(anchors, endIndex);
    const fraction = (expectedMs - start.expectedMs) / (end.expectedMs - start.expectedMs);
    const speechMs = start.speechMs + fraction * (end.speechMs - start.speechMs);
    return pauses
      .filter((pause) => pause.speechMs <= speechMs)
      .reduce((sum, pause) => sum + pause.durationMs, speechMs);
  });
}
