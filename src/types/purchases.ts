import type { UnitTier } from './catalog';

export type Tier = UnitTier | 'subscription';

export const PRODUCT_IDS = ['full', 'kelas1', 'worksheets_monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];
