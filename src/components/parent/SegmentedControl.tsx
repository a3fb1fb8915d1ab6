import { Pressable, StyleSheet, View } from 'react-native';
import { colors, palettes, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '../AppText';

/** More options than this are laid out three to a row. */
const MAX_ROW_LENGTH = 4;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each option gets `<testID>-<value>`. */
  testID: string;
}

/** One choice among a few, side by side. The options wrap when the text is large. */
export function SegmentedControl<Value extends string | number | null>(
  props: SegmentedControlProps<Value>,
) {
  const { accessibilityLabel, options, onChange, testID } = props;
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.row}>
      {options.map(({ value, label }) => (
        <Pressable
          key={label}
          testID={`${testID}-${value}`}
          role="radio"
          aria-checked={value === props.value}
          onPress={() => onChange(value)}
          style={({ pressed }) => [
            styles.option,
            options.length > MAX_ROW_LENGTH && styles.gridOption,
            pressed && styles.pressed,
            value === props.value && styles.selected,
          ]}
        >
          <AppText variant="button" style={value === props.value && styles.selectedLabel}>
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.parentTarget,
    paddingHorizontal: spacing.inner,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  gridOption: { minWidth: '25%', paddingHorizontal: spacing.tiny },
  pressed: { backgroundColor: colors.track },
  selected: { borderColor: palettes.action.edge, backgroundColor: palettes.action.base },
  selectedLabel: { color: palettes.action.text },
});
