import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '../AppText';
import { ParentIcon, type ParentIconName } from './ParentIcon';

/** "Penggunaan" must fit between the icon and the chevron at 320 px. */
const MAX_TITLE_SCALE = 1.8;

interface LinkRowProps {
  title: string;
  description?: string;
  icon?: ParentIconName;
  /** Set it if the row expands content below itself instead of opening a screen. */
  isExpanded?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
  testID?: string;
  /** Shown below the description. */
  children?: ReactNode;
}

/** A row inside a `Section` or a `Card`. */
export function LinkRow(props: LinkRowProps) {
  const { title, description, icon, isExpanded, isDestructive, onPress, testID } = props;
  const color = isDestructive ? colors.danger : colors.text;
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
          <ParentIcon name={icon} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="button" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={{ color }}>
          {title}
        </AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
        {props.children ? <View style={styles.accessory}>{props.children}</View> : null}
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
  accessory: { paddingTop: spacing.small },
});
