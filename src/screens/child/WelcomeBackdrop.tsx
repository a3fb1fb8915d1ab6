import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { sceneColors } from '@/theme/scenery';

/** A full-screen page with the sunrise scene behind `children`. */
export function WelcomeBackdrop({ testID, children }: { testID: string; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.page} testID={testID}>
      <Picture
        pictureKey={width > height ? 'welcome_scene_wide' : 'welcome_scene'}
        contentFit="cover"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: sceneColors.sky },
});
