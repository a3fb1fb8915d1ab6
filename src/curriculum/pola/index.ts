import type { SubjectDefinition } from '../unitDefinition';
import { CATEGORY_GROUPS } from './units/categories';
import { COLOR_AND_SHAPE } from './units/colorAndShape';
import { FIRST_PATTERNS } from './units/firstPatterns';
import { GROWING_PATTERNS } from './units/growingPatterns';
import { PATTERN_GAPS } from './units/patternGaps';
import { AVOID_OBSTACLES, FIX_THE_STEPS, ROBOT_ADVENTURE } from './units/robot';
import { SAME_AND_DIFFERENT } from './units/sameAndDifferent';
import { SHORT_TO_LONG } from './units/shortToLong';
import { SMALL_TO_LARGE } from './units/smallToLarge';
import { TRIPLE_PATTERNS } from './units/triplePatterns';
import { TWIN_PATTERNS } from './units/twinPatterns';
import { TWO_ATTRIBUTES } from './units/twoAttributes';

export const POLA: SubjectDefinition = {
  skillLabels: {
    'visual-discrimination': 'Menemukan gambar yang sama dan berbeda',
    'pattern-ab': 'Meniru dan melanjutkan pola selang-seling',
    'attribute-classification': 'Mengelompokkan menurut warna atau bentuk',
    seriation: 'Mengurutkan menurut besar, panjang, dan tinggi',
    'pattern-aab-abb': 'Melanjutkan pola kembar (apel, apel, pisang)',
    'category-classification': 'Mengelompokkan benda menurut jenisnya',
    'pattern-abc': 'Melanjutkan pola tiga benda',
    'pattern-completion': 'Melengkapi bagian pola yang hilang',
    'multi-attribute-classification': 'Memperhatikan dua ciri sekaligus',
    'growing-pattern': 'Melanjutkan pola yang bertambah atau berkurang',
    'command-sequencing': 'Menyusun perintah langkah demi langkah',
    'route-planning': 'Merencanakan jalan yang menghindari rintangan',
    'sequence-debugging': 'Menemukan dan memperbaiki langkah yang keliru',
  },
  units: [
    SAME_AND_DIFFERENT,
    FIRST_PATTERNS,
    COLOR_AND_SHAPE,
    SMALL_TO_LARGE,
    TWIN_PATTERNS,
    CATEGORY_GROUPS,
    TRIPLE_PATTERNS,
    PATTERN_GAPS,
    SHORT_TO_LONG,
    TWO_ATTRIBUTES,
    GROWING_PATTERNS,
    ROBOT_ADVENTURE,
    AVOID_OBSTACLES,
    FIX_THE_STEPS,
  ],
};
