import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { ChildIcon } from '@/components/ChildIcon';
import { RaisedButton } from '@/components/RaisedButton';
import { colors, palettes, radii, sizes, spacing } from '@/theme/tokens';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ICON_SIZE = 28;

interface NumberPadProps {
  disabled: boolean;
  hasInput: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function NumberPad({ disabled, hasInput, onDigit, onDelete, onSubmit }: NumberPadProps) {
  const keyProps = { radius: radii.button, depth: 3, palette: palettes.neutral, style: styles.key };

  function renderDigitKey(digit: string) {
    return (
      <RaisedButton
        key={digit}
        {...keyProps}
        accessibilityLabel={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        testID={`parent-lock-key-${digit}`}
      >
        <AppText variant="title">{digit}</AppText>
      </RaisedButton>
    );
  }

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <RaisedButton
          {...keyProps}
          accessibilityLabel="Hapus angka"
          disabled={disabled || !hasInput}
          onPress={onDelete}
          testID="parent-lock-delete"
        >
          <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
            <Path
              d="M8.5 5H21.5V19H8.5L2 12ZM11.5 9L17.5 15M17.5 9L11.5 15"
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </RaisedButton>
        {renderDigitKey('0')}
        <RaisedButton
          {...keyProps}
          palette={palettes.action}
          accessibilityLabel="Buka kunci"
          disabled={disabled || !hasInput}
          onPress={onSubmit}
          testID="parent-lock-submit"
        >
          <ChildIcon name="check" size={ICON_SIZE} color={palettes.action.text} />
        </RaisedButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, maxHeight: 330, gap: spacing.small },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.small },
  key: { flex: 1, minHeight: sizes.parentTarget },
});
