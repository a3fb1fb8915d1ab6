import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import type { MascotPose } from '@/types/mascot';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Picture } from '../Picture';

/** The title shares its row with the mascot. */
const MAX_TITLE_SCALE = 1.7;

interface MascotCardProps {
  pose: MascotPose;
  overline?: string;
  title: string;
  message: string;
  testID?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** A greeting, a status or an empty state. */
export function MascotCard({ pose, overline, title, message, testID, children }: MascotCardProps) {
  return (
    <Card testID={testID}>
      <View style={styles.heading}>
        <View style={styles.headingText}>
          {overline ? <AppText variant="overline">{overline}</AppText> : null}
          <AppText variant="cardTitle" role="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </AppText>
        </View>
        <Picture pictureKey={`mascot_${pose}`} size={72} />
      </View>
      <AppText variant="body">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  headingText: { flex: 1, gap: spacing.tiny },
});
