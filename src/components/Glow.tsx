import { StyleSheet } from 'react-native';
import { AmbientView } from './AmbientView';
import { Picture } from './Picture';

/** The firefly's pulsing light. Put it before the control it marks, in a parent that centers both. */
export function Glow({ size }: { size: number }) {
  return (
    <AmbientView animation="glow" style={styles.glow}>
      <Picture pictureKey="ui_glow" size={size} />
    </AmbientView>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', pointerEvents: 'none' } });
