import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { MascotPose } from '@/types/mascot';
import { AmbientView } from './AmbientView';
import { Picture } from './Picture';

interface MascotProps {
  pose: MascotPose;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** Kunang the firefly, hovering. It is decorative and takes no touches. */
export function Mascot({ pose, size, style }: MascotProps) {
  return (
    <AmbientView animation="hover" style={[styles.mascot, { width: size, height: size }, style]}>
      <Picture pictureKey={`mascot_${pose}`} size={size} />
    </AmbientView>
  );
}

const styles = StyleSheet.create({ mascot: { pointerEvents: 'none' } });
