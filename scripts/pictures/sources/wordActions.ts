import { createNotoSources } from '../pictureSource';

export default createNotoSources({
  berenang: 'person-swimming-medium-skin-tone',
  berjalan: 'woman-walking-medium-skin-tone',
  berlari: 'man-running-medium-skin-tone',
  bersepeda: 'woman-biking-medium-skin-tone',
  memasak: 'cooking',
  menangis: 'loudly-crying-face',
  menulis: 'writing-hand-medium-skin-tone',
  tertawa: 'grinning-squinting-face',
});
