import { COLORING_PICTURES } from '@/data/coloringPictures';
import { drawSampleColoring } from '@/data/coloringPictures/drawColoring';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import { COLORING_LINES } from '@/data/narration/lines/coloring';
import type { ActivityContent } from '@/types/activity';
import type { ColoringPicture } from '@/types/items/colour';
import { getCyclicElement, getElement } from '@/utils/array';
import type { GameDefinition, LevelDefinition } from './gameDefinition';

const PRAISE_TEXTS = [
  'Wah, indah sekali warnanya!',
  'Aku suka warna pilihanmu!',
  'Gambarmu bagus sekali!',
];

function buildActivity(picture: ColoringPicture, pictureIndex: number): ActivityContent {
  return {
    type: 'colour',
    thumbnail: drawSampleColoring(picture),
    items: [
      {
        variant: 'free',
        picture,
        prompt: [
          createLineClip('Ayo, warnai gambar'),
          createWordClip(picture.name),
          COLORING_LINES.tapPicture,
        ],
        praise: createLineClip(getCyclicElement(PRAISE_TEXTS, pictureIndex)),
      },
    ],
    isOrdered: true,
    skipsExample: true,
    isHandGuided: picture === COLORING_PICTURES[1][0],
  };
}

function createLevel(
  levelNumber: keyof typeof COLORING_PICTURES,
  titleId: string,
  homeIdea: string,
): LevelDefinition {
  const pictures = COLORING_PICTURES[levelNumber];
  return {
    titleId,
    homeIdea,
    skillIds: ['free-coloring'],
    thumbnail: drawSampleColoring(getElement(pictures, 0)),
    activities: Object.fromEntries(
      pictures.map((picture, index) => [picture.slug, () => buildActivity(picture, index)]),
    ),
  };
}

export const COLORING_GAME: GameDefinition = {
  id: 'coloring',
  skillLabels: { 'free-coloring': 'Mengenal nama warna sambil mewarnai' },
  levels: [
    createLevel(
      1,
      'Warna Pertamaku',
      'Ajak anak mencari tiga benda merah di rumah. Ulangi dengan warna pilihannya.',
    ),
    createLevel(
      2,
      'Warna di Sekitarku',
      'Kumpulkan daun dan bunga yang gugur. Kelompokkan bersama menurut warnanya.',
    ),
    createLevel(
      3,
      'Warna-warni',
      'Campur dua pewarna makanan dalam segelas air. Minta anak menebak warna barunya.',
    ),
    createLevel(
      4,
      'Pelukis Cilik',
      'Gambarlah rumah bersama anak. Biarkan ia mewarnainya, lalu pajang di dinding.',
    ),
  ],
};
