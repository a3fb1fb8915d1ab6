import type { ChildProfile, ProfileId, ProfileList } from './profileDocument';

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
