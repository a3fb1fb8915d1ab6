import type { Subject, SubjectId } from '@/types/catalog';

export const SUBJECTS: Record<SubjectId, Subject> = {
  baca: { id: 'baca', titleId: 'Baca', order: 1 },
  tulis: { id: 'tulis', titleId: 'Tulis', order: 2 },
  hitung: { id: 'hitung', titleId: 'Hitung', order: 3 },
  pola: { id: 'pola', titleId: 'Pola & Logika', order: 4 },
  permainan: { id: 'permainan', titleId: 'Permainan', order: 5 },
  kelas1: { id: 'kelas1', titleId: 'Kelas 1', order: 6 },
};

export const CORE_SUBJECT_IDS = ['baca', 'hitung', 'tulis', 'pola'] as const;

/** The subjects that have a tile on Child Home, in display order. */
export const HOME_SUBJECT_IDS: readonly SubjectId[] = [
  'baca',
  'tulis',
  'hitung',
  'pola',
  'permainan',
  'kelas1',
];
