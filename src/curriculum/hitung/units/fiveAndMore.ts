import { createLineClip } from '@/data/narration/clips';
import type { Utterance } from '@/types/narration';
import { buildMatch, MATCH_PROMPTS } from '../../common/matching';
import { createMissingPartItem } from '../../common/math/builders/bonds';
import { createFrameFillItem } from '../../common/math/builders/containers';
import {
  createFingers,
  createFrameNumber,
  createNumberOptions,
  createNumeralCard,
  createSilentCard,
} from '../../common/math/builders/numberCards';
import {
  buildPictureChoice,
  buildQuantityChoice,
  type Representation,
} from '../../common/math/builders/numerals';
import { createDomino, createFlash } from '../../common/math/dotPatterns';
import { createBondSpeech } from '../../common/math/numberBonds';
import { addCaption, BLUE_COUNTER, createNumeral } from '../../common/math/parts';
import { createTenFrame } from '../../common/math/tenFrames';
import { createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const VALUES = [6, 7, 8, 9, 10];

function createFiveSpeech(value: number): Utterance {
  return createBondSpeech(5, value - 5);
}

const FRAMES: Representation = {
  values: VALUES,
  optionRange: [5, 10],
  createVisual: createFrameNumber,
  createExplanation: createFiveSpeech,
};

export const FIVE_AND_MORE: UnitDefinition = {
  slug: 'five-and-more',
  titleId: 'Lima dan Berapa Lagi?',
  tier: 'core',
  skillIds: ['conceptual-subitizing'],
  thumbnail: createFingers(7),
  homeIdea:
    'Sebut bilangan dari enam sampai sepuluh. Anak langsung membuka kelima jari di satu tangan, lalu menambah jari dari tangan lain: “Lima dan dua, tujuh!”',
  activities: {
    build: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BLUE_COUNTER),
      introduction: [
        createSlide(createTenFrame(5), 'Baris yang penuh berisi lima.'),
        ...[6, 7, 8].map((value) =>
          createSlide(
            addCaption(createFrameNumber(value), createNumeral(value), 40),
            createFiveSpeech(value),
          ),
        ),
      ],
      items: VALUES.map((value) => createFrameFillItem(5, value, 10)),
    }),
    frames: (random) => buildQuantityChoice(FRAMES, random),
    fingers: (random) => ({
      type: 'choice',
      thumbnail: createFingers(8),
      items: VALUES.map((value) => ({
        ...createMissingPartItem([5, value - 5], random),
        stimulus: createFingers(value),
      })),
    }),
    match: (random) =>
      buildMatch(MATCH_PROMPTS.numeral, VALUES, random, (value) => ({
        left: createSilentCard(value, createDomino(5, value - 5)),
        right: createNumeralCard(value),
      })),
    'find-frame': (random) => buildPictureChoice(FRAMES, random),
    flash: (random) => ({
      type: 'choice',
      thumbnail: createPicture('math_curtain'),
      items: VALUES.map((value) => ({
        ...createFlash(createFrameNumber(value), createLineClip('Ada berapa titik?')),
        ...createNumberOptions(value, [5, 10], random),
        explanation: createFiveSpeech(value),
      })),
    }),
  },
};
