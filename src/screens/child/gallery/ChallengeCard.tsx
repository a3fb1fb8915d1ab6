import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ChildIcon } from '@/components/ChildIcon';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { StickerPicture } from '@/components/StickerPicture';
import { getCaption } from '@/data/narration/caption';
import { SUBJECTS } from '@/data/subjects';
import type { Challenge } from '@/progress/progressDocument';
import { createChallengeUtterance } from '@/progress/rewardSpeech';
import { getTextSize } from '@/theme/textSize';
import { colors, palettes, radii, shadows, subjectPalettes } from '@/theme/tokens';
import type { RootStackParamList } from '@/types/navigation';
import { ChallengeSlots } from './ChallengeSlots';
import { SpeakingButton } from './SpeakingButton';

function formatTitle({ targetType, targetValue, subjectId }: Challenge): string {
  if (subjectId) return `${targetValue} kali ${SUBJECTS[subjectId].titleId}`;
  return `${targetValue} ${targetType === 'stars' ? 'bintang' : 'kegiatan'}`;
}

/** From left to right: a button that starts the task, the slots to fill and the sticker to win. */
export function ChallengeCard({ challenge, width }: { challenge: Challenge; width: number }) {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { targetType, targetValue, subjectId, progress, done, stickerId } = challenge;
  const pictureSize = width * 0.2;
  const gap = width * 0.025;
  const sessionPalette = targetType === 'stars' ? subjectPalettes.kelas1 : palettes.highlight;

  function startTask() {
    // The home button of both screens goes back one route, which must be Child Home.
    if (subjectId) navigation.replace('SubjectMap', { subjectId });
    else navigation.replace('DailySession');
  }

  return (
    <View style={[styles.card, { width, gap, padding: gap }, done && styles.doneCard]}>
      <RaisedButton
        testID={`challenge-start-${targetType}`}
        accessibilityLabel={subjectId ? `Buka ${SUBJECTS[subjectId].titleId}` : 'Ayo Belajar'}
        palette={subjectId ? subjectPalettes[subjectId] : sessionPalette}
        radius={radii.answer}
        depth={4}
        contentStyle={{ width: pictureSize, height: pictureSize, overflow: 'hidden' }}
        onPress={startTask}
      >
        {subjectId && (
          <Picture pictureKey={`tile_${subjectId}`} size={pictureSize} contentFit="cover" />
        )}
        {targetType === 'stars' && <Picture pictureKey="ui_star" size={pictureSize * 0.74} />}
        {targetType === 'activities' && (
          <ChildIcon name="play" size={pictureSize * 0.74} color={palettes.highlight.text} />
        )}
      </RaisedButton>
      <SpeakingButton
        testID={`challenge-${targetType}`}
        accessibilityLabel={`${getCaption(createChallengeUtterance(challenge))} ${progress} dari ${targetValue}`}
        utterance={createChallengeUtterance(challenge)}
        style={styles.details}
      >
        <View>
          <AppText variant="childTitle" style={getTextSize(width * 0.046)}>
            {formatTitle(challenge)}
          </AppText>
          <ChallengeSlots challenge={challenge} width={width * 0.495} height={width * 0.18} />
        </View>
        <View>
          <StickerPicture stickerId={stickerId} size={width * 0.23} />
          <View style={[styles.badge, done && styles.doneBadge]}>
            {done ? (
              <ChildIcon name="check" size={width * 0.06} color={palettes.success.text} />
            ) : (
              <Picture pictureKey="kado" size={width * 0.075} />
            )}
          </View>
        </View>
      </SpeakingButton>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.scenery,
  },
  doneCard: { backgroundColor: palettes.highlight.tint },
  details: { flexDirection: 'row', alignItems: 'center' },
  badge: { position: 'absolute', right: 0, bottom: 0 },
  doneBadge: {
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: palettes.success.base,
  },
});
