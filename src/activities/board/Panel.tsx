import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRectStyle } from '@/components/rectStyle';
import { colors, radii, shadows } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

/** A flat white surface: unlike a raised card, it does not invite a tap. */
export function Panel({ rect, children }: { rect: Rect; children?: ReactNode }) {
  return <View style={[styles.panel, getRectStyle(rect)]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.tile,
    pointerEvents: 'none',
  },
});
