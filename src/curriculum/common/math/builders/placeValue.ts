import type { ChoiceItem } from '@/types/items/choice';
import type { CountItem } from '@/types/items/count';
import type { QuantityDragItem } from '@/types/items/drag';
import type { Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import { createRange } from '@/utils/array';
import { createFrameNumber } from './numberCards';
import { createBondSpeech } from '../numberBonds';
import { addCaption, createNumeral } from '../parts';
import { BUNDLE, createStickGroups, createSticks, createStickSupplies, STICK } from '../sticks';
import { composeSpeech, createSlide } from '../../speech';
import { createComposition, createLayer } from '../../visuals';

/** Ten loose sticks slide together and become one bundle. */
export function createBundlingSlide(): Slide {
  const stickLayers = createRange(0, 9).map((index) => {
    const x = index * 15 + (index < 5 ? 1 : 9);
    const to = { offsetX: 72 - x, opacity: 0 };
    return createLayer(STICK, [x, 10, 15, 80], { delayMs: 2400, durationMs: 1200, to });
  });
  const bundleLayer = createLayer(BUNDLE, [59, 10, 42, 80], {
    delayMs: 3000,
    durationMs: 600,
    from: { opacity: 0 },
  });
  return createSlide(
    createComposition(160, 100, [...stickLayers, bundleLayer]),
    'Ada sepuluh batang lidi. Ayo kita ikat!',
    'Setiap ikat berisi sepuluh.',
  );
}

/** "Dua puluhan dan tiga satuan menjadi dua puluh tiga." */
export function createPlaceValueSpeech(value: number): Utterance {
  const ones = value % 10 === 0 ? [] : composeSpeech('dan', value % 10, 'satuan');
  return composeSpeech(Math.floor(value / 10), 'puluhan', ones, 'menjadi', value);
}

export function createPlaceValueSlide(value: number, maxValue: 50 | 100): Slide {
  return createSlide(
    addCaption(createSticks(value, maxValue), createNumeral(value), 36),
    createPlaceValueSpeech(value),
  );
}

export function createTeenSpeech(value: number): Utterance {
  return createBondSpeech(10, value - 10);
}

export function createTeenSlide(value: number): Slide {
  return createSlide(
    addCaption(createFrameNumber(value), createNumeral(value), 40),
    createTeenSpeech(value),
  );
}

export function createStickCountItem(
  value: number,
  question: ChoiceItem,
  explanation: Utterance,
): CountItem {
  return {
    prompt: composeSpeech('Ayo hitung lidi! Mulai dari yang diikat.'),
    explanation,
    groups: createStickGroups(value),
    arrangement: 'rows',
    objectAspectRatio: 0.5,
    backgroundKey: 'field_mat',
    question: { ...question, explanation },
  };
}

export function createStickBuildItem(
  value: number,
  bundleCount: number,
  explanation: Utterance,
): QuantityDragItem {
  return {
    variant: 'quantity',
    prompt: composeSpeech('Ambil', value, 'batang lidi'),
    explanation,
    stimulus: createNumeral(value),
    supplies: createStickSupplies(bundleCount),
    expectedTotal: value,
    backgroundKey: 'field_mat',
  };
}
