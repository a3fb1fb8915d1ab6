import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ChildIcon } from '@/components/ChildIcon';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { getTextSize } from '@/theme/textSize';
import { palettes, radii, spacing } from '@/theme/tokens';

export function DailySessionButton() {
  const navigation = useNavigation();
  const size = useChildTargetSize();
  return (
    <RaisedButton
      testID="daily-session-start"
      accessibilityLabel="Ayo Belajar"
      palette={palettes.highlight}
      radius={radii.full}
      depth={6}
      style={[styles.button, { maxWidth: size * 7 }]}
      contentStyle={[styles.content, { height: size }]}
      onPress={() => navigation.navigate('DailySession')}
    >
      <ChildIcon name="play" size={size * 0.7} color={palettes.highlight.text} />
      <AppText variant="display" style={getTextSize(size * 0.4)}>
        Ayo Belajar
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  content: { flexDirection: 'row', gap: spacing.tiny, paddingRight: spacing.inner },
});
