import { useNavigation } from '@react-navigation/native';
import { Avatar } from '@/components/Avatar';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { palettes, radii, spacing } from '@/theme/tokens';

export function SwitchChildButton() {
  const navigation = useNavigation();
  const { name, avatarId } = useActiveProfile();
  const size = useChildTargetSize();
  return (
    <RaisedButton
      accessibilityLabel={`${name}. Ganti anak`}
      palette={palettes.neutral}
      radius={radii.full}
      depth={4}
      contentStyle={{ width: size, height: size }}
      onPress={() => navigation.navigate('ChildPicker')}
      testID="switch-child"
    >
      <Avatar avatarId={avatarId} size={size - spacing.small} />
    </RaisedButton>
  );
}
