import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { getRectStyle } from '@/components/rectStyle';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { insetRect } from '@/geometry/rect';
import { radii, spacing } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';
import { FeedbackBadge } from '../board/FeedbackBadge';
import { Panel } from '../board/Panel';
import { BOARD_ID } from './traceBox';

interface TracePanelProps {
  rect: Rect;
  /** The feedback badge sits in its top right corner; `rect` by default. */
  badgeBounds?: Rect;
  backgroundKey?: PictureKey;
  accessibilityLabel: string;
  /** Layers in stage coordinates, between the background and the feedback badge. */
  children: ReactNode;
}

export function TracePanel(props: TracePanelProps) {
  const { rect, badgeBounds = rect, backgroundKey, accessibilityLabel, children } = props;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layers]}>
      <Panel rect={rect}>
        {backgroundKey && (
          <Picture pictureKey={backgroundKey} contentFit="cover" style={styles.background} />
        )}
      </Panel>
      <View
        testID={BOARD_ID}
        accessible
        role="img"
        accessibilityLabel={accessibilityLabel}
        style={getRectStyle(rect)}
      />
      {children}
      <View style={getRectStyle(insetRect(badgeBounds, spacing.gutter))}>
        <FeedbackBadge targetId={BOARD_ID} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { pointerEvents: 'none' },
  background: { width: '100%', height: '100%', borderRadius: radii.card },
});
