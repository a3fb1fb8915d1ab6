import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { colors, spacing } from '@/theme/tokens';

interface ParentFormPageProps {
  title: string;
  onBack: () => void;
  /** The back button gets `<testID>-back`. */
  testID: string;
  children: ReactNode;
}

/** A narrow, keyboard-safe page. Its back button is child-sized, since a child can get here. */
export function ParentFormPage({ title, onBack, testID, children }: ParentFormPageProps) {
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <SafeAreaView style={styles.page}>
        <View style={styles.header}>
          <RoundButton
            icon="back"
            accessibilityLabel="Kembali"
            onPress={onBack}
            testID={`${testID}-back`}
          />
          <AppText variant="section" accessibilityRole="header" style={styles.title}>
            {title}
          </AppText>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: spacing.inner,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.inner,
  },
});
