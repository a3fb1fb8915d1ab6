import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { ParentLockForm } from './ParentLockForm';

/** Shows the lock in place of a parent screen, which stays mounted and so keeps its state. */
export function ParentGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isUnlocked = useStore(useStores().parentLock, (state) => state.isUnlocked);

  useEffect(() => {
    if (!isUnlocked) Keyboard.dismiss();
  }, [isUnlocked]);

  return (
    <>
      <View style={isUnlocked ? styles.visible : styles.hidden}>{children}</View>
      {!isUnlocked && isFocused && (
        <ParentLockForm onBack={() => navigation.dispatch(StackActions.popToTop())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
