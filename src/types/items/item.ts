import type { Clip, Utterance } from '../narration';
import type { Visual } from '../visual';

/** An option, tile or label. */
export interface Card {
  /** What the card stands for, such as `b`, `3` or `ayam`. Cards of equal value are interchangeable. */
  value: string;
  visual: Visual;
  speech: Utterance;
  /** The child must read or count this card, so it is spoken only after an answer. */
  isSilent?: boolean;
}

/** A narrated picture that needs no answer. */
export interface Slide {
  visual: Visual;
  speech: Utterance;
}

export interface Item {
  prompt: Utterance;
  /** Spoken once the item is solved. */
  explanation?: Utterance;
  /** Replaces the random praise, which may call an answer right. */
  praise?: Clip;
  /** Displayed beside the answers. */
  stimulus?: Visual;
  /** Replaces `stimulus` once the item is solved. */
  solvedStimulus?: Visual;
  /** A story that plays before the prompt, on every attempt. */
  slides?: readonly Slide[];
  /** An attempt draws from each topic of the pool before it repeats one. */
  topic?: string;
}
