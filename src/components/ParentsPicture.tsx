import { StyleSheet, View } from 'react-native';
import { Picture } from './Picture';

/** Father and mother, which tells a child who cannot read that something is for an adult. */
export function ParentsPicture({ height }: { height: number }) {
  return (
    <View style={styles.row}>
      <Picture pictureKey="ayah" size={height} />
      <Picture pictureKey="ibu" size={height} style={{ marginLeft: -height * 0.12 }} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
