import { Pressable, StyleSheet, View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { Mascot } from '@/components/Mascot';
import { Picture } from '@/components/Picture';
import { colors, palettes, radii, spacing, subjectPalettes } from '@/theme/tokens';

interface CallParentPictureProps {
  width: number;
  /** Repeats the narration. */
  onPress: () => void;
}

/** A phone, an arrow and the parents: take the phone to an adult. */
export function CallParentPicture({ width, onPress }: CallParentPictureProps) {
  const phoneSize = { width: width * 0.24, height: width * 0.42, borderRadius: width * 0.05 };
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel="Bawa ponsel ke Ayah atau Bunda. Dengarkan lagi"
      onPress={onPress}
      style={({ pressed }) => [styles.row, { width }, pressed && styles.pressed]}
      testID="call-parent-picture"
    >
      <View style={[styles.phone, phoneSize]}>
        <View style={styles.phoneSpeaker} />
        <Mascot pose="think" size={width * 0.21} />
        <View style={styles.phoneButton} />
      </View>
      <ChildIcon name="next" size={width * 0.13} color={colors.text} />
      <View style={[styles.parents, { height: width * 0.38 }]}>
        <Picture pictureKey="ayah" size={width * 0.29} />
        <Picture pictureKey="ibu" size={width * 0.29} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pressed: { transform: [{ scale: 0.97 }] },
  phone: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.tiny,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: subjectPalettes.kelas1.tint,
  },
  phoneSpeaker: { width: '35%', height: 4, borderRadius: radii.full, backgroundColor: colors.text },
  phoneButton: {
    width: '16%',
    aspectRatio: 1,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  parents: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 4,
    borderColor: palettes.highlight.base,
    backgroundColor: colors.card,
  },
});
