import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { NarrationCaption } from '@/components/NarrationCaption';
import { getRectStyle } from '@/components/rectStyle';
import { RoundButton } from '@/components/RoundButton';
import { useNarrationStatus } from '@/hooks/useNarrationStatus';
import { getTextSize } from '@/theme/textSize';
import { spacing, subjectPalettes } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

interface ReaderHeaderProps {
  rect: Rect;
  title: string;
  onExit: () => void;
  onReplay: () => void;
}

/** The page already shows the narrator's words, so a muted device needs only the speaker hint. */
export function ReaderHeader({ rect, title, onExit, onReplay }: ReaderHeaderProps) {
  const { isMuted } = useNarrationStatus();
  return (
    <View style={[styles.bar, getRectStyle(rect)]}>
      <RoundButton
        testID="book-exit"
        icon="close"
        accessibilityLabel="Tutup buku"
        onPress={onExit}
      />
      {isMuted ? (
        <NarrationCaption text="" isMuted style={styles.hint} />
      ) : (
        <AppText
          variant="childTitle"
          role="heading"
          style={[styles.title, getTextSize(rect.height * 0.3)]}
        >
          {title}
        </AppText>
      )}
      <RoundButton
        testID="book-replay"
        icon="speaker"
        palette={subjectPalettes.baca}
        accessibilityLabel="Dengarkan halaman ini"
        onPress={onReplay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
  title: { flex: 1, textAlign: 'center', color: subjectPalettes.baca.edge },
  hint: { paddingVertical: 0, paddingHorizontal: spacing.small, minHeight: '94%' },
});
