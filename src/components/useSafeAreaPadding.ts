import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Unlike SafeAreaView, it pads the first layout too, and stays current in a Modal on iOS. */
export function useSafeAreaPadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}
