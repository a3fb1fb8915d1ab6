import { createNotoSources, getNotoBody, wrapSvg } from '../pictureSource';

const SOUND_WAVES =
  '<path d="M40 50q8 14 0 28M25 42q12 22 0 44M10 34q16 30 0 60" fill="none" stroke="#E8604C" stroke-width="6" stroke-linecap="round"/>';

export default [
  {
    key: 'baca_listening',
    svg: wrapSvg(
      `${SOUND_WAVES}<g transform="translate(36 12) scale(.8)">${getNotoBody('ear-medium-skin-tone')}</g>`,
    ),
  },
  ...createNotoSources({
    baca_thumbs_up: 'thumbs-up-medium-skin-tone',
    baca_thumbs_down: 'thumbs-down-medium-skin-tone',
  }),
];
