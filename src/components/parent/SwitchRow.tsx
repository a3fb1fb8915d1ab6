import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, palettes, sizes, spacing } from '@/theme/tokens';
import { AppText } from '../AppText';

interface SwitchRowProps {
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function SwitchRow({ title, description, value, onChange, testID }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      {/* The label enlarges the touch target. Screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </Pressable>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palettes.locked.edge, true: palettes.action.base }}
        thumbColor={colors.card}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  label: { flex: 1, justifyContent: 'center', minHeight: sizes.parentTarget },
});
