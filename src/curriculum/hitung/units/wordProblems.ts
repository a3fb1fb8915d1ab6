import { composeFace, composeFigure } from '@/data/scenes/composeScene';
import { getWordPicture } from '../../common/cards';
import {
  createBasketOperationItem,
  createResultFields,
} from '../../common/math/builders/arithmetic';
import type { Parts } from '../../common/math/builders/bonds';
import { getCountable } from '../../common/math/builders/countables';
import { createCountPrompt } from '../../common/math/builders/counting';
import {
  createOwnerComparisonItem,
  createStoryItem,
  createStoryScene,
  createStorySentence,
  createStorySlides,
  type Story,
  type StoryCast,
} from '../../common/math/builders/stories';
import {
  createEquation,
  createOperationCard,
  type Operation,
  type Operator,
} from '../../common/math/equations';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const APPLE_STORY: Story = {
  background: 'kitchen',
  figures: [
    { character: 'sari', expression: 'happy' },
    { character: 'ibu', pose: 'give', expression: 'happy' },
  ],
  noun: 'apel',
  openings: ['Sari punya', 'Ibu memberinya'],
  question: 'Berapa apel Sari sekarang?',
};
const MARBLE_STORY: Story = {
  background: 'yard',
  figures: [
    { character: 'edo', expression: 'happy' },
    { character: 'budi', pose: 'give' },
  ],
  noun: 'kelereng',
  openings: ['Edo punya', 'Budi memberinya'],
  question: 'Berapa kelereng Edo sekarang?',
};
const DUCK_STORY: Story = {
  background: 'rice_field',
  figures: [
    { character: 'nenek', expression: 'happy' },
    { character: 'qila', pose: 'point' },
  ],
  noun: 'bebek',
  openings: ['Di kolam Nenek ada', 'Datang lagi'],
  question: 'Berapa bebek di kolam sekarang?',
};
const BALLOON_STORY: Story = {
  background: 'school_yard',
  figures: [
    { character: 'lina', pose: 'give' },
    { character: 'qila', expression: 'happy' },
  ],
  noun: 'balon',
  openings: ['Lina punya', 'Ia memberi Qila'],
  question: 'Berapa sisa balon Lina?',
};
const EGG_STORY: Story = {
  background: 'warung',
  figures: [{ character: 'penjual', pose: 'give', expression: 'happy' }, { character: 'ayah' }],
  noun: 'telur',
  openings: ['Di warung ada', 'Ayah membeli'],
  question: 'Berapa sisa telur di warung?',
};
const STRAWBERRY_STORY: Story = {
  background: 'garden',
  figures: [
    { character: 'budi', expression: 'happy' },
    { character: 'nenek', expression: 'happy' },
  ],
  noun: 'stroberi',
  openings: ['Budi punya', 'Ia memakan'],
  question: 'Berapa sisa stroberi Budi?',
};
const JOINING_STORIES = [APPLE_STORY, MARBLE_STORY, DUCK_STORY];
const LEAVING_STORIES = [BALLOON_STORY, EGG_STORY, STRAWBERRY_STORY];
const FRIEND_PAIRS: readonly StoryCast[] = [
  {
    background: 'garden',
    figures: [
      { character: 'sari', pose: 'wave' },
      { character: 'edo', expression: 'happy' },
    ],
    noun: 'jeruk',
    openings: ['Sari punya', 'Edo punya'],
  },
  {
    background: 'classroom',
    figures: [
      { character: 'lina', expression: 'happy' },
      { character: 'budi', pose: 'wave' },
    ],
    noun: 'donat',
    openings: ['Lina punya', 'Budi punya'],
  },
];

const ADDENDS: readonly Parts[] = [
  [3, 1],
  [3, 2],
  [4, 2],
  [4, 3],
  [5, 3],
  [5, 4],
];
const SUBTRACTION_TERMS: readonly Parts[] = [
  [4, 3],
  [5, 3],
  [5, 2],
  [6, 2],
  [8, 3],
  [7, 1],
];
const OWNED_COUNTS: readonly Parts[] = [
  [2, 4],
  [5, 3],
  [4, 5],
  [4, 3],
];

