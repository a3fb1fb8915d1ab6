import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface CompletionRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  thickness: number;
  color: string;
}

export function CompletionRing({ fraction, size, thickness, color }: CompletionRingProps) {
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <Svg width={size} height={size} style={styles.ring}>
      <Circle
        cx={center}
        cy={center}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={thickness}
        strokeLinecap="round"
        strokeDasharray={[circumference * fraction, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', pointerEvents: 'none' } });
