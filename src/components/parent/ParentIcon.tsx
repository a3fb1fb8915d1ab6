import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';

export type ParentIconName = keyof typeof Ionicons.glyphMap;

interface ParentIconProps {
  name: ParentIconName;
  size?: number;
  color?: string;
}

/** A decorative icon. Import it only from deferred screens: its glyph map would slow start-up. */
export function ParentIcon({ name, size = 22, color = colors.text }: ParentIconProps) {
  // The wrapper reserves the space while the font loads.
  return (
    <View aria-hidden style={{ minWidth: size, minHeight: size }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