function mapStories<Result>(
  operators: readonly Operator[],
  createItem: (story: Story, operation: Operation) => Result,
): Result[] {
  return operators.flatMap((operator) => {
    const [stories, terms] =
      operator === '+' ? [JOINING_STORIES, ADDENDS] : [LEAVING_STORIES, SUBTRACTION_TERMS];
    return stories.flatMap((story) =>
      terms.map(([left, right]) => createItem(story, [left, operator, right])),
    );
  });
}

export const WORD_PROBLEMS: UnitDefinition = {
  slug: 'stories',
  titleId: 'Soal Cerita',
  tier: 'core',
  skillIds: ['word-problems'],
  thumbnail: createPicture('warung'),
  homeIdea:
    'Main warung-warungan dan ceritakan kejadiannya: “Ada enam pisang, dibeli dua. Berapa sisanya?” Biarkan anak memperagakannya, lalu membuat cerita untuk Anda.',
  activities: {
    'act-out': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('keranjang')),
      introduction: [
        createSlide(
          createStoryScene(APPLE_STORY),
          'Dengarkan ceritanya. Bendanya bertambah atau berkurang?',
        ),
      ],
      items: mapStories(['+', '−'], (story, operation) => ({
        ...createBasketOperationItem(operation, getCountable(story.noun)),
        topic: story.question,
        prompt: composeSpeech(
          createStorySentence(story, 0, operation[0]),
          createStorySentence(story, 1, operation[2]),
          story.question,
          'Pindahkan sesuai cerita.',
        ),
        stimulus: createStoryScene(story),
      })),
    }),
    join: (random) => ({
      type: 'choice',
      thumbnail: composeFigure({ character: 'sari', pose: 'give', holding: 'apel' }),
      items: mapStories(['+'], (story, operation) => createStoryItem(story, operation, random)),
    }),
    separate: (random) => ({
      type: 'choice',
      thumbnail: composeFigure({ character: 'lina', pose: 'hold', holding: 'prop_balloon' }),
      items: mapStories(['−'], (story, operation) => createStoryItem(story, operation, random)),
    }),
    combine: (random) => ({
      type: 'count',
      thumbnail: getWordPicture('jeruk'),
      items: FRIEND_PAIRS.flatMap((story) =>
        OWNED_COUNTS.map((counts) => {
          const operation: Operation = [counts[0], '+', counts[1]];
          const countable = getCountable(story.noun);
          const fields = createResultFields(operation, random);
          return {
            topic: fields.topic,
            slides: createStorySlides(story, operation),
            prompt: createCountPrompt(countable),
            explanation: fields.explanation,
            groups: counts.map((count) => ({ member: countable.member, count })),
            arrangement: 'rows',
            backgroundKey: countable.backgroundKey,
            question: { ...fields, prompt: composeSpeech('Ada berapa semuanya?') },
          };
        }),
      ),
    }),
    compare: () => ({
      type: 'choice',
      thumbnail: composeFace({ character: 'edo', expression: 'happy' }),
      items: FRIEND_PAIRS.flatMap((story, index) =>
        OWNED_COUNTS.flatMap(([first, second]) =>
          [true, false].map((isMaximum) =>
            createOwnerComparisonItem(story, [first + 3 * index, second + 3 * index], isMaximum),
          ),
        ),
      ),
    }),
    operation: (random) => ({
      type: 'choice',
      thumbnail: createEquation(['+', '−']),
      items: mapStories(['+', '−'], (story, operation) => {
        const [left, operator, right] = operation;
        return {
          ...createStoryItem(story, operation, random),
          prompt: composeSpeech(story.question, 'Pilih cara menghitungnya.'),
          speaksOptions: true,
          answer: createOperationCard(operation),
          distractors: [createOperationCard([left, operator === '+' ? '−' : '+', right])],
        };
      }),
    }),
  },
};
