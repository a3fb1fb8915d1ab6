import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from '../AppText';

interface FieldProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A control between its label and its hint. */
export function Field({ label, hint, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="overline">{label}</AppText>
      {children}
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.small, paddingBottom: spacing.tiny } });
