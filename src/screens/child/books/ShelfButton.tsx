import { useNavigation } from '@react-navigation/native';
import { Picture } from '@/components/Picture';
import { RaisedButton } from '@/components/RaisedButton';
import { useChildTargetSize } from '@/components/useChildTargetSize';
import { palettes, radii, subjectPalettes } from '@/theme/tokens';

/** Opens the bookshelf from the Baca map. */
export function ShelfButton() {
  const navigation = useNavigation();
  const size = useChildTargetSize();
  return (
    <RaisedButton
      testID="bookshelf-button"
      accessibilityLabel="Rak buku"
      palette={{ ...palettes.neutral, edge: subjectPalettes.baca.base }}
      radius={radii.button}
      depth={4}
      contentStyle={{ width: size * 1.1, height: size, borderWidth: 2 }}
      onPress={() => navigation.navigate('Bookshelf')}
    >
      <Picture pictureKey="ui_bookshelf" size={size * 0.82} />
    </RaisedButton>
  );
}
