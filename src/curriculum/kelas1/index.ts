import type { SubjectDefinition } from '../unitDefinition';
import { CAUSES } from './lessons/causes';
import { COMPARE_AND_ORDER } from './lessons/compareAndOrder';
import { DAYS_AND_TIMES } from './lessons/daysAndTimes';
import { FRACTIONS } from './lessons/fractions';
import { INSTRUCTIONS } from './lessons/instructions';
import { MEASURING } from './lessons/measuring';
import { NUMBERS_TO_HUNDRED } from './lessons/numbersToHundred';
import { PICTOGRAMS } from './lessons/pictograms';
import { SPATIAL_LANGUAGE } from './lessons/positions';
import { SCHOOL_READING } from './lessons/schoolReading';
import { EVERYDAY_STORIES } from './lessons/stories';
import { SUMS_TO_TWENTY } from './lessons/sumsToTwenty';

export const KELAS1: SubjectDefinition = {
  skillLabels: {
    'listening-comprehension': 'Menyimak cerita dan menjawab pertanyaan',
    'instruction-following': 'Mengikuti petunjuk satu sampai tiga langkah',
    'spatial-language': 'Memahami letak: atas, bawah, kiri, kanan',
    'functional-reading': 'Membaca label, tanda, dan pesan di sekolah',
    'causal-inference': 'Mencari sebab dan menebak akibat',
    'counting-to-hundred': 'Menghitung dan membaca bilangan sampai 100',
    'two-digit-comparison': 'Membandingkan dan mengurutkan bilangan sampai 100',
    'arithmetic-to-twenty': 'Menambah dan mengurangi sampai 20',
    'unit-fractions': 'Mengenal setengah dan seperempat',
    'nonstandard-measurement': 'Mengukur panjang dan berat dengan benda sehari-hari',
    'time-ordering': 'Mengenal urutan hari, waktu, dan jam',
    'pictogram-reading': 'Membaca dan membuat diagram gambar',
  },
  units: [
    EVERYDAY_STORIES,
    INSTRUCTIONS,
    SPATIAL_LANGUAGE,
    SCHOOL_READING,
    CAUSES,
    NUMBERS_TO_HUNDRED,
    COMPARE_AND_ORDER,
    SUMS_TO_TWENTY,
    FRACTIONS,
    MEASURING,
    DAYS_AND_TIMES,
    PICTOGRAMS,
  ],
};
