import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { CounterPill } from '@/components/CounterPill';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { getUnits } from '@/curriculum/catalog';
import { createLineClip } from '@/data/narration/clips';
import {
  CHOOSE_ACTIVITY_CLIP,
  NEXT_STEP_CLIP,
  SUBJECT_TITLE_CLIPS,
} from '@/data/narration/lines/map';
import { SUBJECTS } from '@/data/subjects';
import { useLockedContent } from '@/hooks/useLockedContent';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrator } from '@/hooks/useNarrator';
import { useProgress } from '@/hooks/useProgress';
import { useTierAccess } from '@/hooks/useTierAccess';
import { getStarCount } from '@/progress/stars';
import { getUnitProgress } from '@/progress/unitProgress';
import { getTextSize } from '@/theme/textSize';
import { shadows, spacing, subjectPalettes } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';
import type { ScreenProps } from '@/types/navigation';
import { ActivityGrid } from './map/ActivityGrid';
import { UnitPath } from './map/UnitPath';
import { ScreenCaption } from './ScreenCaption';

export function SubjectMapScreen({ route }: ScreenProps<'SubjectMap'>) {
  const { subjectId } = route.params;
  const navigation = useNavigation();
  const narrator = useNarrator();
  const progress = useProgress();
  const canAccessTier = useTierAccess();
  const requestUnlock = useLockedContent();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const targetSize = useChildTargetSize();
  const [gridUnit, setGridUnit] = useState<Unit>();
  useNarrationOnFocus([SUBJECT_TITLE_CLIPS[subjectId], NEXT_STEP_CLIP]);

  const palette = subjectPalettes[subjectId];
  const units = getUnits(subjectId);
  const starCount = getStarCount(progress);
  const barHeight = targetSize + spacing.gutter;

  function startActivity(activityId: string) {
    narrator.playEffect('tap');
    setGridUnit(undefined);
    navigation.navigate('Activity', { activityId });
  }

  function openUnit(unit: Unit) {
    if (canAccessTier(unit.tier)) startActivity(getUnitProgress(progress, unit).nextActivityId);
    else requestUnlock(unit);
  }

  function openGrid(unit: Unit) {
    setGridUnit(unit);
    void narrator.playUtterance([createLineClip(unit.titleId), CHOOSE_ACTIVITY_CLIP]);
  }

  function closeGrid() {
    setGridUnit(undefined);
    void narrator.playUtterance([NEXT_STEP_CLIP]);
  }

  return (
    <View style={styles.page} testID="subject-map">
      <View
        style={[
          styles.header,
          {
            paddingTop: insets.top,
            paddingHorizontal: spacing.inner + Math.max(insets.left, insets.right),
            backgroundColor: palette.tint,
          },
        ]}
      >
        <View style={[styles.bar, { height: barHeight }]}>
          <RoundButton
            icon="home"
            palette={palette}
            accessibilityLabel="Kembali ke beranda"
            onPress={() => navigation.goBack()}
            testID="map-back"
          />
          <AppText
            variant="childTitle"
            role="heading"
            style={[
              styles.title,
              getTextSize(Math.min(targetSize * 0.4, width / 18)),
              { color: palette.edge },
            ]}
          >
            {SUBJECTS[subjectId].titleId}
          </AppText>
          <CounterPill
            pictureKey="ui_star"
            count={starCount}
            accessibilityLabel={`${starCount} bintang`}
            testID="map-star-count"
          />
        </View>
        {!gridUnit && <ScreenCaption style={styles.caption} />}
      </View>
      <UnitPath
        subjectId={subjectId}
        units={units}
        openUnits={units.filter((unit) => canAccessTier(unit.tier))}
        progress={progress}
        width={width}
        height={height - insets.top - barHeight}
        onPressUnit={openUnit}
        onOpenActivities={openGrid}
      />
      {gridUnit && <ActivityGrid unit={gridUnit} onSelect={startActivity} onClose={closeGrid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { zIndex: 1, boxShadow: shadows.scenery },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  title: { flex: 1 },
  caption: { marginBottom: spacing.small },
});
