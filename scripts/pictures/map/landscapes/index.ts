import type { SubjectId } from '@/types/catalog';
import type { Landscape } from '../landscape';
import { BACA_LANDSCAPE } from './baca';
import { HITUNG_LANDSCAPE } from './hitung';
import { KELAS1_LANDSCAPE } from './kelas1';
import { PERMAINAN_LANDSCAPE } from './permainan';
import { POLA_LANDSCAPE } from './pola';
import { TULIS_LANDSCAPE } from './tulis';

export const LANDSCAPES: Record<SubjectId, Landscape> = {
  baca: BACA_LANDSCAPE,
  tulis: TULIS_LANDSCAPE,
  hitung: HITUNG_LANDSCAPE,
  pola: POLA_LANDSCAPE,
  permainan: PERMAINAN_LANDSCAPE,
  kelas1: KELAS1_LANDSCAPE,
};
