import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { KELAS1_PARENT_NOTICE } from '@/data/kelas1/trial';
import { colors, spacing } from '@/theme/tokens';

/** At the default text size on a phone, without the bottom inset. */
export const PARENT_NOTICE_HEIGHT = 72;

/** Larger text would cover the map. The Store repeats the notice without a limit. */
const MAX_FONT_SCALE = 1.3;

export function ParentNotice() {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.small }]}
      testID="map-parent-notice"
    >
      <AppText variant="button" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Untuk Ayah dan Bunda
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {KELAS1_PARENT_NOTICE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    paddingTop: spacing.small,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
  },
  text: { textAlign: 'center' },
});
