import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TYPICAL_CAPTION_HEIGHT } from '@/components/NarrationCaption';
import { getUnits } from '@/curriculum/catalog';
import { GAME_TITLES } from '@/data/games';
import { createLineClip } from '@/data/narration/clips';
import {
  CHOOSE_ACTIVITY_CLIP,
  NEXT_STEP_CLIP,
  SUBJECT_TITLE_CLIPS,
} from '@/data/narration/lines/map';
import { SUBJECTS } from '@/data/subjects';
import { useLockedContent } from '@/hooks/useLockedContent';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import { useNarrator } from '@/hooks/useNarrator';
import { useProgress } from '@/hooks/useProgress';
import { useTierAccess } from '@/hooks/useTierAccess';
import { findNextUnit } from '@/progress/nextUnit';
import { getUnitProgress } from '@/progress/unitProgress';
import { subjectPalettes } from '@/theme/tokens';
import type { Unit } from '@/types/catalog';
import type { ScreenProps } from '@/types/navigation';
import { ShelfButton } from './books/ShelfButton';
import { HOME_IDEA_CARD_HEIGHT, HomeIdeaCard } from './games/HomeIdeaCard';
import { ActivityGrid } from './map/ActivityGrid';
import { MapHeader, useMapHeaderHeight } from './map/MapHeader';
import { PARENT_NOTICE_HEIGHT, ParentNotice } from './map/ParentNotice';
import { UnitPath } from './map/UnitPath';
import { useOpeningInstruction } from './map/useOpeningInstruction';

export function SubjectMapScreen({ route }: ScreenProps<'SubjectMap'>) {
  const { subjectId, gameId } = route.params;
  const navigation = useNavigation();
  const gameOrigin = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Gallery') ? 'gallery' : 'games',
  );
  const narrator = useNarrator();
  const progress = useProgress();
  const canAccessTier = useTierAccess();
  const requestUnlock = useLockedContent();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const headerHeight = useMapHeaderHeight();
  const captionHeight = useNarrationStatus().isMuted ? TYPICAL_CAPTION_HEIGHT : 0;
  const [gridUnit, setGridUnit] = useState<Unit>();
  const title = gameId ? GAME_TITLES[gameId] : SUBJECTS[subjectId].titleId;
  const instruction = useOpeningInstruction(subjectId);
  useNarrationOnFocus([
    gameId ? createLineClip(title) : SUBJECT_TITLE_CLIPS[subjectId],
    ...instruction,
  ]);

  const units = getUnits(subjectId).filter((unit) => unit.gameId === gameId);
  const openUnits = units.filter((unit) => canAccessTier(unit.tier));
  const currentLevel = gameId && findNextUnit(progress, openUnits);
  const hasParentNotice = subjectId === 'kelas1';
  const cardHeight = hasParentNotice ? PARENT_NOTICE_HEIGHT : HOME_IDEA_CARD_HEIGHT;
  const footerHeight = currentLevel || hasParentNotice ? cardHeight + insets.bottom : 0;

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
      <MapHeader
        title={title}
        palette={subjectPalettes[subjectId]}
        backDestination={gameId ? gameOrigin : 'home'}
        hasCaption={!gridUnit}
        testIDPrefix="map"
      >
        {subjectId === 'baca' && <ShelfButton />}
      </MapHeader>
      <UnitPath
        subjectId={subjectId}
        units={units}
        openUnits={openUnits}
        progress={progress}
        width={width}
        height={height - headerHeight - captionHeight - footerHeight}
        onPressUnit={openUnit}
        onOpenActivities={openGrid}
      />
      {currentLevel && <HomeIdeaCard levels={units} currentLevel={currentLevel} />}
      {hasParentNotice && <ParentNotice />}
      {gridUnit && <ActivityGrid unit={gridUnit} onSelect={startActivity} onClose={closeGrid} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
