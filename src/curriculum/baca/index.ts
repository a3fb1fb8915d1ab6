import type { SubjectDefinition } from '../unitDefinition';
import { FIRST_SOUND_UNITS } from './units/firstSounds';

export const BACA: SubjectDefinition = {
  skillLabels: {
    'vowel-recognition': 'Mengenal huruf a, i, u, e, o',
    'letter-sound': 'Mengenal huruf dan bunyinya',
    'cv-blending': 'Membaca suku kata seperti ma, si, bu',
    'syllable-segmentation': 'Memenggal kata menjadi suku kata',
  },
  units: FIRST_SOUND_UNITS,
};
