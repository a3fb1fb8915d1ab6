import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Dialog } from '@/components/Dialog';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { TextButton } from '@/components/TextButton';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useIsParentUnlocked } from '@/hooks/useIsParentUnlocked';
import { useProfiles } from '@/hooks/useProfiles';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { ChildList } from './ChildList';

/** The bar does not scroll, so its text scales less than the content. */
const MAX_FONT_SCALE = 1.3;

/** Names the child whose data a page shows, and switches to a sibling. Empty with one child. */
export function ChildSwitcher() {
  const { name, avatarId } = useActiveProfile();
  const isUnlocked = useIsParentUnlocked();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  if (useProfiles().length === 1) return null;

  return (
    <View style={styles.column}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`Menampilkan data ${name}. Ganti anak`}
        onPress={() => setIsDialogOpen(true)}
        style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
        testID="child-switcher"
      >
        <Avatar avatarId={avatarId} size={36} />
        <AppText
          variant="button"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Ganti
        </AppText>
        <ParentIcon name="chevron-down" size={18} color={colors.textSecondary} />
      </Pressable>
      {isDialogOpen && isUnlocked && (
        <Dialog title="Pilih anak" onClose={closeDialog} testID="child-switcher-dialog">
          <ChildList onActivate={closeDialog} />
          <TextButton variant="secondary" label="Tutup" onPress={closeDialog} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.parentContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.parentTarget,
    paddingLeft: spacing.small,
    paddingRight: spacing.inner,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  pressed: { backgroundColor: colors.borderStrong },
  name: { flex: 1 },
});
