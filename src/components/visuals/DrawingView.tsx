import Svg, { Path } from 'react-native-svg';
import type { Size } from '@/types/geometry';
import type { DrawingVisual } from '@/types/visual';

const DEFAULT_STROKE_WIDTH = 3;

export function DrawingView({ visual, width, height }: Size & { visual: DrawingVisual }) {
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${visual.width} ${visual.height}`}>
      {visual.paths.map(
        ({ d, fill = 'none', stroke, strokeWidth = DEFAULT_STROKE_WIDTH, isDashed }, index) => (
          <Path
            key={index}
            d={d}
            fill={fill}
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeDasharray={isDashed ? [strokeWidth * 2, strokeWidth * 2.5] : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
    </Svg>
  );
}
