import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Notice } from '@/components/parent/Notice';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { LEVELS } from '@/data/levels';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useOperation } from '@/hooks/useOperation';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';
import { ACTIVATION_FAILURE_MESSAGE } from '@/profiles/profileMessages';
import { colors, radii, spacing } from '@/theme/tokens';

/** Pressing a row makes that child active, and then calls `onActivate`. */
export function ChildList({ onActivate }: { onActivate?: () => void }) {
  const profileStore = useStores().profiles;
  const profiles = useProfiles();
  const activeId = useActiveProfile().id;
  const { hasFailed, runOperation } = useOperation();
  return (
    <View role="radiogroup" accessibilityLabel="Anak" style={styles.list}>
      {profiles.map(({ id, name, avatarId, levelId }) => (
        <Pressable
          key={id}
          role="radio"
          aria-checked={id === activeId}
          onPress={() =>
            void runOperation(() => profileStore.getState().activateProfile(id), onActivate)
          }
          style={({ pressed }) => [
            styles.row,
            pressed && styles.pressed,
            id === activeId && styles.selected,
          ]}
          testID={`child-row-${id}`}
        >
          <Avatar avatarId={avatarId} size={40} />
          <View style={styles.text}>
            <AppText variant="button">{name}</AppText>
            <AppText variant="caption">{LEVELS[levelId].label}</AppText>
          </View>
          <ParentIcon name={id === activeId ? 'radio-button-on' : 'radio-button-off'} />
        </Pressable>
      ))}
      {hasFailed && <Notice variant="error" message={ACTIVATION_FAILURE_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.track },
  selected: { borderColor: colors.text },
  text: { flex: 1 },
});
