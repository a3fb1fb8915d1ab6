import { StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { colors, palettes, radii } from '@/theme/tokens';
import type { StageStatus } from '../activityViewProps';

const BADGE_SIZE = 36;

/** Marks the top right corner of its parent once `targetId` has solved the item or was wrong. */
export function FeedbackBadge({
  targetId,
  status,
}: {
  targetId: string;
  status: Pick<StageStatus, 'feedback' | 'isExample'>;
}) {
  const outcome = status.feedback?.targetId === targetId ? status.feedback.outcome : null;
  if (outcome !== 'solved' && outcome !== 'wrong') return null;

  const isSolved = outcome === 'solved';
  return (
    <View
      testID={status.isExample ? undefined : 'answer-feedback'}
      role="img"
      accessibilityLabel={isSolved ? 'Benar' : 'Coba lagi'}
      style={[
        styles.badge,
        { backgroundColor: isSolved ? palettes.success.base : colors.textSecondary },
      ]}
    >
      <ChildIcon
        name={isSolved ? 'check' : 'replay'}
        size={BADGE_SIZE * 0.58}
        color={colors.textOnAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.card,
    pointerEvents: 'none',
  },
});
