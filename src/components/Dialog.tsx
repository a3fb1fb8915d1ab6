import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { colors, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useSafeAreaPadding } from './useSafeAreaPadding';

/** The ids of the mounted dialogs. iOS fails to present a Modal while another is presented. */
const queueStore = createStore<readonly string[]>(() => []);

function useIsFirstInQueue(): boolean {
  const dialogId = useId();
  useEffect(() => {
    queueStore.setState((ids) => [...ids, dialogId], true);
    return () => queueStore.setState((ids) => ids.filter((id) => id !== dialogId), true);
  }, [dialogId]);
  return useStore(queueStore, (ids) => ids[0] === dialogId);
}

interface DialogProps {
  title: string;
  /** Called by Android's system back and VoiceOver's escape gesture. */
  onClose: () => void;
  testID?: string;
  children: ReactNode;
}

/** A modal card, shown while mounted, after every dialog that was mounted before it. */
export function Dialog({ title, onClose, testID, children }: DialogProps) {
  const safeAreaPadding = useSafeAreaPadding();
  // A focused field would keep the keyboard over the card, and the first tap would only blur it.
  useEffect(() => Keyboard.dismiss(), []);
  if (!useIsFirstInQueue()) return null;
  return (
    <Modal
      accessibilityLabel={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // On iOS, a Modal that is fading out still counts as presented.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <DoubleTapGuard>
        <View onAccessibilityEscape={onClose} style={[styles.scrim, safeAreaPadding]}>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            <Card style={styles.card} testID={testID}>
              <AppText variant="section" accessibilityRole="header">
                {title}
              </AppText>
              {children}
            </Card>
          </ScrollView>
        </View>
      </DoubleTapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  card: { width: '100%', maxWidth: 440, padding: spacing.large },
});
