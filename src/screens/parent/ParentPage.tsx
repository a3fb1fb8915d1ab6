import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, MAX_TITLE_SCALE } from '@/components/AppText';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { RaisedButton } from '@/components/RaisedButton';
import { useSafeAreaPadding } from '@/components/useSafeAreaPadding';
import { colors, palettes, radii, sizes, spacing } from '@/theme/tokens';
import { ChildSwitcher } from './profiles/ChildSwitcher';

/** The routes whose content belongs to the active child. */
const PER_CHILD_ROUTE_NAMES = ['ParentHome', 'Report', 'HomeActivities', 'Worksheets', 'Settings'];

interface ParentPageProps {
  title: string;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** Set it if `children` is a virtualized list, which scrolls itself. */
  isList?: boolean;
  /** The back button gets `<testID>-back`. */
  testID: string;
  children: ReactNode;
}

/** The frame of a parent screen, in a tab or in the stack: a header above a scrolling column. */
export function ParentPage({ title, footer, isList, testID, children }: ParentPageProps) {
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const safeAreaPadding = useSafeAreaPadding();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isOverview = hasTabBar || routeName === 'ParentHome';
  return (
    <View style={[styles.page, safeAreaPadding, hasTabBar && styles.aboveTabBar]} testID={testID}>
      <View style={styles.topBar}>
        <View style={[styles.column, styles.header]}>
          <RaisedButton
            accessibilityLabel="Kembali"
            palette={palettes.neutral}
            radius={radii.small}
            depth={3}
            contentStyle={styles.backButton}
            onPress={() => navigation.goBack()}
            testID={`${testID}-back`}
          >
            <ParentIcon name="arrow-back" />
          </RaisedButton>
          <AppText
            variant={isOverview ? 'title' : 'cardTitle'}
            accessibilityRole="header"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {PER_CHILD_ROUTE_NAMES.includes(routeName) && <ChildSwitcher />}
      </View>
      {isList ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
          testID={`${testID}-scroll`}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={styles.bottomBar}>
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  aboveTabBar: { paddingBottom: 0 },
  topBar: { borderBottomWidth: 1, borderColor: colors.border },
  bottomBar: { borderTopWidth: 1, borderColor: colors.border },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.parentContentWidth,
    gap: spacing.inner,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  backButton: { width: sizes.parentTarget, height: sizes.parentTarget },
  title: { flex: 1 },
  content: { gap: spacing.gutter, paddingTop: spacing.inner, paddingBottom: spacing.bottom },
});
