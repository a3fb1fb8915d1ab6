import type { SubjectId } from '@/types/catalog';
import { HITUNG } from './hitung';
import { POLA } from './pola';
import type { SubjectDefinition } from './unitDefinition';

export const SUBJECT_DEFINITIONS: readonly [SubjectId, SubjectDefinition][] = [
  ['hitung', HITUNG],
  ['pola', POLA],
];
