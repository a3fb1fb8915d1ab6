import { createContext, createElement, use, type ComponentType, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export interface AmbientViewProps {
  animation: 'hover' | 'glow';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** `AmbientAnimation` once it has loaded. It is provided so that start-up loads no Reanimated. */
export const AmbientAnimationContext = createContext<ComponentType<AmbientViewProps> | undefined>(
  undefined,
);

/** A view with an endless decorative animation, which starts after the first screen is drawn. */
export function AmbientView(props: AmbientViewProps) {
  const animatedComponent = use(AmbientAnimationContext);
  if (animatedComponent) return createElement(animatedComponent, props);
  return <View style={props.style}>{props.children}</View>;
}
