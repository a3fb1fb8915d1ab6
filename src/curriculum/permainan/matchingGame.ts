import type { Letter } from '@/data/alphabet';
import type { ActivityContent } from '@/types/activity';
import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import {
  createNumberCard,
  createPictureCard,
  createPrintedWordCard,
  getWordPicture,
} from '../common/cards';
import { buildLetterCaseMatch, createCaseSlide } from '../common/letterCards';
import { buildMatch, MATCH_PROMPTS } from '../common/matching';
import {
  createFingers,
  createFrameNumber,
  createSilentCard,
} from '../common/math/builders/numberCards';
import { createTenFrame } from '../common/math/tenFrames';
import { createComposition, createLayer, createPicture } from '../common/visuals';
import type { GameDefinition, LevelDefinition } from './gameDefinition';

/** Levels with more pairs leave the reading to the child. */
const MAX_SPOKEN_PAIR_COUNT = 3;
/** An attempt has 10–15 lines at every level. */
const ITEM_COUNT_BY_PAIR_COUNT = { 2: 5, 3: 4, 4: 3, 5: 3 };
const SKILL_LABELS = {
  'picture-word-matching': 'Mencocokkan gambar dengan katanya',
  'letter-case-matching': 'Mencocokkan huruf kapital dengan huruf kecil',
  'quantity-numeral-matching': 'Mencocokkan banyaknya benda dengan angkanya',
};

type MatchBuilder = (pairCount: number, random: Random) => ActivityContent;

function createWordMatch(...words: string[]): MatchBuilder {
  return (pairCount, random) => {
    const isSilent = pairCount > MAX_SPOKEN_PAIR_COUNT;
    const prompt = isSilent
      ? 'Baca katanya. Tarik garis ke gambar yang cocok.'
      : 'Sentuh katanya dan dengarkan. Tarik garis ke gambarnya.';
    const createPair = (word: string) => ({
      left: { ...createPrintedWordCard(word), isSilent },
      right: createPictureCard(word),
    });
    return buildMatch(prompt, words, random, createPair, pairCount);
  };
}

function createLetterMatch(...letters: Letter[]): MatchBuilder {
  return (pairCount) => ({
    ...buildLetterCaseMatch(letters, pairCount),
    introduction: letters.map(createCaseSlide),
  });
}

function createQuantityMatch(
  minCount: number,
  maxCount: number,
  createVisual: (count: number, itemIndex: number) => Visual,
  prompt = MATCH_PROMPTS.numeral,
): MatchBuilder {
  const createPair = (count: number, itemIndex: number) => ({
    left: createSilentCard(count, createVisual(count, itemIndex)),
    right: createNumberCard(count),
  });
  return (pairCount, random) =>
    buildMatch(prompt, createRange(minCount, maxCount), random, createPair, pairCount);
}

/** The cards of an item show the same object at the same size. */
function createObjectMatch(maxCount: number, nouns: readonly string[]): MatchBuilder {
  return createQuantityMatch(1, maxCount, (count, itemIndex) => ({
    kind: 'group',
    member: getWordPicture(getElement(nouns, itemIndex % nouns.length)),
    count,
    capacity: maxCount,
  }));
}

/** 11–20 in frames side by side, which a low card draws larger than stacked ones. */
function createFrameRow(count: number): Visual {
  const fullFrame = createTenFrame(10);
  const { width, height } = fullFrame;
  // The margin after the second frame keeps it clear of the card's connector.
  const stride = width * 1.05;
  return createComposition(2 * stride, height, [
    createLayer(fullFrame, [0, 0, width, height]),
    createLayer(createTenFrame(0, count - 10), [stride, 0, width, height]),
  ]);
}

function createLevel(
  pairCount: keyof typeof ITEM_COUNT_BY_PAIR_COUNT,
  level: Pick<LevelDefinition, 'titleId' | 'homeIdea' | 'thumbnail'>,
  builders: Record<string, MatchBuilder>,
): LevelDefinition {
  const itemCount = ITEM_COUNT_BY_PAIR_COUNT[pairCount];
  return {
    ...level,
    skillIds: Object.keys(SKILL_LABELS),
    activities: Object.fromEntries(
      Object.entries(builders).map(([slug, buildActivity]) => [
        slug,
        (random: Random) => ({ ...buildActivity(pairCount, random), itemCount }),
      ]),
    ),
  };
}

