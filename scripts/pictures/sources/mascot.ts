import { drawMascot, MASCOT_POSES, MASCOT_SIZE } from '../mascot';
import { wrapSvg, type PictureSource } from '../pictureSource';

export default MASCOT_POSES.map((pose): PictureSource => ({
  key: `mascot_${pose}`,
  svg: wrapSvg(drawMascot(pose), MASCOT_SIZE),
  width: 512,
}));
