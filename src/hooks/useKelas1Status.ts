import { getKelas1Status, type Kelas1Status } from '@/progress/kelas1Status';
import { useProgress } from './useProgress';
import { useTierAccess } from './useTierAccess';

export function useKelas1Status(): Kelas1Status {
  const canAccessTier = useTierAccess();
  return getKelas1Status(useProgress(), canAccessTier('kelas1'));
}
