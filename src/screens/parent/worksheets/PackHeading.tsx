import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { PACK_CALENDAR } from '@/data/packCalendar';
import { formatMonth } from '@/monthlyPacks/packList';
import { colors, radii, spacing } from '@/theme/tokens';
import type { MonthlyPack } from '@/types/monthlyPacks';
import { AccessBadge } from './AccessBadge';

export function PackHeading({ pack, isLocked }: { pack: MonthlyPack; isLocked: boolean }) {
  const calendarEntry = PACK_CALENDAR[pack.id];
  return (
    <View style={styles.row}>
      <View style={styles.cover}>
        <Picture pictureKey={calendarEntry?.pictureKey ?? 'krayon'} size={56} />
      </View>
      <View style={styles.text}>
        <AppText variant="overline" maxFontSizeMultiplier={1.5}>
          {formatMonth(pack.id)}
        </AppText>
        <AppText variant="section" maxFontSizeMultiplier={1.5}>
          {pack.theme}
        </AppText>
        {calendarEntry && <AppText variant="caption">{calendarEntry.occasions}</AppText>}
        {isLocked && <AccessBadge />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.inner },
  cover: { padding: spacing.small, borderRadius: radii.button, backgroundColor: colors.childPage },
  text: { flex: 1, gap: spacing.tiny },
});
