import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { GAME_TITLES } from '@/data/games';
import { getTextSize } from '@/theme/textSize';
import { palettes, radii, spacing } from '@/theme/tokens';

/** Opens the coloring game. It is a square of `tileSize`, or a pill when that is omitted. */
export function ColoringGameButton({ tileSize }: { tileSize?: number }) {
  const navigation = useNavigation();
  const targetSize = useChildTargetSize();
  return (
    <RaisedButton
      testID="gallery-open-coloring"
      accessibilityLabel={GAME_TITLES.coloring}
      palette={palettes.highlight}
      radius={tileSize ? radii.card : radii.full}
      depth={6}
      style={{ width: tileSize, height: tileSize }}
      contentStyle={!tileSize && [styles.pill, { height: targetSize }]}
      onPress={() =>
        navigation.navigate('SubjectMap', { subjectId: 'permainan', gameId: 'coloring' })
      }
    >
      <Picture pictureKey="krayon" size={(tileSize ?? targetSize) * 0.58} />
      <AppText variant="display" style={getTextSize(targetSize * 0.38)}>
        {GAME_TITLES.coloring}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.large },
});
