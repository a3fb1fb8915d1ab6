import { View } from 'react-native';
import { getElement } from '@/utils/array';
import { Picture } from './Picture';

const MAX_STAR_COUNT = 3;
// One picture per count mounts a third of the images that separate stars would.
const PICTURE_KEYS = ['ui_star_row_0', 'ui_star_row_1', 'ui_star_row_2', 'ui_star_row_3'] as const;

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
      accessibilityLabel={`${starCount} dari ${MAX_STAR_COUNT} bintang`}
      testID={testID}
    >
      <Picture
        pictureKey={getElement(PICTURE_KEYS, starCount)}
        style={{ width: size * MAX_STAR_COUNT, height: size }}
      />
    </View>
  );
}
