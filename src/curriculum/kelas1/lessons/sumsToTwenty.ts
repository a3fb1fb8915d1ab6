import type { ChoiceItem } from '@/types/items/choice';
import type { Visual } from '@/types/visual';
import type { Random } from '@/utils/random';
import { getWordPicture } from '../../common/cards';
import {
  buildFrogJumps,
  buildResultMatch,
  createChangePicture,
  createEquationDragItem,
  createEquationItem,
  createEquationStimuli,
  createResultFields,
  createSolvedEquation,
} from '../../common/math/builders/arithmetic';
import { createFrameFillItem } from '../../common/math/builders/containers';
import { getCountable } from '../../common/math/builders/countables';
import { createStoryItem, createStorySlides, type Story } from '../../common/math/builders/stories';
import { createCrossedOutGroup } from '../../common/math/changingGroups';
import {
  createEquation,
  createEquationSpeech,
  createOperationCard,
  type Operation,
} from '../../common/math/equations';
import { addCaption } from '../../common/math/parts';
import { createTenFrame } from '../../common/math/tenFrames';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import {
  ALL_STORIES,
  JOINING_STORIES,
  LEAVING_STORIES,
  MARBLE_STORY,
  type SumStory,
} from '../texts/sumStories';

/** The objects fill the panel, since up to twenty must be countable. `getFields` varies the question. */
function createStoryItems(
  stories: readonly SumStory[],
  random: Random,
  getFields: (
    operation: Operation,
    picture: Visual,
    story: Story,
  ) => Partial<ChoiceItem> = () => ({}),
): ChoiceItem[] {
  return stories.flatMap((story) =>
    story.operations.map((operation) => {
      const picture = createChangePicture(operation, getCountable(story.noun));
      return {
        ...createStoryItem(story, operation, random),
        stimulus: picture,
        ...getFields(operation, picture, story),
      };
    }),
  );
}

function createCrossedOutApples(initialCount: number, removedCount: number): Visual {
  return createCrossedOutGroup(initialCount, removedCount, getCountable('apel'));
}

