import { useRef, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { AppText, MAX_TITLE_SCALE } from '@/components/AppText';
import { Mascot } from '@/components/Mascot';
import { RoundButton } from '@/components/RoundButton';
import { useSafeAreaPadding } from '@/components/useSafeAreaPadding';
import { colors, spacing } from '@/theme/tokens';
import type { MascotPose } from '@/types/mascot';

const MIN_MASCOT_SIZE = 80;
const MAX_MASCOT_SIZE = 176;

interface ParentFormPageProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the header. */
  headerPicture?: ReactNode;
  mascotPose: MascotPose;
  /** The height that the header and the form need. The mascot gets the remainder, if any. */
  reservedHeight: number;
  onBack: () => void;
  /** The back button gets `<testID>-back`. */
  testID: string;
  children: ReactNode;
}

/** A narrow, keyboard-safe page. Its back button is child-sized, since a child can get here. */
export function ParentFormPage({
  title,
  subtitle,
  headerPicture,
  mascotPose,
  reservedHeight,
  onBack,
  testID,
  children,
}: ParentFormPageProps) {
  const safeAreaPadding = useSafeAreaPadding();
  const { paddingTop, paddingBottom } = safeAreaPadding;
  const freeHeight = useWindowDimensions().height - paddingTop - paddingBottom - reservedHeight;
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  /** The keyboard shrinks the viewport, and the field and its button are at the end. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < viewportHeightRef.current) scrollViewRef.current?.scrollToEnd();
    viewportHeightRef.current = layout.height;
  }

  /** An error message would otherwise push the button behind the keyboard. */
  function handleContentSizeChange() {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
  }

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-paddingBottom}
      style={styles.page}
      testID={testID}
    >
      <View style={[styles.page, safeAreaPadding]}>
        <View style={styles.header}>
          <RoundButton
            icon="back"
            accessibilityLabel="Kembali"
            onPress={onBack}
            testID={`${testID}-back`}
          />
          <View style={styles.title}>
            <AppText
              variant="section"
              accessibilityRole="header"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
                {subtitle}
              </AppText>
            )}
          </View>
          {headerPicture}
        </View>
        <ScrollView
          ref={scrollViewRef}
          onLayout={handleLayout}
          onContentSizeChange={handleContentSizeChange}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {freeHeight >= MIN_MASCOT_SIZE && (
            <Mascot
              pose={mascotPose}
              size={Math.min(freeHeight, MAX_MASCOT_SIZE)}
              style={styles.mascot}
            />
          )}
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  title: { flex: 1 },
  mascot: { alignSelf: 'center' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: spacing.inner,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.inner,
  },
});
