import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { CounterPill } from '@/components/CounterPill';
import { RoundButton } from '@/components/RoundButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { useProgress } from '@/hooks/useProgress';
import { getStarCount } from '@/progress/stars';
import { getTextSize } from '@/theme/textSize';
import { shadows, spacing, type Palette } from '@/theme/tokens';
import { ScreenCaption } from '../ScreenCaption';

const BACK_BUTTONS = {
  home: { icon: 'home', accessibilityLabel: 'Kembali ke beranda' },
  gallery: { icon: 'back', accessibilityLabel: 'Kembali ke galeri' },
  games: { icon: 'back', accessibilityLabel: 'Kembali ke daftar permainan' },
  map: { icon: 'back', accessibilityLabel: 'Kembali ke peta' },
} as const;

interface MapHeaderProps {
  title: string;
  palette: Palette;
  backDestination: keyof typeof BACK_BUTTONS;
  hasCaption: boolean;
  testIDPrefix: string;
  /** A further button, beside the star count. */
  children?: ReactNode;
}

/** The header's height without a caption, including the top inset. */
export function useMapHeaderHeight(): number {
  return useSafeAreaInsets().top + useChildTargetSize() + spacing.gutter;
}

export function MapHeader({
  title,
  palette,
  backDestination,
  hasCaption,
  testIDPrefix,
  children,
}: MapHeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const height = useMapHeaderHeight();
  const targetSize = useChildTargetSize();
  const starCount = getStarCount(useProgress());
  const paddingHorizontal = spacing.inner + Math.max(insets.left, insets.right);

  return (
    <View style={[styles.header, { paddingHorizontal, backgroundColor: palette.tint }]}>
      <View style={[styles.bar, { height, paddingTop: insets.top }]}>
        <RoundButton
          {...BACK_BUTTONS[backDestination]}
          palette={palette}
          onPress={() => navigation.goBack()}
          testID={`${testIDPrefix}-back`}
        />
        <AppText
          variant="childTitle"
          role="heading"
          style={[
            styles.title,
            getTextSize(Math.min(targetSize * 0.4, width / 18)),
            { color: palette.edge },
          ]}
        >
          {title}
        </AppText>
        {children}
        <CounterPill
          pictureKey="ui_star"
          count={starCount}
          accessibilityLabel={`${starCount} bintang`}
          testID={`${testIDPrefix}-star-count`}
        />
      </View>
      {hasCaption && <ScreenCaption style={styles.caption} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, boxShadow: shadows.scenery },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  title: { flex: 1 },
  caption: { marginBottom: spacing.small },
});
