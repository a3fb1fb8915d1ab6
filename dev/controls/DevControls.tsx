import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { colors, sizes, spacing } from '@/theme/tokens';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { NetworkSection } from './NetworkSection';
import { OrderSections } from './OrderSections';
import { PackSection } from './PackSection';
import { ReinstallSection } from './ReinstallSection';
import { SampleHistorySection } from './SampleHistorySection';
import { VolumeSection } from './VolumeSection';

interface DevControlsProps {
  onClose: () => void;
  /** Relaunches the app, so that it reads storage again. */
  onRestart: () => void;
}

export function DevControls({ onClose, onRestart }: DevControlsProps) {
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.page} testID="dev-controls">
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" accessibilityRole="header">
            Dev controls
          </AppText>
          <TextButton label="Open the app" onPress={onClose} testID="dev-close" />
          <VolumeSection />
          <ClockSection />
          <NetworkSection />
          <BillingSection />
          <OrderSections />
          <PackSection />
          <SampleHistorySection onRestart={onRestart} />
          <ReinstallSection onRestart={onRestart} />
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.parentContentWidth,
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
});
