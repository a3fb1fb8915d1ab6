import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { GREETING_UTTERANCE } from '@/data/narration/lines/home';
import { HOME_SUBJECT_IDS } from '@/data/subjects';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrator } from '@/hooks/useNarrator';
import { sceneColors } from '@/theme/scenery';
import { sizes, spacing } from '@/theme/tokens';
import type { SubjectId } from '@/types/catalog';
import { DailySessionButton } from './home/DailySessionButton';
import { GalleryButton } from './home/GalleryButton';
import { Greeting } from './home/Greeting';
import { HomeHeader } from './home/HomeHeader';
import { SubjectTiles } from './home/SubjectTiles';
import { ScreenCaption } from './ScreenCaption';

const MAX_CONTENT_WIDTH = 1180;

export function ChildHomeScreen() {
  const navigation = useNavigation();
  const narrator = useNarrator();
  const { name } = useActiveProfile();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useNarrationOnFocus(GREETING_UTTERANCE);

  const isLandscape = width > height;
  const gap = Math.min(width, height) < sizes.tabletWidth ? spacing.inner : spacing.large;
  const sidePadding = gap + Math.max(insets.left, insets.right);
  const contentWidth = Math.min(width - 2 * sidePadding, MAX_CONTENT_WIDTH);
  const mascotSize = Math.min(width * 0.42, isLandscape ? height * 0.3 : height * 0.26 - 52);

  function openSubject(subjectId: SubjectId) {
    // The next screen speaks the subject's title as it opens.
    narrator.playEffect('tap');
    if (subjectId === 'permainan') navigation.navigate('GameList');
    else navigation.navigate('SubjectMap', { subjectId });
  }

  return (
    <View style={styles.page} testID="child-home">
      <View
        style={[styles.scene, { paddingTop: insets.top + gap / 2, paddingHorizontal: sidePadding }]}
      >
        <Picture
          pictureKey={isLandscape ? 'home_scene_wide' : 'home_scene'}
          contentFit="cover"
          contentPosition="bottom"
          style={StyleSheet.absoluteFill}
        />
        <HomeHeader />
        <View style={[styles.greetingRow, { width: contentWidth }]}>
          <Pressable
            accessibilityRole="button"
            accessibilityLabel="Dengarkan Kunang"
            onPress={() => void narrator.playUtterance(GREETING_UTTERANCE)}
            testID="home-mascot"
          >
            {({ pressed }) => <Mascot pose={pressed ? 'cheer' : 'wave'} size={mascotSize} />}
          </Pressable>
          <Greeting
            name={name}
            maxWidth={contentWidth - mascotSize - spacing.small}
            maxFontSize={12 + mascotSize / 11}
          />
        </View>
      </View>
      <View
        style={[
          styles.meadow,
          {
            gap,
            paddingHorizontal: sidePadding,
            paddingBottom: Math.max(insets.bottom + spacing.small, height * 0.09 - 38),
          },
        ]}
      >
        <Picture
          pictureKey="home_foreground"
          contentFit="cover"
          contentPosition="top"
          style={[styles.foreground, { height: height * 0.11 }]}
        />
        <ScreenCaption />
        <SubjectTiles
          subjectIds={HOME_SUBJECT_IDS}
          area={{ width: contentWidth, height: height * (isLandscape ? 0.38 : 0.5) }}
          gap={gap}
          onSelect={openSubject}
        />
        <View style={[styles.actionRow, { gap }]}>
          <DailySessionButton />
          <GalleryButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: sceneColors.meadow },
  scene: { flexGrow: 1 },
  greetingRow: {
    flexGrow: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  actionRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  meadow: { flexShrink: 1 },
  foreground: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
