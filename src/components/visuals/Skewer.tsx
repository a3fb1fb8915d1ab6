import { View } from 'react-native';
import { centerRect, getCenter } from '@/geometry/rect';
import { SKEWER_OVERHANG } from '@/geometry/visualSize';
import { colors, radii } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';
import { getRectStyle } from '../rectStyle';

/** A stick behind `cellRects`, drawn as one overlapping segment per cell so that rows may wrap. */
export function Skewer({ cellRects }: { cellRects: readonly Rect[] }) {
  return cellRects.map((rect, index) => {
    const size = { width: rect.width * (1 + SKEWER_OVERHANG), height: rect.height * 0.09 };
    return (
      <View
        key={index}
        style={[
          getRectStyle(centerRect(getCenter(rect), size)),
          { borderRadius: radii.full, backgroundColor: colors.wood },
        ]}
      />
    );
  });
}
