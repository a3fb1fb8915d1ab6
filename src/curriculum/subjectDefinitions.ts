import type { SubjectId } from '@/types/catalog';
import { BACA } from './baca';
import { HITUNG } from './hitung';
import { KELAS1 } from './kelas1';
import { PERMAINAN } from './permainan';
import { POLA } from './pola';
import { TULIS } from './tulis';
import type { SubjectDefinition } from './unitDefinition';

export const SUBJECT_DEFINITIONS: readonly [SubjectId, SubjectDefinition][] = [
  ['baca', BACA],
  ['tulis', TULIS],
  ['hitung', HITUNG],
  ['pola', POLA],
  ['permainan', PERMAINAN],
  ['kelas1', KELAS1],
];
