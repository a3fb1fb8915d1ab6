import { GLOTTAL_STOP, type Phrase } from './phonology';
import { getNucleusPhone, type Segment, type SegmentedSyllable } from './segments';

const EDGE_PAUSE_SECONDS = 0.15;
const COMMA_PAUSE_SECONDS = 0.2;
const SENTENCE_PAUSE_SECONDS = 0.35;

export interface LabeledSegment extends Segment {
  /** An HTS full-context label in the HTS_TTS_ENG format. */
  label: string;
}

/** The positions of a syllable in its phrase, relative to the stressed syllables. */
function formatStressContext(syllables: SegmentedSyllable[], position: number): string {
  const stresses = syllables.map(({ isStressed }) => isStressed);
  const before = stresses.slice(0, position).reverse();
  const after = stresses.slice(position + 1);
  const counts = [before.slice(0, -1), after].map((side) => side.filter(Boolean).length + 1);
  const distances = [before, after].map((side) => side.indexOf(true) + 1);
  return `&${position + 1}-${after.length + 1}#${counts.join('-')}$1-1!${distances.join('-')};0-0`;
}

function formatQuinphone(segments: Segment[], index: number): string {
  const [secondLeft, left, current, right, secondRight] = [-2, -1, 0, 1, 2].map(
    (offset) => segments[index + offset],
  );
  const leftPhone = current?.leftContext ?? (left?.phoneme === GLOTTAL_STOP ? 'pau' : left?.phone);
  const rightPhone = current?.rightContext ?? right?.phone;
  const secondRightPhone = right?.rightContext ?? secondRight?.phone;
  return `${secondLeft?.phone ?? 'x'}^${leftPhone ?? 'x'}-${current?.phone}+${rightPhone ?? 'x'}=${secondRightPhone ?? 'x'}`;
}

/** Flattens `phrases` and adds pauses, whose `phoneme` is the preceding punctuation mark. */
export function labelSegments(phrases: Phrase<SegmentedSyllable>[]): LabeledSegment[] {
  const words = phrases.flatMap((phrase) => phrase.words);
  const syllables = words.flat();
  const segments: (Segment & { context: string })[] = [];
  let syllableIndex = 0;
  let wordIndex = 0;

  function formatSyllable(offset: number, separator: string): string {
    const syllable = syllables[syllableIndex + offset];
    return [syllable?.isStressed ? 1 : 0, 0, syllable?.segments.length ?? 0].join(separator);
  }

  function formatWord(offset: number, separator: string): string {
    const word = words[wordIndex + offset];
    return [word ? 'content' : 0, word?.length ?? 0].join(separator);
  }

  function formatPhrase(phraseIndex: number, separator: string): string {
    const phraseWords = phrases[phraseIndex]?.words ?? [];
    return [phraseWords.flat().length, phraseWords.length].join(separator);
  }

  function addPause(nextPhraseIndex: number): void {
    const phoneme = phrases[nextPhraseIndex - 1]?.punctuation ?? '';
    const innerSeconds = phoneme === ',' ? COMMA_PAUSE_SECONDS : SENTENCE_PAUSE_SECONDS;
    const isEdge = nextPhraseIndex === 0 || nextPhraseIndex === phrases.length;
    const context = [
      `@x_x/A:${formatSyllable(-1, '_')}/B:x-x-x@x-x&x-x#x-x$x-x!x-x;x-x|x`,
      `/C:${formatSyllable(0, '+')}/D:${formatWord(-1, '_')}/E:x+x@x+x&x+x#x+x`,
      `/F:${formatWord(0, '_')}/G:${formatPhrase(nextPhraseIndex - 1, '_')}`,
      `/H:x=x@1=${phrases.length}|0/I:${formatPhrase(nextPhraseIndex, '=')}`,
    ].join('');
    const seconds = isEdge ? EDGE_PAUSE_SECONDS : innerSeconds;
    segments.push({ phoneme, phone: 'pau', seconds, context });
  }

  addPause(0);
  for (const [phraseIndex, phrase] of phrases.entries()) {
    const phraseSyllables = phrase.words.flat();
    const phraseContext = [
      `/G:${formatPhrase(phraseIndex - 1, '_')}/H:${formatPhrase(phraseIndex, '=')}`,
      `@${phraseIndex + 1}=${phrases.length - phraseIndex}|NONE`,
      `/I:${formatPhrase(phraseIndex + 1, '=')}`,
    ].join('');
    for (const [wordsBefore, word] of phrase.words.entries()) {
      const wordsAfter = phrase.words.length - wordsBefore - 1;
      const wordContext = [
        `/D:${formatWord(-1, '_')}/E:${formatWord(0, '+')}@${wordsBefore + 1}+${wordsAfter + 1}`,
        `&${wordsBefore}+${wordsAfter}#${Math.min(wordsBefore, 1)}+${Math.min(wordsAfter, 1)}`,
        `/F:${formatWord(1, '_')}`,
      ].join('');
      for (const [position, syllable] of word.entries()) {
        const syllableContext = [
          `/A:${formatSyllable(-1, '_')}/B:${formatSyllable(0, '-')}`,
          `@${position + 1}-${word.length - position}`,
          formatStressContext(phraseSyllables, phraseSyllables.indexOf(syllable)),
          `|${getNucleusPhone(syllable)}/C:${formatSyllable(1, '+')}`,
        ].join('');
        for (const [index, segment] of syllable.segments.entries()) {
          const segmentContext = `@${index + 1}_${syllable.segments.length - index}`;
          const context = segmentContext + syllableContext + wordContext + phraseContext;
          segments.push({ ...segment, context });
        }
        syllableIndex++;
      }
      wordIndex++;
    }
    addPause(phraseIndex + 1);
  }

  const totals = `/J:${syllables.length}+${words.length}-${phrases.length}`;
  return segments.map(({ context, ...segment }, index) => ({
    ...segment,
    label: formatQuinphone(segments, index) + context + totals,
  }));
}
