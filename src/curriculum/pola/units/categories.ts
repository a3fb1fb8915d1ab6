import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { Card, Slide } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { pickElements, type Random } from '@/utils/random';
import { createNamedCard, createPictureCard, getWordPicture } from '../../common/cards';
import { createWindows, pickDistractors } from '../../common/sampling';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createJoinItem, createNamedSortItem } from '../builders/classification';
import { createCollage } from '../visuals/arrangements';

/** `labelWords` picture the category, and are never among the cards to classify. */
const CATEGORIES = [
  {
    name: 'hewan',
    labelWords: ['kucing', 'ayam', 'ikan'],
    words: ['gajah', 'sapi', 'bebek', 'kelinci', 'jerapah', 'kura-kura'],
  },
  {
    name: 'buah',
    labelWords: ['apel', 'pisang', 'anggur'],
    words: ['jeruk', 'nanas', 'semangka', 'mangga', 'stroberi', 'durian'],
  },
  {
    name: 'kendaraan',
    labelWords: ['mobil', 'pesawat', 'kapal'],
    words: ['bus', 'sepeda', 'kereta', 'truk', 'motor', 'becak'],
  },
  {
    name: 'pakaian',
    labelWords: ['batik', 'topi', 'kaus kaki'],
    words: ['baju', 'celana', 'rok', 'jaket'],
  },
  {
    name: 'alat musik',
    labelWords: ['drum', 'biola', 'suling'],
    words: ['gitar', 'angklung', 'terompet', 'piano'],
  },
];
const FIRST_CATEGORIES = CATEGORIES.slice(0, 3);

type Category = (typeof CATEGORIES)[number];

function createLabel({ name, labelWords }: Category): Card {
  return createNamedCard(name, createCollage(labelWords.map(getWordPicture)));
}

function createCategorySlide(category: Category): Slide {
  const { visual, speech } = createLabel(category);
  return { visual, speech: [createLineClip('Ini kelompok'), ...speech] };
}

function pickMembers({ words }: Category, count: number, random: Random): Card[] {
  return pickElements(words, count, random).map(createPictureCard);
}

/** One member each of `count` other categories. */
function pickNonMembers(
  categories: readonly Category[],
  category: Category,
  count: number,
  random: Random,
): Card[] {
  return pickDistractors(categories, category, count, random).flatMap((other) =>
    pickMembers(other, 1, random),
  );
}

function createCategorySortItem(categories: readonly Category[], random: Random) {
  const groups = categories.map((category) => ({
    label: createLabel(category),
    members: pickMembers(category, 2, random),
  }));
  return createNamedSortItem('Geser setiap gambar ke kelompoknya.', groups);
}

export const CATEGORY_GROUPS: UnitDefinition = {
  slug: 'categories',
  titleId: 'Kelompok Benda',
  tier: 'core',
  skillIds: ['category-classification'],
  thumbnail: createPicture('keranjang'),
  homeIdea:
    'Sepulang dari pasar, minta anak memisahkan belanjaan menjadi buah, sayur, dan bumbu. Tanyakan mengapa ia menaruhnya di kelompok itu.',
  activities: {
    find: (random) => ({
      type: 'choice',
      thumbnail: createPicture('gajah'),
      introduction: FIRST_CATEGORIES.map(createCategorySlide),
      items: FIRST_CATEGORIES.flatMap((category) =>
        pickMembers(category, 4, random).map((answer) => ({
          topic: category.name,
          prompt: [createLineClip('Ayo, cari'), createWordClip(category.name)],
          answer,
          distractors: pickNonMembers(FIRST_CATEGORIES, category, 2, random),
        })),
      ),
    }),
    'two-groups': (random) => ({
      type: 'drag',
      thumbnail: createCollage(['jeruk', 'bus', 'nanas', 'truk'].map(getWordPicture)),
      items: createWindows(FIRST_CATEGORIES, 2)
        .flatMap((pair) => [pair, [...pair].reverse()])
        .map((pair) => createCategorySortItem(pair, random)),
    }),
    join: (random) => ({
      type: 'choice',
      thumbnail: createPicture('baju'),
      introduction: CATEGORIES.slice(FIRST_CATEGORIES.length).map(createCategorySlide),
      items: CATEGORIES.flatMap((category) =>
        pickMembers(category, 2, random).map((answer) => ({
          ...createJoinItem(
            category.labelWords.map(createPictureCard),
            answer,
            pickNonMembers(CATEGORIES, category, 2, random),
          ),
          topic: category.name,
          explanation: createCategorySlide(category).speech,
        })),
      ),
    }),
    pairs: (random) => ({
      type: 'match',
      thumbnail: createPicture('angklung'),
      items: [...createWindows(CATEGORIES, 3), ...createWindows(CATEGORIES, 4)].map(
        (categories) => ({
          prompt: [createLineClip('Tarik garis ke teman sekelompoknya.')],
          pairs: categories.map((category) => {
            const members = pickMembers(category, 2, random);
            return { left: getElement(members, 0), right: getElement(members, 1) };
          }),
        }),
      ),
    }),
    odd: (random) => ({
      type: 'choice',
      thumbnail: createCollage(['apel', 'pisang', 'anggur', 'mobil'].map(getWordPicture)),
      items: CATEGORIES.flatMap((category) =>
        pickNonMembers(CATEGORIES, category, 2, random).map((answer) => ({
          topic: category.name,
          prompt: [createLineClip('Mana yang tidak sekelompok?')],
          explanation: [
            ...answer.speech,
            createLineClip('tidak termasuk'),
            createWordClip(category.name),
          ],
          answer,
          distractors: pickMembers(category, 3, random),
          speaksOptions: true,
        })),
      ),
    }),
    'three-groups': (random) => ({
      type: 'drag',
      thumbnail: createPicture('lemari'),
      itemCount: 4,
      items: createWindows(CATEGORIES, 3).map((categories) =>
        createCategorySortItem(categories, random),
      ),
    }),
  },
};
