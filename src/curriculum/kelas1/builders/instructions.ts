import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { composeFigure } from '@/data/scenes/composeScene';
import { formatPolygon } from '@/geometry/path';
import { createCirclePolygon } from '@/geometry/polygon';
import { colors } from '@/theme/tokens';
import type { ActivityContent } from '@/types/activity';
import type { Point } from '@/types/geometry';
import type { Card } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { DrawingVisual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { pickElement, shuffleElements, type Random } from '@/utils/random';
import { createNamedCard, createPictureCard, getWordPicture } from '../../common/cards';
import { composeSpeech } from '../../common/speech';
import { createComposition, createLayer } from '../../common/visuals';
import { createBoxPolygon } from '../visuals/canvas';
import { createSamples } from './options';

type ColoringSheet = Readonly<Record<string, readonly Point[]>>;

const SHEET_SIZE = { width: 300, height: 240 };
const CONTAINERS = ['tas', 'keranjang', 'lemari'];
const POSES_BY_ACTION = {
  berdiri: 'stand',
  duduk: 'sit_chair',
  lompat: 'jump',
  jongkok: 'crouch',
  lari: 'run',
} as const;

type Action = keyof typeof POSES_BY_ACTION;

export const ACTIONS = Object.keys(POSES_BY_ACTION) as Action[];
export const CRAYON_COLOR_IDS: readonly ColorId[] = ['red', 'yellow', 'blue', 'green'];
export const BELONGINGS = ['buku', 'pensil', 'topi', 'bola', 'botol', 'boneka'];

export function createShapeSheet(): ColoringSheet {
  return {
    lingkaran: createCirclePolygon([70, 64], 54),
    persegi: createBoxPolygon([180, 14, 100, 100]),
    segitiga: [
      [150, 120],
      [220, 230],
      [80, 230],
    ],
  };
}

export function createHouseSheet(): ColoringSheet {
  return {
    atap: [
      [50, 30],
      [180, 30],
      [224, 110],
      [6, 110],
    ],
    pintu: createBoxPolygon([40, 134, 62, 100]),
    jendela: createBoxPolygon([124, 134, 66, 60]),
    matahari: createCirclePolygon([256, 44], 30),
  };
}

export const HOUSE_PATHS: DrawingVisual['paths'] = [
  { d: 'M22 110H208V234H22Z', fill: '#FFF1D2', stroke: colors.wood },
  { d: 'M4 235H296', stroke: CONTENT_COLORS.green.fill, strokeWidth: 6 },
  { d: 'M118 199H196', stroke: colors.wood, strokeWidth: 7 },
  {
    d: 'M256 3v6M256 79v7M215 44h6M291 44h6M226 14l5 5M286 14l-5 5M226 74l5 -5M286 74l-5 -5',
    stroke: colors.starEdge,
  },
];

function joinSteps(steps: readonly Utterance[]): Utterance {
  return steps.flatMap((step, index) => (index === 0 ? step : composeSpeech('lalu', step)));
}

export function createActionCard(
  action: Action,
  character: 'sari' | 'edo' | 'qila' = 'sari',
): Card {
  const figure = composeFigure({ character, pose: POSES_BY_ACTION[action] });
  // A shared frame keeps a crouching child shorter than a standing one.
  const { width, height } = figure;
  return createNamedCard(
    action,
    createComposition(210, 270, [
      createLayer(figure, [105 - width / 2, 270 - height, width, height]),
    ]),
  );
}

export function buildColoringSteps(
  sheet: ColoringSheet,
  paths: DrawingVisual['paths'],
  stepCount: number,
  random: Random,
): ActivityContent<'colour'> {
  const names = Object.keys(sheet);
  const regions = Object.values(sheet).map((polygon) => ({ polygon }));
  const samplePaths = regions.map(({ polygon }, index) => ({
    d: formatPolygon(polygon),
    fill:
      index < stepCount ? CONTENT_COLORS[getElement(CRAYON_COLOR_IDS, index)].fill : colors.card,
    stroke: colors.textSecondary,
  }));
  return {
    type: 'colour',
    thumbnail: { kind: 'drawing', ...SHEET_SIZE, paths: [...paths, ...samplePaths] },
    itemCount: stepCount === 3 ? 3 : 4,
    items: createSamples(names, stepCount, random).flatMap((stepNames) =>
      createSamples(CRAYON_COLOR_IDS, stepCount, random)
        .slice(0, 2)
        .map((colorIds) => ({
          topic: stepNames.join(),
          prompt: composeSpeech(
            'Warnai',
            joinSteps(
              stepNames.map((name, index) =>
                composeSpeech(
                  name,
                  'dengan warna',
                  CONTENT_COLORS[getElement(colorIds, index)].name,
                ),
              ),
            ),
          ),
          backdrop: { kind: 'drawing', ...SHEET_SIZE, paths },
          regions,
          palette: CRAYON_COLOR_IDS,
          goals: stepNames.map((name, index) => ({
            colorId: getElement(colorIds, index),
            regionIndexes: [names.indexOf(name)],
            count: 1,
          })),
        })),
    ),
  };
}

export function buildStorageSteps(stepCount: number, random: Random): ActivityContent<'drag'> {
  const containers = CONTAINERS.slice(0, Math.max(2, stepCount));
  return {
    type: 'drag',
    thumbnail: getWordPicture(getElement(CONTAINERS, stepCount - 1)),
    itemCount: 4,
    items: createSamples(BELONGINGS, 4, random).map((nouns) => {
      const destinations = shuffleElements(containers, random);
      const steps = createRange(0, stepCount - 1).map((index) => ({
        noun: getElement(nouns, index),
        container: getElement(destinations, index),
      }));
      return {
        variant: 'groups',
        prompt: composeSpeech(
          'Masukkan',
          joinSteps(
            steps.map(({ noun, container }) => composeSpeech(noun, `ke dalam ${container}`)),
          ),
        ),
        tiles: nouns.map(createPictureCard),
        groups: containers.map((container) => ({
          label: createPictureCard(container),
          expectedValues: steps
            .filter((step) => step.container === container)
            .map(({ noun }) => noun),
        })),
      };
    }),
  };
}

/** Three movements to order; with a `stepCount` of 2, the first is already in its slot. */
export function buildMovementSteps(stepCount: 2 | 3, random: Random): ActivityContent<'sequence'> {
  return {
    type: 'sequence',
    thumbnail: createActionCard('lompat').visual,
    itemCount: 4,
    items: createSamples(ACTIONS, 3, random).map((actions) => {
      const character = pickElement(['sari', 'edo', 'qila'] as const, random);
      return {
        variant: 'ordering',
        prompt: composeSpeech(
          'Urutkan gerakannya:',
          joinSteps(actions.map((action) => composeSpeech(action))),
        ),
        cards: actions.map((action) => createActionCard(action, character)),
        givenIndexes: stepCount === 2 ? [0] : [],
      };
    }),
  };
}
