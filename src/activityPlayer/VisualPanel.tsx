import { Panel } from '@/activities/board/Panel';
import { VisualView } from '@/components/visuals/VisualView';
import { insetRect } from '@/geometry/rect';
import type { Rect } from '@/types/geometry';
import type { Visual } from '@/types/visual';

/** Displays a stimulus or a slide. */
export function VisualPanel({ visual, rect }: { visual: Visual; rect: Rect }) {
  const { width, height } = insetRect(rect, Math.max(10, Math.min(rect.width, rect.height) * 0.05));
  return (
    <Panel rect={rect}>
      <VisualView visual={visual} width={width} height={height} />
    </Panel>
  );
}
