import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Dialog } from '@/components/Dialog';
import { Mascot } from '@/components/Mascot';
import { RaisedButton } from '@/components/RaisedButton';
import { TextButton } from '@/components/TextButton';
import { AVATAR_LABELS } from '@/data/avatars';
import { CHILD_PICKER_UTTERANCE } from '@/data/narration/lines/profiles';
import { measureBoldText } from '@/geometry/textLayout';
import { useNarrationOnFocus } from '@/hooks/useNarrationOnFocus';
import { useNarrator } from '@/hooks/useNarrator';
import { useOperation } from '@/hooks/useOperation';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';
import type { ProfileId } from '@/profiles/profileDocument';
import { ACTIVATION_FAILURE_MESSAGE } from '@/profiles/profileMessages';
import { getTextSize } from '@/theme/textSize';
import { palettes, radii, spacing } from '@/theme/tokens';
import { clampValue } from '@/utils/clampValue';
import { ScreenCaption } from './ScreenCaption';
import { WelcomeBackdrop } from './WelcomeBackdrop';

/** A name shrinks to fit one line. Below a tenth of `tileWidth`, it takes two lines instead. */
function getNameFontSize(name: string, tileWidth: number): number {
  const oneLineSize = (tileWidth - 2 * spacing.small) / measureBoldText(name);
  const twoLineSize = Math.min(oneLineSize * 1.85, tileWidth / 10);
  return Math.floor(clampValue(oneLineSize, twoLineSize, tileWidth / 7.5));
}

export function ChildPickerScreen() {
  const navigation = useNavigation();
  const narrator = useNarrator();
  const profileStore = useStores().profiles;
  const profiles = useProfiles();
  const { hasFailed, runOperation, clearFailure } = useOperation();
  const { width, height } = useWindowDimensions();
  useNarrationOnFocus(CHILD_PICKER_UTTERANCE);

  const isLandscape = width > height;
  const columnCount = isLandscape ? profiles.length : 2;
  const tileWidth = Math.floor(
    Math.min((width * 0.84) / columnCount, height * (isLandscape ? 0.34 : 0.23)),
  );
  const gap = Math.round(tileWidth / 10);

  function selectChild(profileId: ProfileId) {
    narrator.playEffect('tap');
    void runOperation(
      () => profileStore.getState().activateProfile(profileId),
      () => navigation.reset({ routes: [{ name: 'ChildHome' }] }),
    );
  }

  return (
    <WelcomeBackdrop testID="child-picker">
      <SafeAreaView style={[styles.content, { gap }]}>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Siapa yang mau belajar? Dengarkan lagi"
          onPress={() => void narrator.playUtterance(CHILD_PICKER_UTTERANCE)}
          style={[styles.prompt, { width: 2 * tileWidth + gap }]}
        >
          {({ pressed }) => (
            <>
              <Mascot pose={pressed ? 'cheer' : 'wave'} size={tileWidth * 0.75} />
              <AppText variant="display" style={[styles.title, getTextSize(tileWidth / 6)]}>
                Siapa yang mau belajar?
              </AppText>
            </>
          )}
        </Pressable>
        <View style={[styles.tiles, { gap, width: columnCount * (tileWidth + gap) }]}>
          {profiles.map(({ id, name, avatarId }) => (
            <RaisedButton
              key={id}
              accessibilityLabel={`${name}, ${AVATAR_LABELS[avatarId]}`}
              palette={palettes.neutral}
              radius={radii.card}
              depth={6}
              contentStyle={[styles.tile, { width: tileWidth, height: tileWidth * 1.14 }]}
              onPress={() => selectChild(id)}
              testID={`child-tile-${id}`}
            >
              <Avatar avatarId={avatarId} size={tileWidth * 0.76} />
              <View style={[styles.nameBox, { height: tileWidth * 0.3 }]}>
                <AppText
                  variant="childTitle"
                  numberOfLines={2}
                  style={[styles.name, getTextSize(getNameFontSize(name, tileWidth))]}
                >
                  {name}
                </AppText>
              </View>
            </RaisedButton>
          ))}
        </View>
        <ScreenCaption />
      </SafeAreaView>
      {hasFailed && (
        <Dialog title="Untuk Ayah dan Bunda" onClose={clearFailure}>
          <AppText variant="body">{ACTIVATION_FAILURE_MESSAGE}</AppText>
          <TextButton label="Mengerti" onPress={clearFailure} />
        </Dialog>
      )}
    </WelcomeBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.small },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  tile: { justifyContent: 'flex-end' },
  nameBox: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.tiny },
  name: { textAlign: 'center' },
});
