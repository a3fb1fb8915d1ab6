import type { SubjectId } from '@/types/catalog';

export const LEVEL_IDS = ['preschool', 'tkA', 'tkB'] as const;

export type LevelId = (typeof LEVEL_IDS)[number];

interface Level {
  /** The Indonesian label, for parents. */
  label: string;
  /** The `order` of the unit at which daily sessions start; 1 by default. */
  firstUnitOrders: Partial<Record<SubjectId, number>>;
}

/** Baca skips little at any level, because each unit teaches letters that later ones print. */
export const LEVELS: Record<LevelId, Level> = {
  preschool: { label: '3–4 tahun', firstUnitOrders: {} },
  tkA: { label: 'TK A', firstUnitOrders: { tulis: 2, hitung: 2, pola: 2 } },
  tkB: { label: 'TK B', firstUnitOrders: { baca: 2, tulis: 5, hitung: 7, pola: 5 } },
};
