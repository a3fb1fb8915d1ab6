import type { PageOptions } from '@/types/worksheets';
import { useActiveProfile } from './useActiveProfile';

export function usePageOptions(): PageOptions {
  const { name, handedness } = useActiveProfile();
  return { childName: name, isLeftHanded: handedness === 'left' };
}
