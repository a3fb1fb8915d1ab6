import { StyleSheet, View } from 'react-native';
import { Picture } from './Picture';

const STAR_NUMBERS = [1, 2, 3];

interface StarRowProps {
  /** Filled stars, from 0 to 3. */
  starCount: number;
  /** Width and height of one star. */
  size: number;
  testID?: string;
}

export function StarRow({ starCount, size, testID }: StarRowProps) {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`${starCount} dari ${STAR_NUMBERS.length} bintang`}
      testID={testID}
      style={styles.row}
    >
      {STAR_NUMBERS.map((starNumber) => (
        <Picture
          key={starNumber}
          pictureKey={starNumber <= starCount ? 'ui_star' : 'ui_star_empty'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
