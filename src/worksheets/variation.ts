import type { PageDefinition } from '@/types/worksheets';

export function hasVariations(page: PageDefinition) {
  return 'seed' in page;
}

/** `page` with other counts, pairs or walls; unchanged if `seed` is undefined. */
export function applyVariation(page: PageDefinition, seed: number | undefined): PageDefinition {
  return hasVariations(page) && seed !== undefined ? { ...page, seed } : page;
}
