import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { SUBJECTS } from '@/data/subjects';
import { getTextSize } from '@/theme/textSize';
import { subjectPalettes } from '@/theme/tokens';
import type { SubjectId } from '@/types/catalog';

interface SubjectTileProps {
  subjectId: SubjectId;
  /** Scales the frame and the title; the tile itself fills its row. */
  nominalHeight: number;
  onPress: () => void;
}

export function SubjectTile({ subjectId, nominalHeight, onPress }: SubjectTileProps) {
  const palette = subjectPalettes[subjectId];
  const { titleId } = SUBJECTS[subjectId];
  const frameWidth = Math.round(2 + nominalHeight / 60);
  const radius = Math.round(10 + nominalHeight / 12);
  return (
    <RaisedButton
      accessibilityLabel={titleId}
      onPress={onPress}
      palette={palette}
      radius={radius}
      depth={frameWidth + 1}
      style={styles.tile}
      contentStyle={[styles.content, { padding: frameWidth, gap: frameWidth - 1 }]}
      testID={`subject-tile-${subjectId}`}
    >
      <Picture
        pictureKey={`tile_${subjectId}`}
        contentFit="cover"
        style={[
          styles.picture,
          { borderRadius: radius - frameWidth, backgroundColor: palette.tint },
        ]}
      />
      <AppText
        variant="childTitle"
        numberOfLines={1}
        style={[
          getTextSize(Math.min(nominalHeight * 0.105, 10 + nominalHeight / 16)),
          { color: palette.text },
        ]}
      >
        {titleId}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { borderWidth: 0 },
  picture: { flex: 1, alignSelf: 'stretch' },
});
