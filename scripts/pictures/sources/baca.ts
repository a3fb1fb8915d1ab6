import { createDrawnSources } from '../objectDrawing';
import { createNotoSources, getNotoBody } from '../pictureSource';
import { drawGroup, drawStroke } from '../svgElements';

export default [
  ...createDrawnSources({
    baca_listening: [
      drawStroke('M40 50q8 14 0 28M25 42q12 22 0 44M10 34q16 30 0 60', '#E8604C', 6),
      drawGroup({ x: 36, y: 12, scale: 0.8 }, getNotoBody('ear-medium-skin-tone')),
    ],
  }),
  ...createNotoSources({
    baca_thumbs_up: 'thumbs-up-medium-skin-tone',
    baca_thumbs_down: 'thumbs-down-medium-skin-tone',
  }),
];
