import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { colors, palettes, radii, sizes } from '@/theme/tokens';

const BADGE_SIZE = 36;

interface Verdict {
  targetId?: string;
  /** Otherwise the answer was wrong. */
  isSolved: boolean;
  isExample?: boolean;
}

export const VerdictContext = createContext<Verdict | null>(null);

/** Shows the player's verdict on `targetId`, or on any target if it is omitted. */
export function FeedbackBadge({ targetId }: { targetId?: string }) {
  const verdict = use(VerdictContext);
  if (!verdict || (targetId && targetId !== verdict.targetId)) return null;
  return <VerdictBadge {...verdict} />;
}

/** Marks the top right corner of its parent. */
export function VerdictBadge({ isSolved, isExample }: Verdict) {
  const isTablet = useChildTargetSize() > sizes.childTarget;
  return (
    <View
      testID={isExample ? undefined : 'answer-feedback'}
      role="img"
      accessibilityLabel={isSolved ? 'Benar' : 'Coba lagi'}
      style={[
        styles.badge,
        isTablet && styles.tabletBadge,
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
  tabletBadge: { transform: [{ scale: 1.7 }] },
});
