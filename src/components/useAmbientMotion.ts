import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Whether an endless animation may run: not under reduced motion, nor on a covered screen. */
export function useAmbientMotion(): boolean {
  // Undefined outside the navigator, where useIsFocused would throw.
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void) {
    const removeFocusListener = navigation?.addListener('focus', onChange);
    const removeBlurListener = navigation?.addListener('blur', onChange);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
  return !useReducedMotion() && isFocused;
}
