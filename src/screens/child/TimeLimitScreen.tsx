import { StatusBar } from 'expo-status-bar';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/Mascot';
import { ParentsPicture } from '@/components/ParentsPicture';
import { Picture } from '@/components/Picture';
import { getAllUnits } from '@/curriculum/catalog';
import { TIME_LIMIT_UTTERANCE } from '@/data/narration/lines/profiles';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import { useNarrator } from '@/hooks/useNarrator';
import { useProgress } from '@/hooks/useProgress';
import { getRecentUnits } from '@/progress/recentUnits';
import { getTextSize } from '@/theme/textSize';
import { colors, sizes, spacing } from '@/theme/tokens';
import { ParentButton } from './ParentButton';
import { ScreenCaption } from './ScreenCaption';

/** The heading, the caption and the card on the narrowest phone. */
const CAPTIONED_CONTENT_HEIGHT = 420;

export function TimeLimitScreen() {
  const narrator = useNarrator();
  const [lastUnit] = getRecentUnits(useProgress(), getAllUnits());
  const { width, height } = useWindowDimensions();
  const hasCaption = useNarrationStatus().caption !== '';
  const baseSize = Math.min(width * 0.62, height * 0.34);
  const mascotSize = hasCaption ? Math.min(baseSize, height - CAPTIONED_CONTENT_HEIGHT) : baseSize;
  useNarrationOnFocus(TIME_LIMIT_UTTERANCE);

  return (
    <View style={styles.page} testID="time-limit-screen">
      <StatusBar style="light" />
      <Picture
        pictureKey={width > height ? 'night_scene_wide' : 'night_scene'}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView style={styles.content}>
        <View style={styles.header}>
          <View accessible role="heading" style={styles.heading}>
            <AppText variant="display" style={[styles.headingText, getTextSize(baseSize / 7.5)]}>
              Sampai besok!
            </AppText>
            <AppText variant="childBody" style={[styles.headingText, getTextSize(baseSize / 12)]}>
              Kunang mau tidur dulu.
            </AppText>
          </View>
          <ParentButton destination="TimeExtension" testID="time-limit-parent-button" />
        </View>
        <View style={[styles.stage, { minHeight: mascotSize }]}>
          <Pressable
            accessibilityRole="button"
            accessibilityLabel="Kunang sedang tidur. Dengarkan lagi"
            onPress={() => void narrator.playUtterance(TIME_LIMIT_UTTERANCE)}
            style={({ pressed }) => pressed && styles.pressedMascot}
          >
            <Mascot pose="sleep" size={mascotSize} />
          </Pressable>
        </View>
        <ScreenCaption style={styles.caption} />
        {lastUnit && (
          <Card style={styles.card}>
            <View style={styles.cardHeading}>
              <ParentsPicture height={baseSize * 0.19} />
              <AppText variant="childTitle">Main di Rumah</AppText>
            </View>
            <ScrollView>
              <AppText variant="body" testID="time-limit-home-idea">
                {lastUnit.homeIdea}
              </AppText>
            </ScrollView>
          </Card>
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flex: 1, padding: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  heading: { flex: 1 },
  headingText: { color: colors.textOnAction },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  pressedMascot: { transform: [{ scale: 0.96 }] },
  caption: { flexShrink: 0, marginBottom: spacing.small },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.parentContentWidth,
    gap: spacing.small,
  },
  cardHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
