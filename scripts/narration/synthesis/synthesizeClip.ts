import { getElement } from '@/utils/array';
import type { PronouncedClip } from '../pronunciation';
import type { Signal } from '../signal';
import { SAMPLE_RATE } from './htsEngine';
import { labelSegments, type LabeledSegment } from './labels';
import { isVowel, parsePhrases } from './phonology';
import { renderSegments } from './renderSegments';
import { segmentPhrase } from './segments';

/** A higher pitch (semitones) and a wider pitch range. */
const EXCLAMATION_OPTIONS = ['-fm', '2', '-jf', '1.4'];
const SUSTAIN_SECONDS = 0.4;
const LONG_VOWEL_SECONDS = 0.25;
const GLIDE_SECONDS = 0.18;
const RELEASE_SECONDS = 0.06;

export function createSegments(pronunciation: string): LabeledSegment[] {
  const phrases = parsePhrases(pronunciation).map(segmentPhrase);
  // A monosyllable that ends a phrase is the letter or syllable being taught, so it is lengthened.
  for (const { words } of phrases) {
    const lastWord = words.at(-1);
    const lastSegment = lastWord?.length === 1 ? lastWord[0]?.segments.at(-1) : undefined;
    if (lastSegment && isVowel(lastSegment.phoneme)) lastSegment.seconds = LONG_VOWEL_SECONDS;
  }
  return labelSegments(phrases);
}

/**
 * Global variance forces a sentence's spectral variety on a single phone, which makes its timbre
 * jump. The voice disables it for labels that match "-h#+"; a postfilter sharpens the formants.
 */
function renderIsolatedSound(segments: LabeledSegment[]) {
  const steadySegments = segments.map((segment) => ({
    ...segment,
    label: `${segment.label}/K:-h#+`,
  }));
  return renderSegments(steadySegments, ['-b', '0.3']);
}

/**
 * The voice renders a consonant only before a vowel, so this appends a schwa. A continuant is cut
 * before it, a voiceless stop whispers it, and only a voiced stop or a glide keeps a short release.
 */
async function synthesizeConsonant(spelling: string): Promise<Float32Array> {
  const segments = createSegments(`${spelling === 'x' ? 'ks' : spelling}e`);
  const consonantIndex = segments.length - 3;
  const consonant = getElement(segments, consonantIndex);
  const schwa = getElement(segments, consonantIndex + 1);
  const isContinuant = /^([mnsfzlrh]|ng|ny|sy)$/.test(consonant.phoneme);
  if (isContinuant) consonant.seconds = SUSTAIN_SECONDS;
  else if (/^[wy]$/.test(consonant.phoneme)) consonant.seconds = GLIDE_SECONDS;
  schwa.seconds = RELEASE_SECONDS;
  if (/^([ptkc]|kh)$/.test(consonant.phoneme)) schwa.phoneme = 'h';

  const rendering = await renderIsolatedSound(segments);
  const lastIndex = isContinuant ? consonantIndex : consonantIndex + 1;
  return rendering.samples.subarray(
    getElement(rendering.segments, 1).start,
    getElement(rendering.segments, lastIndex).end,
  );
}

async function synthesizeSpeech(pronunciation: string): Promise<Float32Array> {
  const segments = createSegments(pronunciation);
  if (isVowel(pronunciation)) {
    getElement(segments, 1).seconds = SUSTAIN_SECONDS;
    return (await renderIsolatedSound(segments)).samples;
  }
  const engineOptions = pronunciation.includes('!') ? EXCLAMATION_OPTIONS : [];
  return (await renderSegments(segments, engineOptions)).samples;
}

export async function synthesizeClip({ clipKind, pronunciation }: PronouncedClip): Promise<Signal> {
  const isConsonant = clipKind === 'letterSound' && !isVowel(pronunciation[0]);
  const samples = await (isConsonant ? synthesizeConsonant : synthesizeSpeech)(pronunciation);
  return { samples, sampleRate: SAMPLE_RATE };
}
