import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/parent/SegmentedControl';
import { VisualView } from '@/components/visuals/VisualView';
import { getAllUnits, getUnits } from '@/curriculum/catalog';
import { SUBJECTS } from '@/data/subjects';
import { useProgress } from '@/hooks/useProgress';
import { getRecentUnits } from '@/progress/recentUnits';
import { radii, spacing, subjectPalettes } from '@/theme/tokens';
import { ParentPage } from './ParentPage';

const SUBJECT_OPTIONS = Object.values(SUBJECTS).map(({ id, titleId }) => ({
  value: id,
  label: titleId,
}));
const THUMBNAIL_SIZE = 44;

export function HomeActivitiesScreen() {
  const recentUnits = getRecentUnits(useProgress(), getAllUnits());
  const [subjectId, setSubjectId] = useState(recentUnits[0]?.subjectId ?? 'baca');
  const units = new Set([
    ...recentUnits.filter((unit) => unit.subjectId === subjectId),
    ...getUnits(subjectId),
  ]);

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
      {[...units].map((unit) => (
        <Card key={unit.id} testID={`home-activity-${unit.id}`}>
          <View style={styles.heading}>
            <View style={[styles.thumbnail, { backgroundColor: subjectPalettes[subjectId].tint }]}>
              <VisualView visual={unit.thumbnail} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
            </View>
            <View style={styles.title}>
              {recentUnits.includes(unit) && <AppText variant="overline">Baru dimainkan</AppText>}
              <AppText variant="section" role="heading">
                {unit.titleId}
              </AppText>
            </View>
          </View>
          <AppText variant="body">{unit.homeIdea}</AppText>
        </Card>
      ))}
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  thumbnail: { padding: spacing.tiny, borderRadius: radii.small },
  title: { flex: 1 },
});
