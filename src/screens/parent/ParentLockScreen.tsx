import { StackActions, useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/types/navigation';
import { ParentLockForm } from './ParentLockForm';

export function ParentLockScreen({ route }: ScreenProps<'ParentLock'>) {
  const navigation = useNavigation();
  const { destination = 'ChildName', destinationParams } = route.params ?? {};
  return (
    <ParentLockForm
      onBack={() => navigation.goBack()}
      onUnlock={() => navigation.dispatch(StackActions.replace(destination, destinationParams))}
    />
  );
}