export const MATCHING_GAME: GameDefinition = {
  id: 'matching',
  skillLabels: SKILL_LABELS,
  levels: [
    createLevel(
      2,
      {
        titleId: 'Dua Pasang',
        homeIdea: 'Campur beberapa pasang kaus kaki bersih. Minta anak menemukan pasangannya.',
        thumbnail: createPicture('kaus_kaki'),
      },
      {
        'first-words': createWordMatch('susu', 'bola', 'topi', 'mata', 'api', 'dadu', 'kaki'),
        'twin-letters': createLetterMatch('s', 'o', 'v', 'c', 'w', 'z'),
        objects: createObjectMatch(5, ['apel', 'bola', 'ikan', 'jeruk', 'bintang']),
        food: createWordMatch('nasi', 'roti', 'keju', 'ubi', 'apel', 'jeruk', 'telur', 'donat'),
        'similar-letters': createLetterMatch('k', 'u', 'x', 'p', 'm', 'j'),
        fingers: createQuantityMatch(
          1,
          5,
          createFingers,
          'Hitung jarinya. Tarik garis ke angka yang cocok.',
        ),
      },
    ),
    createLevel(
      3,
      {
        titleId: 'Tiga Pasang',
        homeIdea:
          'Tulis angka 1–6 pada gelas plastik. Minta anak mengisinya dengan sendok sebanyak angka itu.',
        thumbnail: createPicture('sandal'),
      },
      {
        animals: createWordMatch('kuda', 'sapi', 'rusa', 'ayam', 'ikan', 'ular', 'bebek', 'gajah'),
        'common-letters': createLetterMatch('a', 'i', 't', 'e', 'y', 'f'),
        objects: createObjectMatch(6, ['bebek', 'donat', 'stroberi', 'kado', 'tomat', 'kelinci']),
        clothes: createWordMatch('rok', 'tas', 'sepatu', 'celana', 'jaket', 'kacamata', 'payung'),
        'changing-letters': createLetterMatch('r', 'h', 'g', 'l', 'n', 'b'),
        frames: createQuantityMatch(5, 10, createFrameNumber),
      },
    ),
    createLevel(
      4,
      {
        titleId: 'Empat Pasang',
        homeIdea:
          'Tulis huruf kapital dan huruf kecil pada potongan kardus. Acak, lalu pasangkan bersama.',
        thumbnail: createPicture('sarung_tangan'),
      },
      {
        vehicles: createWordMatch(
          'sepeda',
          'mobil',
          'kereta',
          'bus',
          'becak',
          'kapal',
          'pesawat',
          'roket',
        ),
        'round-letters': createLetterMatch('d', 'a', 'g', 'e', 'q', 'c', 'o'),
        frames: createQuantityMatch(3, 10, createFrameNumber),
        home: createWordMatch('rumah', 'pintu', 'jendela', 'lampu', 'jam', 'ember', 'buku'),
        'straight-letters': createLetterMatch('h', 'f', 'l', 't', 'k', 'r'),
        teens: createQuantityMatch(11, 15, createFrameNumber),
      },
    ),
    createLevel(
      5,
      {
        titleId: 'Lima Pasang',
        homeIdea:
          'Tulis “pintu”, “meja”, dan “kursi” di kertas. Minta anak menempelkannya pada bendanya.',
        thumbnail: createPicture('gembok'),
      },
      {
        nature: createWordMatch(
          'bulan',
          'bunga',
          'bumi',
          'bintang',
          'burung',
          'gunung',
          'matahari',
          'pohon',
        ),
        'mirror-letters': createLetterMatch('b', 'd', 'p', 'q', 'g', 'a'),
        teens: createQuantityMatch(11, 16, createFrameRow),
        fruit: createWordMatch(
          'mangga',
          'nanas',
          'melon',
          'anggur',
          'pisang',
          'semangka',
          'durian',
        ),
        'arch-letters': createLetterMatch('n', 'm', 'u', 'h', 'w', 'r'),
        twenty: createQuantityMatch(15, 20, createFrameRow),
      },
    ),
  ],
};
