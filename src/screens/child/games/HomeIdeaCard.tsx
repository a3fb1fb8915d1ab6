import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { ChildIcon } from '@/components/ChildIcon';
import { Dialog } from '@/components/Dialog';
import { Picture } from '@/components/Picture';
import { RoundButton } from '@/components/RoundButton';
import { colors, palettes, radii, shadows, sizes, spacing } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';

/** The height that the card takes from the map at the default text size, without the bottom inset. */
export const HOME_IDEA_CARD_HEIGHT = 64;

/** Larger text would cover the map. The dialog's text scales without a limit. */
const MAX_FONT_SCALE = 1.3;

interface HomeIdeaCardProps {
  levels: readonly Unit[];
  currentLevel: Unit;
}

/** Shows a parent the screen-free idea of `currentLevel`, and those of all `levels` when pressed. */
export function HomeIdeaCard({ levels, currentLevel }: HomeIdeaCardProps) {
  const insets = useSafeAreaInsets();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`Main di Rumah. ${currentLevel.homeIdea} Lihat ide untuk semua tingkat`}
        onPress={() => setIsDialogOpen(true)}
        style={({ pressed }) => [
          styles.card,
          { paddingBottom: insets.bottom + spacing.small },
          pressed && styles.pressed,
        ]}
        testID="home-idea-card"
      >
        <View style={styles.row}>
          <Picture pictureKey="rumah" size={40} />
          <View style={styles.texts}>
            <AppText variant="button" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Main di Rumah
            </AppText>
            <AppText variant="caption" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {currentLevel.homeIdea}
            </AppText>
          </View>
          <ChildIcon name="next" size={18} color={colors.textSecondary} />
        </View>
      </Pressable>
      {isDialogOpen && (
        <Dialog title="Main di Rumah" onClose={closeDialog} testID="home-idea-dialog">
          {levels.map(({ id, titleId, homeIdea }, index) => (
            <View key={id}>
              <AppText variant="button">
                Tingkat {index + 1}: {titleId}
              </AppText>
              <AppText variant="caption">{homeIdea}</AppText>
            </View>
          ))}
          {/* A child who cannot read can open this dialog. */}
          <RoundButton
            icon="close"
            palette={palettes.highlight}
            accessibilityLabel="Tutup"
            onPress={closeDialog}
            style={styles.closeButton}
            testID="home-idea-close"
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    // The map shows behind the rounded corners.
    marginTop: -radii.card,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.inner,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  pressed: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    width: '100%',
    maxWidth: sizes.parentContentWidth,
    minHeight: HOME_IDEA_CARD_HEIGHT + radii.card - 2 * spacing.small,
  },
  texts: { flex: 1 },
  closeButton: { alignSelf: 'center' },
});
