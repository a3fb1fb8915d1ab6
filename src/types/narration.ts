export type ClipKind = 'letterSound' | 'letterName' | 'syllable' | 'number' | 'word' | 'line';

/** One bundled narrator clip. Its audio key is derived from `clipKind` and `text`. */
export interface Clip {
  clipKind: ClipKind;
  text: string;
}

/** Clips that play back to back. */
export type Utterance = readonly Clip[];

export type SoundEffectId = 'tap' | 'pop' | 'correct' | 'retry' | 'star' | 'fanfare';

/** The position in the current clip. For a missing clip, `durationMs` is its reading time. */
export type PositionListener = (positionMs: number, durationMs: number) => void;

export interface Narrator {
  /**
   * Cancels the current utterance and plays `utterance`. Always settles: `true` at its end, also
   * when a clip is missing or reports no finish event, and `false` when cancelled.
   */
  playUtterance(utterance: Utterance, onPosition?: PositionListener): Promise<boolean>;
  cancelUtterance(): void;
  playEffect(effectId: SoundEffectId): void;
}

export interface NarrationStatus {
  /** The text of the latest utterance. It outlasts the audio, and is empty after a cancellation. */
  caption: string;
  /** The device volume or the narrator volume is 0. */
  isMuted: boolean;
  /** A clip is missing or failed, and no later utterance has been audible. */
  isAudioMissing: boolean;
}
