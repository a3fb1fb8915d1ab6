import { useNavigation } from '@react-navigation/native';
import { RoundButton } from '@/components/RoundButton';
import { PARENT_AREA_UTTERANCE } from '@/data/narration/lines/home';
import { useStores } from '@/hooks/useStores';

interface ParentButtonProps {
  destination: 'ParentHome' | 'TimeExtension';
  testID: string;
}

export function ParentButton({ destination, testID }: ParentButtonProps) {
  const navigation = useNavigation();
  const { audio } = useStores();

  function openParentLock() {
    // Unlike a screen's narrator, the controller goes on speaking over the Parent Lock.
    void audio.playUtterance(PARENT_AREA_UTTERANCE);
    navigation.navigate('ParentLock', { destination });
  }

  return (
    <RoundButton
      icon="parent"
      accessibilityLabel="Untuk orang tua"
      onPress={openParentLock}
      testID={testID}
    />
  );
}
