import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Field } from '@/components/parent/Field';
import { AVATAR_IDS, AVATAR_LABELS, type AvatarId } from '@/data/avatars';
import { useProfiles } from '@/hooks/useProfiles';
import { getUnusedAvatarIds } from '@/profiles/profileList';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

interface AvatarFieldProps {
  value: AvatarId;
  onChange: (avatarId: AvatarId) => void;
}

/** Offers `value` and the avatars that no child uses. */
export function AvatarField({ value, onChange }: AvatarFieldProps) {
  const unusedIds = getUnusedAvatarIds(useProfiles());
  const size =
    useWindowDimensions().width < sizes.compactWidth
      ? sizes.parentTarget
      : sizes.childTargetCompact;
  return (
    <Field label="Gambar">
      <View role="radiogroup" accessibilityLabel="Gambar" style={styles.options}>
        {AVATAR_IDS.filter((id) => id === value || unusedIds.includes(id)).map((id) => (
          <Pressable
            key={id}
            role="radio"
            accessibilityLabel={AVATAR_LABELS[id]}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={({ pressed }) => [
              styles.option,
              pressed && styles.pressed,
              id === value && styles.selected,
            ]}
            testID={`avatar-${id}`}
          >
            <Avatar avatarId={id} size={size} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
  option: { padding: 2, borderRadius: radii.full, borderWidth: 3, borderColor: colors.card },
  pressed: { borderColor: colors.borderStrong },
  selected: { borderColor: colors.text },
});
