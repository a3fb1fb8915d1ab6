import { GLOTTAL_STOP, isVowel, type Phrase, type Syllable } from './phonology';

const CONSONANT_PHONES: Record<string, string[]> = {
  c: ['t', 'S'],
  j: ['d', 'Z'],
  y: ['j'],
  ny: ['J'],
  ng: ['n'],
  sy: ['S'],
  kh: ['k'],
};

/** One phone of the Catalan voice, standing in for an Indonesian phoneme or a part of one. */
export interface Segment {
  phoneme: string;
  phone: string;
  /** Replaces the duration that the voice predicts. */
  seconds?: number;
  /** Replace the neighboring phones in this segment's label, to select an allophone. */
  leftContext?: string;
  rightContext?: string;
}

export interface SegmentedSyllable extends Syllable {
  segments: Segment[];
}

/** Catalan reduces unstressed vowels, so every full vowel uses the stressed model. */
export function getNucleusPhone({ phonemes }: Syllable): string {
  const vowel = phonemes.find(isVowel) ?? 'e';
  if (vowel === 'e') return 'ax';
  const phone = vowel === 'é' ? 'e' : vowel;
  const isOpenMid = /[eo]/.test(phone) && !isVowel(phonemes.at(-1));
  return `${isOpenMid ? phone.toUpperCase() : phone}1`;
}

function createSegments(syllable: Syllable, previous: Syllable | undefined, wordIndex: number) {
  const nucleus = getNucleusPhone(syllable);
  const glottalStop = { phoneme: GLOTTAL_STOP, phone: nucleus, seconds: 0.05 };
  return syllable.phonemes.flatMap((phoneme, index, phonemes): Segment[] => {
    const isWordInitial = index === 0 && !previous;
    const isCoda = index > 0 && index === phonemes.length - 1;
    if (isVowel(phoneme)) {
      const seconds = phonemes[index + 1] === GLOTTAL_STOP ? 0.13 : undefined;
      const vowel = { phoneme, phone: nucleus, seconds };
      const hasGlottalOnset = previous ? previous.phonemes.at(-1) === phoneme : wordIndex > 0;
      return index === 0 && hasGlottalOnset ? [glottalStop, vowel] : [vowel];
    }
    // The voice has neither /ʔ/ nor /h/. Both start as the vowel, and are silenced or devoiced.
    if (phoneme === GLOTTAL_STOP) return [{ ...glottalStop, seconds: 0.07 }];
    if (phoneme === 'h') return [{ phoneme, phone: nucleus, seconds: isCoda ? 0.08 : 0.095 }];
    if (phoneme === 'r') return [{ phoneme, phone: isCoda || isWordInitial ? 'rr' : 'r' }];
    // A velar right context selects the [ŋ] allophone of /n/.
    const rightContext = phoneme === 'ng' ? 'g' : undefined;
    // A nasal left context selects stops instead of the Catalan approximants [β ð ɣ].
    const needsNasalContext = /^[bdgj]$/.test(phoneme) && !(isWordInitial && wordIndex === 0);
    const nasal = phoneme === 'b' ? 'm' : 'n';
    return (CONSONANT_PHONES[phoneme] ?? [phoneme]).map((phone, phoneIndex) => ({
      phoneme,
      phone,
      rightContext,
      leftContext: needsNasalContext && phoneIndex === 0 ? nasal : undefined,
    }));
  });
}

export function segmentPhrase({ words, punctuation }: Phrase): Phrase<SegmentedSyllable> {
  return {
    punctuation,
    words: words.map((word, wordIndex) =>
      word.map((syllable, index) => ({
        ...syllable,
        segments: createSegments(syllable, word[index - 1], wordIndex),
      })),
    ),
  };
}
