import type { SubjectDefinition } from '../unitDefinition';
import { ADD_TO_FIVE, ADD_TO_TEN } from './units/addition';
import { FIVE_AND_MORE } from './units/fiveAndMore';
import { BONDS_TO_FIVE, BONDS_TO_TEN } from './units/numberBonds';
import { ORDER_TO_TEN, ORDER_TO_TWENTY } from './units/numberOrder';
import { NUMERAL_COMPARISON } from './units/numeralComparison';
import { PLANE_SHAPES } from './units/planeShapes';
import { QUANTITY_COMPARISON } from './units/quantityComparison';
import { SET_PRODUCTION } from './units/setProduction';
import { SIZE_COMPARISON } from './units/sizeComparison';
import { SOLID_SHAPES } from './units/solidShapes';
import { SUBITIZING } from './units/subitizing';
import { SUBTRACT_TO_FIVE, SUBTRACT_TO_TEN } from './units/subtraction';
import { UP_TO_FIFTEEN, UP_TO_TWENTY } from './units/teens';
import { TENS_AND_ONES } from './units/tensAndOnes';
import { UP_TO_FIVE } from './units/upToFive';
import { UP_TO_TEN } from './units/upToTen';
import { UP_TO_THREE } from './units/upToThree';
import { WORD_PROBLEMS } from './units/wordProblems';
import { ZERO } from './units/zero';

export const HITUNG: SubjectDefinition = {
  skillLabels: {
    'one-to-one-counting': 'Menghitung benda satu per satu',
    cardinality: 'Menyebut banyaknya benda setelah menghitung',
    'numeral-recognition': 'Mengenal angka 1 sampai 5',
    'plane-shapes': 'Mengenal lingkaran, segitiga, persegi, dan persegi panjang',
    'size-comparison': 'Membandingkan besar, panjang, dan tinggi benda',
    subitizing: 'Mengenali 1 sampai 5 benda dalam sekali lihat',
    'quantity-comparison': 'Membedakan lebih banyak, lebih sedikit, dan sama banyak',
    'counting-to-ten': 'Menghitung benda dan mengenal angka sampai 10',
    'zero-concept': 'Memahami bahwa nol berarti tidak ada',
    'set-production': 'Mengambil benda sebanyak yang diminta',
    'number-ordering': 'Mengurutkan bilangan maju dan mundur',
    'numeral-comparison': 'Menentukan bilangan yang lebih besar atau lebih kecil',
    'number-bonds': 'Mengurai bilangan, misalnya 5 menjadi 2 dan 3',
    'picture-addition': 'Menjumlahkan dengan benda dan gambar',
    'picture-subtraction': 'Mengurangi dengan benda dan gambar',
    'conceptual-subitizing': 'Mengenali 6 sampai 10 sebagai lima dan beberapa lagi',
    'solid-shapes': 'Mengenal bola, kubus, tabung, dan kerucut',
    'word-problems': 'Menjawab soal cerita tambah dan kurang',
    'teen-numbers': 'Mengenal bilangan 11 sampai 20',
    'place-value': 'Memahami puluhan dan satuan sampai 50',
  },
  units: [
    UP_TO_THREE,
    UP_TO_FIVE,
    PLANE_SHAPES,
    SIZE_COMPARISON,
    SUBITIZING,
    QUANTITY_COMPARISON,
    UP_TO_TEN,
    ZERO,
    SET_PRODUCTION,
    ORDER_TO_TEN,
    NUMERAL_COMPARISON,
    BONDS_TO_FIVE,
    ADD_TO_FIVE,
    SUBTRACT_TO_FIVE,
    FIVE_AND_MORE,
    BONDS_TO_TEN,
    SOLID_SHAPES,
    ADD_TO_TEN,
    SUBTRACT_TO_TEN,
    WORD_PROBLEMS,
    UP_TO_FIFTEEN,
    UP_TO_TWENTY,
    ORDER_TO_TWENTY,
    TENS_AND_ONES,
  ],
};
