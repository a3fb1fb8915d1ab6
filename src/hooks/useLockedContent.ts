import { useNavigation } from '@react-navigation/native';
import { LOCKED_UTTERANCE } from '@/data/narration/lines/map';
import type { Unit } from '@/types/catalog';
import { useStores } from './useStores';

/** The response to a child's tap on a locked unit: "ask a grown-up", the Parent Lock, the Store. */
export function useLockedContent(): (unit: Unit) => void {
  const navigation = useNavigation();
  const { audio } = useStores();
  return function requestUnlock({ tier, titleId }) {
    // Unlike a screen's narrator, the controller goes on speaking after the screen blurs.
    void audio.playUtterance(LOCKED_UTTERANCE);
    navigation.navigate('ParentLock', {
      destination: 'ParentTabs',
      destinationParams: { screen: 'Store', params: { tier, title: titleId } },
    });
  };
}
