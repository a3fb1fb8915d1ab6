import { useNavigation } from '@react-navigation/native';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { palettes, radii, subjectPalettes } from '@/theme/tokens';

export function GalleryButton() {
  const navigation = useNavigation();
  const size = useChildTargetSize();
  return (
    <RaisedButton
      testID="gallery-button"
      accessibilityLabel="Galeri"
      palette={{ ...palettes.neutral, edge: subjectPalettes.pola.base }}
      radius={radii.card}
      depth={6}
      contentStyle={{ width: size * 1.25, height: size }}
      onPress={() => navigation.navigate('Gallery')}
    >
      <Picture pictureKey="ui_album" size={size * 0.82} />
    </RaisedButton>
  );
}
