import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { subjectPalettes } from '@/theme/tokens';
import type { SubjectId } from '@/types/catalog';

interface ActivityBackgroundProps {
  subjectId: SubjectId;
  children: ReactNode;
}

/** The subject's tint above a pale landscape that does not compete with the cards. */
export function ActivityBackground({ subjectId, children }: ActivityBackgroundProps) {
  return (
    <View style={[styles.page, { backgroundColor: subjectPalettes[subjectId].tint }]}>
      <Picture
        pictureKey={`player_ground_${subjectId}`}
        contentFit="cover"
        contentPosition="top"
        style={styles.ground}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  ground: { position: 'absolute', left: 0, bottom: 0, width: '100%', height: '26%' },
});
