import { StyleSheet, View } from 'react-native';
import { ProgressDots } from '@/activityPlayer/ProgressDots';
import { Glow } from '@/components/Glow';
import { getRectStyle } from '@/components/rectStyle';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { palettes, spacing, subjectPalettes } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

interface PageControlsProps {
  rect: Rect;
  pageIndex: number;
  pageCount: number;
  isNextSuggested: boolean;
  onRequestPage: (pageIndex: number) => void;
}

export function PageControls({
  rect,
  pageIndex,
  pageCount,
  isNextSuggested,
  onRequestPage,
}: PageControlsProps) {
  const targetSize = useChildTargetSize();
  const buttonSize = Math.max(targetSize, rect.height * 0.85);
  const scale = buttonSize / targetSize;
  return (
    <View style={[styles.bar, getRectStyle(rect)]}>
      <RoundButton
        testID="book-previous"
        icon="back"
        scale={scale}
        accessibilityLabel="Halaman sebelumnya"
        disabled={pageIndex === 0}
        onPress={() => onRequestPage(pageIndex - 1)}
      />
      <ProgressDots
        accessibilityLabel={`Halaman ${pageIndex + 1} dari ${pageCount}`}
        itemCount={pageCount}
        solvedCount={pageIndex}
        dotSize={targetSize * 0.3}
        palette={subjectPalettes.baca}
      />
      <View style={styles.center}>
        {isNextSuggested && <Glow size={buttonSize * 1.6} />}
        <RoundButton
          testID="book-next"
          icon="next"
          scale={scale}
          palette={isNextSuggested ? palettes.highlight : palettes.neutral}
          accessibilityLabel={pageIndex < pageCount - 1 ? 'Halaman berikutnya' : 'Jawab pertanyaan'}
          onPress={() => onRequestPage(pageIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  center: { alignItems: 'center', justifyContent: 'center' },
});
