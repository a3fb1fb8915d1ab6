import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '@/types/geometry';
import type { DrawingPath, DrawingVisual } from '@/types/visual';

const DEFAULT_STROKE_WIDTH = 3;

/** Memoized, so that painting one region leaves the other paths of its picture untouched. */
const PathView = memo(function PathView(path: DrawingPath) {
  const { d, fill = 'none', stroke, strokeWidth = DEFAULT_STROKE_WIDTH, isDashed } = path;
  return (
    <Path
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={isDashed ? [strokeWidth * 2, strokeWidth * 2.5] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function DrawingView({ visual, width, height }: Size & { visual: DrawingVisual }) {
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${visual.width} ${visual.height}`}>
      {visual.paths.map((path, index) => (
        <PathView key={index} {...path} />
      ))}
    </Svg>
  );
}
