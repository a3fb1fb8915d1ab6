import { AVATAR_IDS, type AvatarId } from '@/data/avatars';
import {
  PROFILE_IDS,
  type ChildProfile,
  type ProfileId,
  type ProfileList,
} from './profileDocument';

export type ProfileChanges = Partial<Omit<ChildProfile, 'id' | 'createdAt'>>;

export function getActiveProfile({ profiles, activeProfileId }: ProfileList): ChildProfile {
  const profile = profiles.find(({ id }) => id === activeProfileId);
  if (!profile) throw new Error(`Unknown activeProfileId: ${activeProfileId}`);
  return profile;
}

export function applyProfileChanges(
  list: ProfileList,
  profileId: ProfileId,
  changes: ProfileChanges,
): ProfileList {
  return {
    ...list,
    profiles: list.profiles.map((profile) =>
      profile.id === profileId ? { ...profile, ...changes } : profile,
    ),
  };
}

export function findUnusedProfileId(profiles: readonly ChildProfile[]): ProfileId | undefined {
  return PROFILE_IDS.find((profileId) => profiles.every(({ id }) => id !== profileId));
}

/** Siblings never share an avatar, because a child who cannot read has only that to go by. */
export function getUnusedAvatarIds(profiles: readonly ChildProfile[]): AvatarId[] {
  return AVATAR_IDS.filter((id) => profiles.every(({ avatarId }) => avatarId !== id));
}

export function getNamelessProfiles(profiles: readonly ChildProfile[]): ChildProfile[] {
  return profiles.filter(({ name }) => name === '');
}
