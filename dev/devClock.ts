import { millisecondsInDay } from 'date-fns/constants';
import { systemClock } from '@/services/systemClock';
import type { Clock } from '@/types/services';
import { devSettings } from './devSettings';

export const devClock: Clock = {
  getTime: () => systemClock.getTime() + devSettings.getState().clockOffsetDays * millisecondsInDay,
};
