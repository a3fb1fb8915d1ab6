import type { SubjectDefinition } from '../unitDefinition';
import { UP_TO_FIVE } from './units/upToFive';
import { UP_TO_THREE } from './units/upToThree';

export const HITUNG: SubjectDefinition = {
  skillLabels: {
    'one-to-one-counting': 'Menghitung benda satu per satu',
    cardinality: 'Menyebut banyak benda setelah menghitung',
    'numeral-recognition': 'Mengenal angka 1 sampai 5',
  },
  units: [UP_TO_THREE, UP_TO_FIVE],
};
