import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { DeferredContent } from '@/components/DeferredContent';
import { SegmentedControl } from '@/components/parent/SegmentedControl';
import { getAllUnits, getUnits } from '@/curriculum/catalog';
import { SUBJECTS } from '@/data/subjects';
import { useProgress } from '@/hooks/useProgress';
import { getRecentUnits } from '@/progress/recentUnits';
import { HomeActivityCard } from './HomeActivityCard';
import { ParentPage } from './ParentPage';

const SUBJECT_OPTIONS = Object.values(SUBJECTS).map(({ id, titleId }) => ({
  value: id,
  label: titleId,
}));
const INITIAL_CARD_COUNT = 4;

export function HomeActivitiesScreen() {
  const recentUnits = getRecentUnits(useProgress(), getAllUnits());
  const [subjectId, setSubjectId] = useState(recentUnits[0]?.subjectId ?? 'baca');
  const units = new Set([
    ...recentUnits.filter((unit) => unit.subjectId === subjectId),
    ...getUnits(subjectId),
  ]);
  const cards = [...units].map((unit) => (
    <HomeActivityCard
      key={unit.id}
      unit={unit}
      overline={recentUnits.includes(unit) ? 'Baru dimainkan' : undefined}
      testID={`home-activity-${unit.id}`}
    />
  ));

  return (
    <ParentPage title="Main di Rumah" testID="home-activities-screen">
      <AppText variant="body">
        Ide bermain tanpa layar untuk setiap unit. Unit yang baru dimainkan anak ada di urutan atas.
      </AppText>
      <SegmentedControl
        accessibilityLabel="Pelajaran"
        options={SUBJECT_OPTIONS}
        value={subjectId}
        onChange={setSubjectId}
        testID="home-activities-subject"
      />
      {cards.slice(0, INITIAL_CARD_COUNT)}
      <DeferredContent key={subjectId}>{cards.slice(INITIAL_CARD_COUNT)}</DeferredContent>
    </ParentPage>
  );
}
