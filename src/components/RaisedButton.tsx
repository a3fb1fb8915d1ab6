import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, type Palette } from '@/theme/tokens';

export interface RaisedButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  palette: Palette;
  radius: number;
  /** Height of the darker lower edge. */
  depth: number;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: a surface on a darker edge that moves down while pressed. */
export function RaisedButton({
  palette,
  radius,
  depth,
  style,
  contentStyle,
  children,
  ...pressableProps
}: RaisedButtonProps) {
  return (
    <Pressable
      accessibilityRole="button"
      style={[{ paddingBottom: depth }, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              StyleSheet.absoluteFill,
              { top: depth, borderRadius: radius, backgroundColor: palette.edge },
            ]}
          />
          <View
            style={[
              styles.content,
              {
                borderRadius: radius,
                backgroundColor: palette.base,
                borderColor: palette.edge,
                transform: [{ translateY: pressed ? depth - 1 : 0 }],
              },
              contentStyle,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
