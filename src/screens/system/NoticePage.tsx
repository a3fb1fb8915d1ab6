import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/Mascot';
import { colors, spacing } from '@/theme/tokens';

interface NoticePageProps {
  title: string;
  parentMessage: string;
  testID: string;
  /** The page's only action, which a child who cannot read must recognize. */
  children: ReactNode;
}

export function NoticePage({ title, parentMessage, testID, children }: NoticePageProps) {
  const { height } = useWindowDimensions();
  return (
    <SafeAreaView style={styles.page} testID={testID}>
      <ScrollView contentContainerStyle={styles.content}>
        <Mascot pose="encourage" size={height / 4} />
        <AppText variant="childTitle" accessibilityRole="header" style={styles.title}>
          {title}
        </AppText>
        {children}
        <Card style={styles.card}>
          <AppText variant="overline">Untuk orang tua</AppText>
          <AppText variant="body">{parentMessage}</AppText>
        </Card>
      </ScrollView>
    </SafeAreaView>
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
  card: { width: '100%', maxWidth: 440, gap: spacing.tiny },
});
