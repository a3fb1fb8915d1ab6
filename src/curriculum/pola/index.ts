import type { SubjectDefinition } from '../unitDefinition';
import { FIRST_PATTERNS } from './units/firstPatterns';
import { SAME_AND_DIFFERENT } from './units/sameAndDifferent';

export const POLA: SubjectDefinition = {
  skillLabels: {
    'visual-discrimination': 'Menemukan gambar yang sama dan berbeda',
    'pattern-ab': 'Meniru dan melanjutkan pola selang-seling',
  },
  units: [SAME_AND_DIFFERENT, FIRST_PATTERNS],
};
