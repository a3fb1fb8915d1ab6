import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { GAMES } from '@/curriculum/permainan';
import { GAME_TITLES, type GameId } from '@/data/games';
import { CHOOSE_GAME_CLIP } from '@/data/narration/lines/games';
import { SUBJECT_TITLE_CLIPS } from '@/data/narration/lines/map';
import { SUBJECTS } from '@/data/subjects';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrator } from '@/hooks/useNarrator';
import { mapColors } from '@/theme/scenery';
import { sizes, spacing, subjectPalettes, type Palette } from '@/theme/tokens';
import { PictureTile } from './home/PictureTile';
import { TileRows } from './home/TileRows';
import { MapHeader } from './map/MapHeader';

const MAX_CONTENT_WIDTH = 1180;

const TILE_PALETTES: Record<GameId, Palette> = {
  coloring: subjectPalettes.baca,
  dots: subjectPalettes.kelas1,
  matching: subjectPalettes.pola,
  opposites: subjectPalettes.hitung,
  feelings: subjectPalettes.tulis,
};

export function GameListScreen() {
  const navigation = useNavigation();
  const narrator = useNarrator();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useNarrationOnFocus([SUBJECT_TITLE_CLIPS.permainan, CHOOSE_GAME_CLIP]);

  const gap = Math.min(width, height) < sizes.tabletWidth ? spacing.inner : spacing.large;
  const sidePadding = gap + Math.max(insets.left, insets.right);

  function openGame(gameId: GameId) {
    // The map speaks the game's title as it opens.
    narrator.playEffect('tap');
    navigation.navigate('SubjectMap', { subjectId: 'permainan', gameId });
  }

  return (
    <View style={[styles.page, { paddingBottom: insets.bottom + 1.5 * gap }]} testID="game-list">
      <MapHeader
        title={SUBJECTS.permainan.titleId}
        palette={subjectPalettes.permainan}
        backDestination="home"
        hasCaption
        testIDPrefix="game-list"
      />
      <View style={styles.scene}>
        <Picture
          pictureKey="game_list_scene"
          contentFit="cover"
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
        <Mascot pose="wave" size={height * (width > height ? 0.22 : 0.13)} />
      </View>
      <TileRows
        tileIds={GAMES.map((game) => game.id)}
        area={{
          width: Math.min(width - 2 * sidePadding, MAX_CONTENT_WIDTH),
          height: height * (width > height ? 0.44 : 0.69),
        }}
        gap={gap}
        renderTile={(gameId, nominalHeight) => (
          <PictureTile
            key={gameId}
            title={GAME_TITLES[gameId]}
            pictureKey={`game_${gameId}`}
            palette={TILE_PALETTES[gameId]}
            nominalHeight={nominalHeight}
            onPress={() => openGame(gameId)}
            testID={`game-tile-${gameId}`}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: mapColors.permainan.ground },
  scene: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
