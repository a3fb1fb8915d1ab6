import { CONTENT_COLORS } from '@/data/colors';
import { formatRect } from '@/geometry/shapePaths';
import { colors } from '@/theme/tokens';
import { createRange, getElement } from '@/utils/array';
import { pickElement, pickElements, shuffleElements } from '@/utils/random';
import { createPictureCard, markCardSilent } from '../../common/cards';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
} from '../../common/visuals';
import { CRAYON_COLOR_IDS } from '../builders/instructions';
import { defineLesson } from '../builders/lesson';
import { createOptions, createSamples } from '../builders/options';
import {
  buildOpposites,
  createLineup,
  createPlacementItem,
  createPositionCard,
  createPositionSlide,
  NOUNS,
} from '../builders/positions';
import { createBoxPolygon } from '../visuals/canvas';
import {
  createPositionScene,
  createShelf,
  getShelfBox,
  POSITIONS,
  type Placement,
} from '../visuals/positions';

const SHELF_NOUNS = ['buku', 'bola', 'topi', 'boneka', 'tas', 'jam', 'sepatu', 'robot', 'botol'];
const SIDES = ['di atas', 'di bawah', 'di sebelah kiri', 'di sebelah kanan'] as const;
const SHELF_CENTER_INDEX = 4;
const SHELF_OFFSETS = {
  'di atas': -3,
  'di bawah': 3,
  'di sebelah kiri': -1,
  'di sebelah kanan': 1,
};
const WINDOW_PANES = ['kiri atas', 'kanan atas', 'kiri bawah', 'kanan bawah'];

