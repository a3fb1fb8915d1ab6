import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';

interface DialogProps {
  title: string;
  /** Called by the hardware back button. */
  onClose: () => void;
  testID?: string;
  children: ReactNode;
}

/** A modal card, shown while mounted. */
export function Dialog({ title, onClose, testID, children }: DialogProps) {
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <DoubleTapGuard>
        <SafeAreaView style={styles.scrim}>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            <Card style={styles.card} testID={testID}>
              <AppText variant="section" accessibilityRole="header">
                {title}
              </AppText>
              {children}
            </Card>
          </ScrollView>
        </SafeAreaView>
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
