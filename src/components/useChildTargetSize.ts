import { useWindowDimensions } from 'react-native';
import { getChildTargetSize } from '@/theme/childTargetSize';

export function useChildTargetSize(): number {
  return getChildTargetSize(useWindowDimensions());
}
