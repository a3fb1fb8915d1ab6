import { Pressable, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/parent/Notice';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useOperation } from '@/hooks/useOperation';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';
import { ACTIVATION_FAILURE_MESSAGE } from '@/profiles/profileMessages';
import { colors, radii, spacing } from '@/theme/tokens';
import { ChildLabel } from './ChildLabel';

/** Pressing a row makes that child active, and then calls `onActivate`. */
export function ChildList({ onActivate }: { onActivate?: () => void }) {
  const profileStore = useStores().profiles;
  const profiles = useProfiles();
  const activeId = useActiveProfile().id;
  const { hasFailed, runOperation } = useOperation();
  return (
    <View role="radiogroup" accessibilityLabel="Anak" style={styles.list}>
      {profiles.map((profile) => (
        <Pressable
          key={profile.id}
          role="radio"
          aria-checked={profile.id === activeId}
          onPress={() =>
            void runOperation(() => profileStore.getState().activateProfile(profile.id), onActivate)
          }
          style={({ pressed }) => [
            styles.row,
            pressed && styles.pressed,
            profile.id === activeId && styles.selected,
          ]}
          testID={`child-row-${profile.id}`}
        >
          <ChildLabel profile={profile}>
            <ParentIcon name={profile.id === activeId ? 'radio-button-on' : 'radio-button-off'} />
          </ChildLabel>
        </Pressable>
      ))}
      {hasFailed && <Notice variant="error" message={ACTIVATION_FAILURE_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  row: {
    padding: spacing.small,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.track },
  selected: { borderColor: colors.text },
});
