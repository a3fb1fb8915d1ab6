import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { StorageWarning } from '@/screens/system/StorageWarning';
import { ParentLockForm } from './ParentLockForm';

/**
 * Shows the lock in place of a parent screen, which stays mounted and so keeps its state.
 * A Modal has its own window, so a screen must render it only while `useIsParentUnlocked()`.
 */
export function ParentGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isUnlocked = useIsParentUnlocked();
  useDoubleTapGuard(isUnlocked);

  useEffect(() => {
    if (!isUnlocked) Keyboard.dismiss();
  }, [isUnlocked]);

  return (
    <>
      <View style={isUnlocked ? styles.visible : styles.hidden}>{children}</View>
      {isUnlocked && <StorageWarning />}
      {!isUnlocked && isFocused && (
        <ParentLockForm onBack={() => navigation.dispatch(StackActions.popToTop())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
