import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { composeScene } from '@/data/scenes/composeScene';
import { SHAPES, type ShapeId } from '@/data/shapes';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { pickElements } from '@/utils/random';
import { createPictureCard } from '../../common/cards';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createPicture,
  createShape,
  createText,
} from '../../common/visuals';
import {
  ACTIONS,
  BELONGINGS,
  buildColoringSteps,
  buildMovementSteps,
  buildStorageSteps,
  CRAYON_COLOR_IDS,
  createActionCard,
  createHouseSheet,
  createShapeSheet,
  HOUSE_PATHS,
} from '../builders/instructions';
import { defineLesson } from '../builders/lesson';
import { createOptions, createSamples } from '../builders/options';
import { createSteps } from '../visuals/canvas';

const SHAPE_IDS: readonly ShapeId[] = ['circle', 'triangle', 'square', 'star', 'heart'];

function createColoredShapeCard(shapeId: ShapeId, colorId: ColorId): Card {
  const names = [SHAPES[shapeId].name, CONTENT_COLORS[colorId].name];
  return {
    value: names.join(' '),
    visual: createShape(shapeId, colorId),
    speech: composeSpeech(...names),
  };
}

function createTeacherScene(): Visual {
  return composeScene({
    background: 'classroom',
    elements: [{ character: 'guru', pose: 'point', expression: 'happy', x: 60 }],
  });
}

function createExcludedBall(): Visual {
  return createComposition(
    100,
    100,
    (['bola', 'math_strike'] as const).map((key) =>
      createLayer(createPicture(key), [0, 0, 100, 100]),
    ),
  );
}

export const INSTRUCTIONS = defineLesson({
  slug: 'instructions',
  titleId: 'Ikuti Petunjuk',
  skillIds: ['instruction-following'],
  thumbnail: createPicture('tas'),
  homeIdea:
    'Ucapkan dua petunjuk sekaligus, misalnya “Ambil sendok, lalu taruh di meja.” Jika sudah lancar, tambah menjadi tiga, lalu biarkan anak yang memberi petunjuk.',
  guided: {
    listen: (random) => ({
      type: 'choice',
      thumbnail: createShape('star', 'blue'),
      introduction: [
        createSlide(
          createTeacherScene(),
          'Dengarkan petunjuk sampai selesai. Setelah itu, baru kerjakan.',
        ),
      ],
      items: createSamples(SHAPE_IDS, 2, random).map((shapeIds) => {
        const colorIds = pickElements(CRAYON_COLOR_IDS, 2, random);
        const cards = shapeIds.flatMap((shapeId) =>
          colorIds.map((colorId) => createColoredShapeCard(shapeId, colorId)),
        );
        const answer = getElement(cards, 0);
        return {
          prompt: composeSpeech('Sentuh gambar', answer.speech),
          answer,
          distractors: cards.slice(1),
        };
      }),
    }),
    'color-one': (random) => ({
      ...buildColoringSteps(createShapeSheet(), [], 1, random),
      introduction: [
        createSlide(
          createSteps([createPicture('krayon'), createShape('circle', 'red')]),
          'Ingat bentuk dan warnanya. Pilih krayon, lalu sentuh bentuknya.',
        ),
      ],
    }),
    'store-one': (random) => ({
      ...buildStorageSteps(1, random),
      introduction: [
        createSlide(
          createSteps([createPicture('buku'), createPicture('tas')]),
          'Ingat bendanya. Ingat juga tempatnya.',
        ),
      ],
    }),
    'store-two': (random) => ({
      ...buildStorageSteps(2, random),
      introduction: [
        createSlide(
          createComposition(290, 250, [
            createLayer(createText('1'), [0, 30, 50, 60]),
            createLayer(
              createSteps([createPicture('buku'), createPicture('tas')]),
              [60, 0, 230, 120],
            ),
            createLayer(createText('2'), [0, 160, 50, 60]),
            createLayer(
              createSteps([createPicture('bola'), createPicture('keranjang')]),
              [60, 130, 230, 120],
            ),
          ]),
          'Sekarang ada dua langkah. Ingat keduanya, ya.',
        ),
      ],
    }),
  },
  practice: {
    teacher: (random) => ({
      type: 'choice',
      thumbnail: createActionCard('duduk', 'edo').visual,
      items: ACTIONS.map((action) => ({
        ...createOptions(action, ACTIONS, (option) => createActionCard(option, 'edo'), random),
        prompt: composeSpeech('Bu Guru berkata:', action, 'Mana yang sesuai petunjuk?'),
        stimulus: createTeacherScene(),
      })),
    }),
    'color-two': (random) => buildColoringSteps(createHouseSheet(), HOUSE_PATHS, 2, random),
    'move-two': (random) => buildMovementSteps(2, random),
    except: (random) => ({
      type: 'drag',
      thumbnail: createExcludedBall(),
      itemCount: 4,
      introduction: [
        createSlide(createExcludedBall(), 'Kecuali bola, artinya bola tidak ikut dimasukkan.'),
      ],
      items: createSamples(BELONGINGS, 4, random).map((nouns) => ({
        variant: 'groups',
        prompt: composeSpeech('Masukkan semua ke dalam tas, kecuali', getElement(nouns, 0)),
        tiles: nouns.map(createPictureCard),
        groups: [{ label: createPictureCard('tas'), expectedValues: nouns.slice(1) }],
      })),
    }),
    'store-three': (random) => buildStorageSteps(3, random),
    'color-three': (random) => buildColoringSteps(createShapeSheet(), [], 3, random),
  },
  review: {
    'move-three': (random) => buildMovementSteps(3, random),
    'review-storage': ['store-two', 'except', 'store-three'],
  },
});