export const SPATIAL_LANGUAGE = defineLesson({
  slug: 'positions',
  titleId: 'Di Mana Letaknya?',
  skillIds: ['spatial-language'],
  thumbnail: createComposition(100, 100, [
    createLayer(createPicture('school_box_back'), [0, 0, 100, 100]),
    createLayer(createPicture('kucing'), [16, 2, 70, 70]),
    createLayer(createPicture('school_box_front'), [0, 0, 100, 100]),
  ]),
  homeIdea:
    'Sembunyikan mainan, lalu beri petunjuk letaknya: di bawah kursi, di belakang pintu, di sebelah kiri lemari. Setelah menemukannya, anak menyebutkan letaknya dengan kalimat lengkap.',
  guided: {
    'above-below': (random) => buildOpposites(['di atas', 'di bawah'], random),
    'inside-outside': (random) => ({
      type: 'choice',
      thumbnail: createPositionCard('kucing', 'di dalam').visual,
      introduction: (['di dalam', 'di luar'] as const).map(createPositionSlide),
      items: createSamples(NOUNS, 2, random).map((nouns, index) => {
        const placements: Placement[] = [
          [getElement(nouns, 0), 'di dalam'],
          [getElement(nouns, 1), 'di luar'],
        ];
        const [noun, position] = getElement(placements, index % 2);
        return {
          ...createOptions(noun, nouns, createPictureCard, random),
          topic: position,
          prompt: composeSpeech('Sentuh yang ada', position, 'kotak'),
          explanation: composeSpeech(noun, position, 'kotak'),
          stimulus: createPositionScene('kotak', placements),
        };
      }),
    }),
    'front-behind': (random) => buildOpposites(['di depan', 'di belakang'], random),
    'left-right': (random) => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createPositionCard('kucing', 'di sebelah kiri').visual),
      introduction: [
        createSlide(createPicture('arrow_left'), 'Angkat tangan kirimu. Ini arah kiri.'),
        createPositionSlide('di sebelah kiri'),
        createSlide(createPicture('arrow_right'), 'Angkat tangan kananmu. Ini arah kanan.'),
        createPositionSlide('di sebelah kanan'),
      ],
      items: createSamples(NOUNS, 3, random).map((nouns) =>
        createPlacementItem(
          nouns,
          shuffleElements(SIDES.slice(2), random),
          'meja',
          createPositionScene('meja', []),
          (side) => POSITIONS[side].box,
        ),
      ),
    }),
  },
  practice: {
    'around-table': (random) => ({
      type: 'choice',
      thumbnail: createPicture('meja'),
      items: createSamples(NOUNS, 4, random).map((nouns, index) => {
        const placements = SIDES.map((side, sideIndex): Placement => [
          getElement(nouns, sideIndex),
          side,
        ]);
        const [noun, position] = getElement(placements, index % SIDES.length);
        return {
          ...createOptions(noun, nouns, createPictureCard, random),
          topic: position,
          prompt: composeSpeech('Sentuh yang ada', position, 'meja'),
          explanation: composeSpeech(noun, position, 'meja'),
          stimulus: createPositionScene('meja', placements),
        };
      }),
    }),
    'same-position': (random) => ({
      type: 'match',
      thumbnail: createPositionCard('bola', 'di bawah').visual,
      items: createSamples(SIDES, 3, random).map((sides, index) => ({
        prompt: composeSpeech('Tarik garis ke gambar yang letaknya sama.'),
        pairs: sides.map((side) => ({
          left: createPositionCard(getElement(NOUNS, index), side),
          right: markCardSilent(createPositionCard(getElement(NOUNS, index + 1), side)),
        })),
      })),
    }),
    between: (random) => ({
      type: 'choice',
      thumbnail: createLineup(NOUNS.slice(0, 3)),
      introduction: [
        createSlide(
          createLineup(NOUNS.slice(0, 3)),
          'Lihat, ada',
          'bola',
          'di antara',
          'kucing',
          'dan',
          'ayam',
        ),
      ],
      items: createSamples(NOUNS, 5, random).map((nouns) => {
        const index = random(1, 3);
        const phrase = composeSpeech(
          'di antara',
          getElement(nouns, index - 1),
          'dan',
          getElement(nouns, index + 1),
        );
        return {
          ...createOptions(getElement(nouns, index), nouns, createPictureCard, random),
          prompt: composeSpeech('Sentuh yang ada', phrase),
          explanation: composeSpeech(getElement(nouns, index), phrase),
          stimulus: createLineup(nouns),
        };
      }),
    }),
    window: (random) => ({
      type: 'colour',
      thumbnail: createPicture('jendela'),
      items: WINDOW_PANES.flatMap((pane, paneIndex) =>
        shuffleElements(CRAYON_COLOR_IDS, random)
          .slice(0, 2)
          .map((colorId) => ({
            topic: pane,
            prompt: composeSpeech(
              `Warnai kaca ${pane}`,
              'dengan warna',
              CONTENT_COLORS[colorId].name,
            ),
            backdrop: {
              kind: 'drawing',
              width: 260,
              height: 240,
              paths: [
                { d: formatRect(12, 0, 236, 230) + formatRect(0, 226, 260, 14), fill: colors.wood },
              ],
            },
            regions: WINDOW_PANES.map((_, index) => ({
              polygon: createBoxPolygon([
                26 + (index % 2) * 110,
                14 + Math.floor(index / 2) * 106,
                98,
                94,
              ]),
            })),
            palette: CRAYON_COLOR_IDS,
            goals: [{ colorId, regionIndexes: [paneIndex], count: 1 }],
          })),
      ),
    }),
    shelf: (random) => ({
      type: 'choice',
      thumbnail: createShelf(SHELF_NOUNS),
      items: SIDES.flatMap((side) =>
        // An anchor in the middle of its row or column has exactly one object on each side.
        [-1, 1].map((shift) => {
          const nouns = shuffleElements(SHELF_NOUNS, random);
          const offset = SHELF_OFFSETS[side];
          const anchorIndex = SHELF_CENTER_INDEX + (shift * 3) / Math.abs(offset);
          const [anchor, noun] = [
            getElement(nouns, anchorIndex),
            getElement(nouns, anchorIndex + offset),
          ];
          return {
            topic: side,
            prompt: composeSpeech('Sentuh yang ada', side, anchor),
            explanation: composeSpeech(noun, side, anchor),
            stimulus: createShelf(nouns),
            answer: createPictureCard(noun),
            distractors: [anchorIndex - offset, SHELF_CENTER_INDEX].map((index) =>
              createPictureCard(getElement(nouns, index)),
            ),
          };
        }),
      ),
    }),
    'arrange-shelf': (random) => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createPicture('prop_shelf')),
      itemCount: 4,
      items: createSamples(SHELF_NOUNS, 4, random).map((nouns) => {
        const anchor = getElement(nouns, 3);
        const shelf = createShelf(
          createRange(0, 8).map((index) => (index === SHELF_CENTER_INDEX ? anchor : null)),
        );
        return createPlacementItem(
          nouns.slice(0, 3),
          pickElement(createSamples(SIDES, 2, random), random),
          anchor,
          shelf,
          (side) => getShelfBox(SHELF_CENTER_INDEX + SHELF_OFFSETS[side]),
        );
      }),
    }),
  },
  review: {
    'review-finding': ['above-below', 'inside-outside', 'front-behind', 'between', 'shelf'],
    'arrange-table': (random) => ({
      type: 'drag',
      thumbnail: createPicture('meja'),
      itemCount: 3,
      items: createSamples(NOUNS, 3, random).map((nouns) =>
        createPlacementItem(
          nouns,
          pickElements(SIDES, 3, random),
          'meja',
          createPositionScene('meja', []),
          (side) => POSITIONS[side].box,
        ),
      ),
    }),
  },
});
