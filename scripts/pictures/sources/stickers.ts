import { STICKER_IDS } from '@/data/stickers';
import { createElement } from '@/worksheets/render/svgMarkup';
import { createDrawnSources } from '../objectDrawing';
import { wrapSvg } from '../pictureSource';
import { drawGroup, drawRect, drawStroke } from '../svgElements';
import { getWordDrawing } from '../wordPictures';

/** Thresholding the blurred alpha channel gives a rounded white border; a second blur its shadow. */
const DIE_CUT_FILTER = `<filter id="dieCut" filterUnits="userSpaceOnUse" x="0" y="0" width="128" height="128" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="3.4"/>
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 60 -2" result="border"/>
  <feGaussianBlur stdDeviation="1.7"/>
  <feOffset dy="1.8"/>
  <feColorMatrix values="0 0 0 0 0.06  0 0 0 0 0.16  0 0 0 0 0.26  0 0 0 0.4 0" result="shadow"/>
  <feMerge><feMergeNode in="shadow"/><feMergeNode in="border"/><feMergeNode in="SourceGraphic"/></feMerge>
</filter>`;

function drawSticker(stickerId: string): string {
  return createElement(
    'g',
    { filter: 'url(#dieCut)' },
    drawGroup({ x: 12, y: 11, scale: 104 / 128 }, getWordDrawing(stickerId)),
  );
}

export default [
  ...STICKER_IDS.map((stickerId) => ({
    key: `sticker_${stickerId}`,
    svg: wrapSvg(DIE_CUT_FILTER + drawSticker(stickerId)),
  })),
  ...createDrawnSources({
    ui_album: [
      DIE_CUT_FILTER,
      drawRect(14, 10, 104, 114, '#563AA6', 14),
      drawRect(20, 100, 94, 19, '#FFF8E7', 8),
      drawRect(14, 4, 104, 108, '#8E6FE8', 14),
      drawStroke('M8 26H22M8 47H22M8 68H22M8 89H22', '#F2A516', 7),
      drawGroup({ x: 17, y: 17, scale: 0.74, rotation: -7 }, drawSticker('kucing')),
    ],
  }),
];
