import { createNotoSources } from '../pictureSource';

export default createNotoSources({
  ui_star: 'star',
  ui_flame: 'fire',
  ui_padlock: 'locked',
  ui_hand: 'backhand-index-pointing-up-medium-skin-tone',
});
