import type { Clock } from '@/types/services';

export const systemClock: Clock = { getTime: () => Date.now() };
