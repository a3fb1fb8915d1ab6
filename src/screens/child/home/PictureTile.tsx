import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { measureText } from '@/geometry/textLayout';
import { getTextSize } from '@/theme/textSize';
import { palettes, radii, shadows, type Palette } from '@/theme/tokens';

const BADGE_DESCRIPTIONS = { trial: 'coba', locked: 'terkunci' };

interface PictureTileProps {
  title: string;
  pictureKey: PictureKey;
  palette: Palette;
  /** Scales the frame and the title; the tile itself fills its row. */
  nominalHeight: number;
  badge?: keyof typeof BADGE_DESCRIPTIONS;
  onPress: () => void;
  testID: string;
}

export function PictureTile(props: PictureTileProps) {
  const { title, pictureKey, palette, nominalHeight, badge, onPress, testID } = props;
  const frameWidth = Math.round(2 + nominalHeight / 60);
  const radius = Math.round(10 + nominalHeight / 12);
  // The narrowest tile has 0.8 of its height for the title's width.
  const fontSize = Math.min(
    nominalHeight * Math.min(0.105, 0.8 / measureText(title)),
    10 + nominalHeight / 16,
  );
  const badgeStyle = [styles.badge, { top: 2 * frameWidth, right: 2 * frameWidth }];
  return (
    <RaisedButton
      accessibilityLabel={badge ? `${title}, ${BADGE_DESCRIPTIONS[badge]}` : title}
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
      {badge === 'trial' && (
        <View
          style={[badgeStyle, { paddingHorizontal: 2 * frameWidth }]}
          testID={`${testID}-trial`}
        >
          <AppText
            variant="childTitle"
            style={[getTextSize(fontSize * 1.2), { color: palettes.action.text }]}
          >
            Coba
          </AppText>
        </View>
      )}
      {badge === 'locked' && (
        <View style={[badgeStyle, { padding: frameWidth }]} testID={`${testID}-padlock`}>
          <Picture pictureKey="ui_padlock" size={nominalHeight * 0.24} />
        </View>
      )}
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  badge: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: palettes.action.base,
    boxShadow: shadows.scenery,
  },
  content: { borderWidth: 0 },
  picture: { flex: 1, alignSelf: 'stretch' },
});
