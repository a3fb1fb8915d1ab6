import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { getTextSize } from '@/theme/textSize';
import { colors, palettes, radii, spacing, subjectPalettes } from '@/theme/tokens';
import { ActivityBackground } from './activity/ActivityBackground';
import { ChallengeTab } from './gallery/ChallengeTab';
import { ColoringTab } from './gallery/ColoringTab';
import { StickerTab } from './gallery/StickerTab';
import { MapHeader } from './map/MapHeader';

const MAX_CONTENT_WIDTH = 1180;

/** `themeId` selects the palette and the landscape of a subject. */
const TABS = [
  { id: 'stickers', title: 'Stiker', pictureKey: 'ui_album', themeId: 'pola', Content: StickerTab },
  {
    id: 'challenges',
    title: 'Tantangan',
    pictureKey: 'sticker_piala',
    themeId: 'tulis',
    Content: ChallengeTab,
  },
  {
    id: 'colorings',
    title: 'Gambarku',
    pictureKey: 'krayon',
    themeId: 'baca',
    Content: ColoringTab,
  },
] as const;

export function GalleryScreen() {
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>(TABS[0]);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const targetSize = useChildTargetSize();
  const sidePadding = spacing.inner + Math.max(insets.left, insets.right);

  return (
    <ActivityBackground subjectId={selectedTab.themeId}>
      <MapHeader
        title={selectedTab.title}
        palette={subjectPalettes[selectedTab.themeId]}
        backDestination="home"
        hasCaption
        testIDPrefix="gallery"
      />
      <View testID="gallery" style={styles.content}>
        <selectedTab.Content width={Math.min(width - 2 * sidePadding, MAX_CONTENT_WIDTH)} />
      </View>
      <View
        style={[
          styles.tabBar,
          { paddingHorizontal: sidePadding, paddingBottom: insets.bottom + spacing.small },
        ]}
      >
        {TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          const { base, edge, tint } = subjectPalettes[tab.themeId];
          const palette = isSelected
            ? { base: tint, edge: base, tint, text: edge }
            : palettes.neutral;
          return (
            <RaisedButton
              key={tab.id}
              testID={`gallery-tab-${tab.id}`}
              accessibilityLabel={isSelected ? `${tab.title}, sedang dibuka` : tab.title}
              palette={palette}
              radius={radii.panel}
              depth={4}
              style={[styles.tab, { maxWidth: targetSize * 2.6 }]}
              contentStyle={{ height: targetSize * 1.1, borderWidth: isSelected ? 3 : 1 }}
              onPress={() => setSelectedTab(tab)}
            >
              <Picture pictureKey={tab.pictureKey} size={targetSize * 0.64} />
              <AppText
                variant="childTitle"
                style={[getTextSize(targetSize * 0.21), { color: palette.text }]}
              >
                {tab.title}
              </AppText>
            </RaisedButton>
          );
        })}
      </View>
    </ActivityBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  tabBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.small,
    paddingTop: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1 },
});
