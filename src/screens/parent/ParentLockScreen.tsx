import { StackActions, useNavigation } from '@react-navigation/native';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import type { ScreenProps } from '@/types/navigation';
import { ParentLockForm } from './ParentLockForm';

export function ParentLockScreen({ route }: ScreenProps<'ParentLock'>) {
  const navigation = useNavigation();
  const { caption } = useNarrationStatus();
  const { destination = 'ChildName', destinationParams } = route.params ?? {};
  return (
    <ParentLockForm
      caption={caption || undefined}
      onBack={() => navigation.goBack()}
      onUnlock={() => navigation.dispatch(StackActions.replace(destination, destinationParams))}
    />
  );
}
