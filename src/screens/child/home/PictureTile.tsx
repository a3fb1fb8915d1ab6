import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { measureText } from '@/geometry/textLayout';
import { getTextSize } from '@/theme/textSize';
import type { Palette } from '@/theme/tokens';

interface PictureTileProps {
  title: string;
  pictureKey: PictureKey;
  palette: Palette;
  /** Scales the frame and the title; the tile itself fills its row. */
  nominalHeight: number;
  onPress: () => void;
  testID: string;
}

export function PictureTile(props: PictureTileProps) {
  const { title, pictureKey, palette, nominalHeight, onPress, testID } = props;
  const frameWidth = Math.round(2 + nominalHeight / 60);
  const radius = Math.round(10 + nominalHeight / 12);
  // The narrowest tile has 0.8 of its height for the title's width.
  const fontSize = Math.min(
    nominalHeight * Math.min(0.105, 0.8 / measureText(title)),
    10 + nominalHeight / 16,
  );
  return (
    <RaisedButton
      accessibilityLabel={title}
      onPress={onPress}
      palette={palette}
      radius={radius}
      depth={frameWidth + 1}
      style={styles.tile}
      contentStyle={[styles.content, { padding: frameWidth, gap: frameWidth - 1 }]}
      testID={testID}
    >
      <Picture
        pictureKey={pictureKey}
        contentFit="cover"
        style={[
          styles.picture,
          { borderRadius: radius - frameWidth, backgroundColor: palette.tint },
        ]}
      />
      <AppText
        variant="childTitle"
        numberOfLines={1}
        style={[getTextSize(fontSize), { color: palette.text }]}
      >
        {title}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { borderWidth: 0 },
  picture: { flex: 1, alignSelf: 'stretch' },
});
