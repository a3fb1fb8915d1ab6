import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useSafeAreaPadding } from '@/components/useSafeAreaPadding';
import { getTextSize } from '@/theme/textSize';
import { colors, spacing } from '@/theme/tokens';

const MAX_CONTENT_WIDTH = 520;

interface NoticePageProps {
  childTitle: string;
  /** Shows a child who cannot read what to do. */
  renderPicture: (width: number) => ReactNode;
  testID: string;
  /** The content of the parent's card. */
  children: ReactNode;
}

export function NoticePage({ childTitle, renderPicture, testID, children }: NoticePageProps) {
  const safeAreaPadding = useSafeAreaPadding();
  const width = Math.min(useWindowDimensions().width - 2 * spacing.gutter, MAX_CONTENT_WIDTH);
  return (
    <View style={[styles.page, safeAreaPadding]} testID={testID}>
      <ScrollView contentContainerStyle={styles.content}>
        {renderPicture(width)}
        <AppText
          variant="childTitle"
          accessibilityRole="header"
          style={[styles.title, getTextSize(width / 14)]}
        >
          {childTitle}
        </AppText>
        <Card style={{ width }}>
          <AppText variant="overline">Untuk orang tua</AppText>
          {children}
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.childPage },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  title: { textAlign: 'center' },
});
