import { useNavigation } from '@react-navigation/native';
import { LOCKED_UTTERANCE } from '@/data/narration/lines/map';
import { useStores } from './useStores';

/** The response to a child's tap on locked content: "ask a grown-up", over the Parent Lock. */
export function useLockedContent(): () => void {
  const navigation = useNavigation();
  const { audio } = useStores();
  return function requestUnlock() {
    // Unlike a screen's narrator, the controller goes on speaking after the screen blurs.
    void audio.playUtterance(LOCKED_UTTERANCE);
    navigation.navigate('ParentLock');
  };
}
