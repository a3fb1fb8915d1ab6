import type { PictureKey } from '@/data/pictureKeys.generated';
import { SHAPES } from '@/data/shapes';
import type { Card } from '@/types/items/item';
import { pickElement } from '@/utils/random';
import { createNamedCard, getWordPicture } from '../../common/cards';
import { buildMatch } from '../../common/matching';
import { addCaption, createUnknownBox } from '../../common/math/parts';
import { pickDistractors } from '../../common/sampling';
import { createSortItem } from '../../common/sorting';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture, createShape } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createShapeOptions } from '../builders/shapes';

const SOLID_NAMES = ['bola', 'kubus', 'tabung', 'kerucut'] as const;
type SolidName = (typeof SOLID_NAMES)[number];

interface Solid {
  pictureKey: PictureKey;
  fact: string;
  /** Everyday objects of this shape, by name. */
  objects: Readonly<Record<string, PictureKey>>;
}

const SOLIDS: Record<SolidName, Solid> = {
  bola: {
    pictureKey: 'solid_sphere',
    fact: 'Bola itu bulat dan bisa menggelinding.',
    objects: { kelereng: 'kelereng', jeruk: 'jeruk', melon: 'melon' },
  },
  kubus: {
    pictureKey: 'solid_cube',
    fact: 'Semua sisi kubus datar dan berbentuk persegi.',
    objects: { dadu: 'dadu', kado: 'kado', kardus: 'kardus' },
  },
  tabung: {
    pictureKey: 'solid_cylinder',
    fact: 'Alas dan tutup tabung berbentuk lingkaran.',
    objects: { kaleng: 'kaleng', drum: 'drum', stoples: 'stoples' },
  },
  kerucut: {
    pictureKey: 'solid_cone',
    fact: 'Kerucut punya puncak runcing dan alas lingkaran.',
    objects: { tumpeng: 'tumpeng', topi: 'solid_party_hat', caping: 'solid_farmer_hat' },
  },
};

/** A question, the solid that answers it, and the solids that clearly do not. */
const RIDDLES: readonly [question: string, answer: SolidName, distractors: SolidName[]][] = [
  ['Mana yang tidak bisa menggelinding?', 'kubus', ['bola', 'tabung']],
  ['Mana yang tidak punya sisi datar?', 'bola', ['kubus', 'tabung']],
  ['Mana yang puncaknya runcing?', 'kerucut', ['bola', 'tabung']],
  ['Mana yang alas dan tutupnya lingkaran?', 'tabung', ['kubus', 'kerucut']],
  ['Mana yang semua sisinya datar?', 'kubus', ['bola', 'kerucut']],
];
const BASE_SHAPES = [
  ['kubus', 'square'],
  ['tabung', 'circle'],
  ['kerucut', 'circle'],
] as const;

function createSolidCard(name: SolidName): Card {
  return createNamedCard(name, createPicture(SOLIDS[name].pictureKey));
}

function createObjectCards(name: SolidName): Card[] {
  return Object.entries(SOLIDS[name].objects).map(([noun, key]) =>
    createNamedCard(noun, createPicture(key)),
  );
}

export const SOLID_SHAPES: UnitDefinition = {
  slug: 'solids',
  titleId: 'Bentuk di Sekitarku',
  tier: 'core',
  skillIds: ['solid-shapes'],
  thumbnail: createPicture('solid_cube'),
  homeIdea:
    'Kumpulkan bola, kaleng yang belum dibuka, kotak berbentuk kubus, dan kerucut dari kertas. Coba bersama di lantai: mana yang menggelinding dan mana yang bisa ditumpuk? Sebut nama bentuknya.',
  activities: {
    names: (random) => ({
      type: 'choice',
      thumbnail: createPicture('solid_cone'),
      introduction: SOLID_NAMES.map((name) =>
        createSlide(createSolidCard(name).visual, 'Ini', name, SOLIDS[name].fact),
      ),
      items: [1, 3].flatMap((distractorCount) =>
        SOLID_NAMES.map((name) => ({
          topic: name,
          prompt: composeSpeech('Sentuh gambar', name),
          answer: createSolidCard(name),
          distractors: pickDistractors(SOLID_NAMES, name, distractorCount, random).map(
            createSolidCard,
          ),
        })),
      ),
    }),
    match: (random) =>
      buildMatch('Tarik garis dari benda ke bentuknya.', SOLID_NAMES, random, (name) => ({
        left: pickElement(createObjectCards(name), random),
        right: createSolidCard(name),
      })),
    'find-object': (random) => ({
      type: 'choice',
      thumbnail: getWordPicture('tumpeng'),
      items: SOLID_NAMES.flatMap((name) =>
        createObjectCards(name).map((answer) => ({
          topic: name,
          prompt: composeSpeech('Sentuh benda yang', 'berbentuk', name),
          explanation: composeSpeech(answer.speech, 'berbentuk', name),
          answer,
          distractors: pickDistractors(SOLID_NAMES, name, 3, random).map((other) =>
            pickElement(createObjectCards(other), random),
          ),
        })),
      ),
    }),
    sort: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('kaleng')),
      items: SOLID_NAMES.flatMap((first, index) =>
        SOLID_NAMES.slice(index + 1).map((second) =>
          createSortItem(
            composeSpeech('Kumpulkan bentuk yang sama.'),
            [first, second].map((name) => ({
              label: createSolidCard(name),
              members: createObjectCards(name),
            })),
          ),
        ),
      ),
    }),
    bases: (random) => ({
      type: 'choice',
      thumbnail: createPicture('solid_cylinder'),
      introduction: BASE_SHAPES.map(([name, shapeId]) =>
        createSlide(
          addCaption(createSolidCard(name).visual, createShape(shapeId, 'gray'), 56),
          'Alas adalah bagian bawahnya. Bentuknya',
          SHAPES[shapeId].name,
        ),
      ),
      items: BASE_SHAPES.flatMap(([name, shapeId]) =>
        [createSolidCard(name), ...createObjectCards(name).slice(0, 2)].map(({ visual }) => ({
          ...createShapeOptions(shapeId, random),
          topic: name,
          prompt: composeSpeech('Apa bentuk alasnya?'),
          explanation: composeSpeech(SOLIDS[name].fact),
          stimulus: visual,
        })),
      ),
    }),
    riddles: () => ({
      type: 'choice',
      thumbnail: createUnknownBox(),
      skipsExample: true,
      items: RIDDLES.map(([question, name, otherNames]) => ({
        prompt: composeSpeech(question),
        explanation: composeSpeech(SOLIDS[name].fact),
        answer: createSolidCard(name),
        distractors: otherNames.map(createSolidCard),
      })),
    }),
  },
};
