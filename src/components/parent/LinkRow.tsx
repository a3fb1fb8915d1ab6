import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '../AppText';
import { ParentIcon, type ParentIconName } from './ParentIcon';

interface LinkRowProps {
  title: string;
  description?: string;
  icon?: ParentIconName;
  /** Set it if the row expands content below itself instead of opening a screen. */
  isExpanded?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A row inside a `Section` or a `Card`. */
export function LinkRow({ title, description, icon, isExpanded, onPress, testID }: LinkRowProps) {
  const expansionIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={description ? `${title}. ${description}` : title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID={testID}
    >
      {icon && (
        <View style={styles.iconTile}>
          <ParentIcon name={icon} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      <ParentIcon
        name={isExpanded === undefined ? 'chevron-forward' : expansionIcon}
        size={18}
        color={colors.textSecondary}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    minHeight: sizes.parentTarget,
    marginHorizontal: -spacing.small,
    marginVertical: -spacing.tiny,
    padding: spacing.small,
    borderRadius: radii.button,
  },
  pressed: { backgroundColor: colors.track },
  iconTile: {
    padding: spacing.small,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