export const SUMS_TO_TWENTY = defineLesson({
  slug: 'sums',
  titleId: 'Cerita Tambah Kurang',
  skillIds: ['arithmetic-to-twenty'],
  thumbnail: createPicture('math_plus'),
  homeIdea:
    'Pakai dua wadah telur isi sepuluh dan tutup botol. Ceritakan, “Ada delapan penumpang, naik lima lagi.” Anak mengisi wadah pertama sampai penuh, lalu menghitung semuanya.',
  guided: {
    join: (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('mangga'),
      introduction: [
        createSlide(
          addCaption(
            createChangePicture([9, '+', 3], getCountable('mangga')),
            createSolvedEquation([9, '+', 3]),
          ),
          'Ingat bilangan pertama, lalu hitung maju.',
          9,
          10,
          11,
          12,
        ),
      ],
      items: createStoryItems(JOINING_STORIES, random, createEquationStimuli),
    }),
    'make-ten': (random) => ({
      type: 'choice',
      thumbnail: createTenFrame(8, 5, 20),
      introduction: [
        createSlide(
          addCaption(createTenFrame(8, 2, 20), createSolvedEquation([8, '+', 2])),
          'Penuhi bingkai pertama dulu.',
          createEquationSpeech([8, '+', 2]),
        ),
        createSlide(
          addCaption(createTenFrame(8, 5, 20), createSolvedEquation([8, '+', 5])),
          'Lanjutkan di bingkai kedua.',
          createEquationSpeech([8, '+', 5]),
        ),
      ],
      items: (
        [
          [9, 3],
          [8, 6],
          [7, 4],
          [9, 7],
          [8, 7],
          [9, 9],
        ] as const
      ).map(([left, right]) =>
        createEquationItem([left, '+', right], random, createTenFrame(left, right, 20)),
      ),
    }),
    leave: (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('donat'),
      introduction: [
        createSlide(
          addCaption(
            createChangePicture([13, '−', 3], getCountable('donat')),
            createSolvedEquation([13, '−', 3]),
          ),
          'Yang pudar sudah diambil. Hitung yang masih ada.',
          createEquationSpeech([13, '−', 3]),
        ),
      ],
      items: createStoryItems(LEAVING_STORIES, random, createEquationStimuli),
    }),
    'number-line': (random) =>
      buildFrogJumps(
        [
          [9, '+', 4],
          [12, '+', 3],
          [16, '+', 4],
          [12, '−', 3],
          [17, '−', 4],
          [20, '−', 2],
        ],
        random,
      ),
  },
  practice: {
    'count-together': (random) => ({
      type: 'count',
      thumbnail: getWordPicture('kelereng'),
      items: MARBLE_STORY.operations.map((operation) => {
        const fields = createResultFields(operation, random);
        return {
          slides: createStorySlides(MARBLE_STORY, operation),
          prompt: composeSpeech('Ayo hitung kelereng mereka!'),
          explanation: fields.explanation,
          groups: [operation[0], operation[2]].map((count) => ({
            member: getWordPicture('kelereng'),
            count,
          })),
          arrangement: 'rows',
          backgroundKey: 'field_mat',
          question: { ...fields, prompt: composeSpeech(MARBLE_STORY.question) },
        };
      }),
    }),
    'cross-out': (random) => ({
      type: 'choice',
      thumbnail: createCrossedOutApples(3, 1),
      items: (
        [
          [12, 5],
          [14, 3],
          [15, 7],
          [16, 4],
          [18, 5],
          [20, 6],
        ] as const
      ).map(([left, right]) =>
        createEquationItem([left, '−', right], random, createCrossedOutApples(left, right)),
      ),
    }),
    complete: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createTenFrame(9, 0, 20)),
      itemCount: 4,
      items: (
        [
          [8, 12],
          [9, 14],
          [7, 11],
          [13, 17],
          [15, 20],
        ] as const
      ).map(([initialCount, total]) => createFrameFillItem(initialCount, total, 20)),
    }),
    operation: (random) => ({
      type: 'choice',
      thumbnail: createEquation(['+', '−']),
      itemCount: 4,
      items: createStoryItems(
        ALL_STORIES,
        random,
        ([left, operator, right], _picture, { question }) => ({
          prompt: composeSpeech(question, 'Pilih cara menghitungnya.'),
          speaksOptions: true,
          answer: createOperationCard([left, operator, right]),
          distractors: [createOperationCard([left, operator === '+' ? '−' : '+', right])],
        }),
      ),
    }),
    'write-addition': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createPicture('math_plus')),
      itemCount: 4,
      items: (
        [
          [10, 3],
          [9, 5],
          [7, 8],
          [12, 4],
          [6, 5],
        ] as const
      ).map(([left, right]) =>
        createEquationDragItem([left, '+', right], createTenFrame(left, right, 20)),
      ),
    }),
    'write-subtraction': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createPicture('math_minus')),
      itemCount: 4,
      items: (
        [
          [11, 3],
          [12, 2],
          [13, 4],
          [14, 8],
          [15, 4],
        ] as const
      ).map(([left, right]) =>
        createEquationDragItem([left, '−', right], createCrossedOutApples(left, right)),
      ),
    }),
  },
  review: {
    'match-results': (random) => ({
      ...buildResultMatch(
        [
          [10, '+', 7],
          [9, '+', 2],
          [14, '+', 2],
          [10, '+', 10],
          [15, '−', 5],
          [19, '−', 1],
          [16, '−', 3],
        ],
        random,
      ),
      thumbnail: createEquation([9, '+', 2]),
      itemCount: 4,
    }),
    'review-stories': (random) => ({
      type: 'choice',
      thumbnail: createPicture('warung'),
      itemCount: 4,
      items: createStoryItems(ALL_STORIES, random),
    }),
  },
});
