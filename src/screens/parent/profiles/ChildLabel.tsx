import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { LEVELS } from '@/data/levels';
import type { ChildProfile } from '@/profiles/profileDocument';
import { spacing } from '@/theme/tokens';

/** A child's avatar, name and level, followed by `children`. */
export function ChildLabel({ profile, children }: { profile: ChildProfile; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Avatar avatarId={profile.avatarId} size={40} />
      <View style={styles.text}>
        <AppText variant="button" numberOfLines={2}>
          {profile.name}
        </AppText>
        <AppText variant="caption">{LEVELS[profile.levelId].label}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});
