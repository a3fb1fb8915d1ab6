import { DOT_PICTURES } from '@/data/dotPictures';
import { drawFinishedPicture } from '@/data/dotPictures/dotGeometry';
import type { ActivityContent } from '@/types/activity';
import type { DotPicture } from '@/types/items/dots';
import { createRange, getElement } from '@/utils/array';
import { createDotsItem } from '../common/dots';
import type { GameDefinition, LevelDefinition } from './gameDefinition';

function buildActivity(picture: DotPicture, dotCount: number): ActivityContent {
  return {
    type: 'dots',
    thumbnail: drawFinishedPicture(picture),
    items: [createDotsItem(picture, createRange(1, dotCount))],
    isOrdered: true,
    skipsExample: true,
    isHandGuided: picture === DOT_PICTURES[5][0],
  };
}

function createLevel(
  dotCount: keyof typeof DOT_PICTURES,
  titleId: string,
  homeIdea: string,
): LevelDefinition {
  const pictures = DOT_PICTURES[dotCount];
  return {
    titleId,
    homeIdea,
    skillIds: [dotCount <= 10 ? 'dot-joining-to-ten' : 'dot-joining-to-twenty'],
    thumbnail: drawFinishedPicture(getElement(pictures, 0)),
    activities: Object.fromEntries(
      pictures.map((picture) => [picture.slug, () => buildActivity(picture, dotCount)]),
    ),
  };
}

export const DOTS_GAME: GameDefinition = {
  id: 'dots',
  skillLabels: {
    'dot-joining-to-ten': 'Menyambung titik sesuai urutan 1–10',
    'dot-joining-to-twenty': 'Menyambung titik sesuai urutan 1–20',
  },
  levels: [
    createLevel(
      5,
      'Lima Titik',
      'Tulis angka 1–5 di lima kartu. Acak, lalu minta anak mengurutkan kartu angka itu.',
    ),
    createLevel(
      10,
      'Sepuluh Titik',
      'Tulis angka 1–10 dengan kapur di halaman. Ajak anak melompat sesuai urutannya.',
    ),
    createLevel(
      15,
      'Lima Belas Titik',
      'Tulis angka 1–15 pada potongan kertas dan sebar di lantai. Minta anak menyambungnya dengan tali.',
    ),
    createLevel(
      20,
      'Dua Puluh Titik',
      'Ambil kalender bekas. Minta anak menarik garis dari tanggal 1 sampai 20 sambil menyebutnya.',
    ),
  ],
};
