import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { RaisedButton } from '@/components/RaisedButton';
import { palettes, radii, sizes, spacing } from '@/theme/tokens';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function PageStepper({ pageIndex, pageCount, onChange }: PageStepperProps) {
  const renderButton = (direction: 'back' | 'forward', label: string, targetIndex: number) => (
    <RaisedButton
      accessibilityLabel={label}
      palette={palettes.neutral}
      radius={radii.small}
      depth={3}
      contentStyle={styles.button}
      disabled={targetIndex < 0 || targetIndex >= pageCount}
      onPress={() => onChange(targetIndex)}
      testID={`worksheet-page-${direction}`}
    >
      <ParentIcon name={`chevron-${direction}`} />
    </RaisedButton>
  );
  return (
    <View style={styles.row}>
      {renderButton('back', 'Halaman sebelumnya', pageIndex - 1)}
      <AppText
        variant="button"
        aria-live="polite"
        style={styles.label}
        testID="worksheet-page-number"
      >
        Halaman {pageIndex + 1} dari {pageCount}
      </AppText>
      {renderButton('forward', 'Halaman berikutnya', pageIndex + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  button: { width: sizes.parentTarget, height: sizes.parentTarget },
  label: { flex: 1, textAlign: 'center' },
});
