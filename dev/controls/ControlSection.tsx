import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/theme/tokens';

interface ControlSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function ControlSection({ title, description, children }: ControlSectionProps) {
  return (
    <Card>
      <AppText variant="section" accessibilityRole="header">
        {title}
      </AppText>
      <AppText variant="body">{description}</AppText>
      <View style={styles.controls}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
});
