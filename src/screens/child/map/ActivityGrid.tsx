import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { RaisedButton } from '@/components/RaisedButton';
import { RoundButton } from '@/components/RoundButton';
import { StarRow } from '@/components/StarRow';
import { VisualView } from '@/components/visuals/VisualView';
import { getActivity } from '@/curriculum/catalog';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useProgress } from '@/hooks/useProgress';
import { getActivityStars } from '@/progress/stars';
import { getUnitProgress } from '@/progress/unitProgress';
import { getTextSize } from '@/theme/textSize';
import { colors, palettes, radii, sizes, spacing, subjectPalettes } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';
import { ScreenCaption } from '../ScreenCaption';

const MAX_PANEL_WIDTH = 640;
const GAP = spacing.inner;
const NEXT_PALETTE = { ...palettes.highlight, base: palettes.highlight.tint };

interface ActivityGridProps {
  unit: Unit;
  onSelect: (activityId: string) => void;
  onClose: () => void;
}

/** A modal picture grid of the unit's activities, shown while mounted. */
export function ActivityGrid({ unit, onSelect, onClose }: ActivityGridProps) {
  const childName = useActiveProfile().name;
  const progress = useProgress();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { nextActivityId } = getUnitProgress(progress, unit);
  const palette = subjectPalettes[unit.subjectId];
  const panelWidth = Math.min(width - 2 * GAP, MAX_PANEL_WIDTH);
  const columnCount = width >= sizes.tabletWidth && unit.activityIds.length > 6 ? 4 : 3;
  const cellWidth = Math.floor((panelWidth - GAP - 1) / columnCount) - GAP;

  return (
    <Modal
      accessibilityLabel={`Pilih kegiatan ${unit.titleId}`}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <DoubleTapGuard>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.scrim,
            { paddingTop: insets.top + GAP, paddingBottom: insets.bottom + GAP },
          ]}
        >
          <View
            style={[styles.panel, { width: panelWidth, backgroundColor: palette.tint }]}
            testID="activity-grid"
          >
            <View style={styles.header}>
              <AppText
                variant="childTitle"
                role="heading"
                style={[styles.title, getTextSize(10 + panelWidth / 34), { color: palette.edge }]}
              >
                {unit.titleId}
              </AppText>
              <RoundButton
                icon="close"
                accessibilityLabel="Tutup"
                onPress={onClose}
                testID="activity-grid-close"
              />
            </View>
            <ScreenCaption style={styles.caption} />
            <ScrollView contentContainerStyle={styles.cells}>
              {unit.activityIds.map((activityId, index) => {
                const starCount = getActivityStars(progress, activityId);
                const isNext = activityId === nextActivityId;
                return (
                  <RaisedButton
                    key={activityId}
                    accessibilityLabel={`Kegiatan ${index + 1}, ${starCount} bintang`}
                    onPress={() => onSelect(activityId)}
                    palette={isNext ? NEXT_PALETTE : palettes.neutral}
                    radius={radii.answer}
                    depth={4}
                    contentStyle={[
                      { width: cellWidth, height: cellWidth * 1.08, gap: cellWidth * 0.04 },
                      isNext && styles.nextCell,
                    ]}
                    testID={`activity-grid-item-${index}`}
                  >
                    <VisualView
                      visual={getActivity(activityId, childName).thumbnail}
                      width={cellWidth * 0.8}
                      height={cellWidth * 0.62}
                    />
                    <StarRow starCount={starCount} size={cellWidth * 0.23} />
                  </RaisedButton>
                );
              })}
            </ScrollView>
          </View>
        </View>
      </DoubleTapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  panel: { flexShrink: 1, borderRadius: radii.card, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingTop: GAP,
    paddingHorizontal: GAP,
  },
  title: { flex: 1, paddingLeft: spacing.tiny },
  caption: { flexShrink: 0, marginTop: GAP, marginHorizontal: GAP },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
    padding: GAP,
  },
  nextCell: { borderWidth: 3, borderColor: colors.star },
});
