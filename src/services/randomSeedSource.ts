import type { SeedSource } from '@/types/services';

export const randomSeedSource: SeedSource = {
  createSeed: () => Math.floor(Math.random() * 2 ** 32),
};
