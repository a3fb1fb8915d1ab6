import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Glow } from '@/components/Glow';
import { Mascot } from '@/components/Mascot';
import { NarrationCaption } from '@/components/NarrationCaption';
import { Picture } from '@/components/Picture';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { getCaption } from '@/data/narration/caption';
import { WELCOME_UTTERANCE } from '@/data/narration/lines/welcome';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import { useStores } from '@/hooks/useStores';
import { palettes, spacing } from '@/theme/tokens';
import { getTextSize } from '@/theme/textSize';
import { WelcomeBackdrop } from './WelcomeBackdrop';

const START_BUTTON_SCALE = 1.8;

export function WelcomeScreen() {
  const navigation = useNavigation();
  const { audio } = useStores();
  const { isMuted, isAudioMissing } = useNarrationStatus();
  const { width, height } = useWindowDimensions();
  const buttonSize = useChildTargetSize() * START_BUTTON_SCALE;
  const isLandscape = width > height;
  const hasCaption = isMuted || isAudioMissing;
  const wordmarkWidth = Math.min(width * 0.86, height * (isLandscape ? 0.54 : 0.44));

  function startWelcome() {
    // Unlike a screen's narrator, the controller goes on speaking over the Parent Lock.
    void audio.playUtterance(WELCOME_UTTERANCE);
    navigation.navigate('ParentLock');
  }

  return (
    <WelcomeBackdrop testID="welcome">
      <SafeAreaView style={styles.content}>
        <View
          accessible
          role="heading"
          aria-label="Kunang: Baca, Tulis, Hitung"
          style={styles.centered}
        >
          <Picture
            pictureKey="welcome_wordmark"
            style={{ width: wordmarkWidth, height: wordmarkWidth * 0.375 }}
          />
          <AppText variant="childTitle" style={getTextSize(wordmarkWidth / 16)}>
            Baca, Tulis, Hitung
          </AppText>
        </View>
        <Mascot pose="wave" size={Math.min(width * 0.72, height * (hasCaption ? 0.26 : 0.34))} />
        {hasCaption && (
          <NarrationCaption
            text={getCaption(WELCOME_UTTERANCE)}
            isMuted={isMuted}
            style={styles.caption}
          />
        )}
        <View style={[styles.centered, !hasCaption && { marginTop: height * 0.04 }]}>
          <Glow size={buttonSize * 1.8} />
          <RoundButton
            icon="play"
            palette={palettes.highlight}
            scale={START_BUTTON_SCALE}
            accessibilityLabel="Mulai"
            onPress={startWelcome}
            testID="welcome-start"
          />
        </View>
      </SafeAreaView>
    </WelcomeBackdrop>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: spacing.gutter,
  },
  caption: { zIndex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
