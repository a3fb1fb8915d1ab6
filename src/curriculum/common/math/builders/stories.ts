import { composeFace, composeScene } from '@/data/scenes/composeScene';
import type { FigureDefinition, SceneDefinition } from '@/data/scenes/types';
import type { ChoiceItem } from '@/types/items/choice';
import type { Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import type { Random } from '@/utils/random';
import { createChangePicture, createResultFields } from './arithmetic';
import type { Parts } from './bonds';
import { createComparisonSpeech, createExtremeOptions } from './comparisons';
import { createQuantitySpeech, getCountable } from './countables';
import { createSilentCard } from './numberCards';
import { createStillGroup } from '../changingGroups';
import type { Operation } from '../equations';
import { composeSpeech, createSlide } from '../../speech';
import { createComposition, createLayer } from '../../visuals';

export interface StoryCast {
  background: SceneDefinition['background'];
  figures: readonly [owner: FigureDefinition, other: FigureDefinition];
  noun: string;
  /** Each of the first two sentences ends in a quantity. */
  openings: readonly [string, string];
}

export interface Story extends StoryCast {
  question: string;
}

export function createStoryScene({ background, figures: [owner, other] }: StoryCast): Visual {
  return composeScene({
    background,
    elements: [
      { ...owner, x: 26 },
      { ...other, x: 74 },
    ],
  });
}

/** The scene above a close-up of its objects. */
function createStoryPage(scene: Visual, closeUp: Visual): Visual {
  return createComposition(480, 616, [
    createLayer(scene, [0, 0, 480, 360]),
    createLayer(closeUp, [0, 346, 480, 270]),
  ]);
}

/** The close-up between the two faces, which suits the low panel above the answers. */
function createStorySummary({ figures: [owner, other] }: StoryCast, closeUp: Visual): Visual {
  return createComposition(400, 222, [
    createLayer(closeUp, [40, 42, 320, 180]),
    createLayer(composeFace(owner), [-4, -4, 76, 76]),
    createLayer(composeFace({ ...other, facing: 'left' }), [328, -4, 76, 76]),
  ]);
}

export function createStorySentence(
  { noun, openings }: StoryCast,
  sentenceIndex: 0 | 1,
  count: number,
): Utterance {
  return composeSpeech(openings[sentenceIndex], createQuantitySpeech(getCountable(noun), count));
}

/** What there was, then what changed. */
export function createStorySlides(story: StoryCast, operation: Operation): Slide[] {
  const [left, operator, right] = operation;
  const setting = { ...getCountable(story.noun), capacity: Math.max(left, right, 4) };
  const scene = createStoryScene(story);
  const before = createChangePicture([left, operator, 0], setting);
  const after = createChangePicture(operation, { ...setting, delayMs: 500 });
  return [
    createSlide(createStoryPage(scene, before), createStorySentence(story, 0, left)),
    createSlide(createStoryPage(scene, after), createStorySentence(story, 1, right)),
  ];
}

export function createStoryItem(story: Story, operation: Operation, random: Random): ChoiceItem {
  return {
    ...createResultFields(operation, random),
    topic: story.question,
    slides: createStorySlides(story, operation),
    prompt: composeSpeech(story.question),
    stimulus: createStorySummary(story, createChangePicture(operation, getCountable(story.noun))),
  };
}

/** Who has more, or fewer? The options show each child with that child's objects. */
export function createOwnerComparisonItem(
  story: StoryCast,
  counts: Parts,
  isMaximum: boolean,
): ChoiceItem {
  const adjective = isMaximum ? 'banyak' : 'sedikit';
  const createTray = (count: number) =>
    createStillGroup(count, { ...getCountable(story.noun), capacity: 10 });
  const createOwnerCard = (count: number) => {
    const face = composeFace(story.figures[count === counts[0] ? 0 : 1]);
    return createSilentCard(
      count,
      createComposition(470, 180, [
        createLayer(face, [0, 15, 150, 150]),
        createLayer(createTray(count), [150, 0, 320, 180]),
      ]),
    );
  };
  return {
    ...createExtremeOptions(counts, isMaximum, createOwnerCard),
    slides: ([0, 1] as const).map((index) => {
      const figure = { ...story.figures[index], x: 50 };
      const scene = composeScene({ background: story.background, elements: [figure] });
      return createSlide(
        createStoryPage(scene, createTray(counts[index])),
        createStorySentence(story, index, counts[index]),
      );
    }),
    prompt: composeSpeech(`Siapa yang punya lebih ${adjective}?`),
    explanation: createComparisonSpeech(counts, adjective),
  };
}
