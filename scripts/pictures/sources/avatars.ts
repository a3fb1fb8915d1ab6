import { AVATAR_IDS, type AvatarId } from '@/data/avatars';
import { drawIcon } from '../objectDrawing';
import { wrapSvg, type PictureSource } from '../pictureSource';
import { drawCircle } from '../svgElements';

const AVATAR_ART: Record<AvatarId, [iconName: string, backgroundColor: string]> = {
  cat: ['cat-face', '#7CC7F5'],
  rabbit: ['rabbit-face', '#F47C9B'],
  frog: ['frog', '#A58BF0'],
  panda: ['panda', '#7FD17B'],
  tiger: ['tiger-face', '#3FB8AB'],
  lion: ['lion', '#FFE3A8'],
  fox: ['fox', '#5B7FE0'],
  koala: ['koala', '#F0705C'],
};

export default AVATAR_IDS.map((avatarId): PictureSource => {
  const [iconName, backgroundColor] = AVATAR_ART[avatarId];
  return {
    key: `avatar_${avatarId}`,
    svg: wrapSvg(
      drawCircle(64, 64, 64, backgroundColor) +
        drawCircle(64, 64, 56, '#FFFFFF40') +
        drawIcon(iconName, 64, 63, 90),
    ),
  };
});
