import { View } from 'react-native';
import { getRectStyle } from '@/components/rectStyle';
import { TransitionLayer } from '@/components/visuals/TransitionLayer';
import { VisualView } from '@/components/visuals/VisualView';
import { createRect, insetRect } from '@/geometry/rect';
import { spacing } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';
import type { Visual } from '@/types/visual';
import { Panel } from '../../board/Panel';

/** The delay lets the child see the finished glyph first. */
const TRANSITION = { delayMs: 450, durationMs: 200, from: { opacity: 0 } };

export function Reward({ visual, rect }: { visual: Visual; rect: Rect }) {
  const { width, height } = insetRect(rect, spacing.gutter);
  return (
    <View testID="trace-reward" style={getRectStyle(rect)}>
      <TransitionLayer transition={TRANSITION} scale={1}>
        <View style={{ width: rect.width, height: rect.height }}>
          <Panel rect={createRect(rect)}>
            <VisualView visual={visual} width={width} height={height} />
          </Panel>
        </View>
      </TransitionLayer>
    </View>
  );
}
