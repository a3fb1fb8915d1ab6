/** Stored profiles refer to these ids. A new child gets the first one that is unused. */
export const AVATAR_IDS = [
  'cat',
  'rabbit',
  'frog',
  'panda',
  'tiger',
  'monkey',
  'fox',
  'koala',
] as const;

export type AvatarId = (typeof AVATAR_IDS)[number];

export const AVATAR_LABELS: Record<AvatarId, string> = {
  cat: 'Kucing',
  rabbit: 'Kelinci',
  frog: 'Katak',
  panda: 'Panda',
  tiger: 'Harimau',
  monkey: 'Monyet',
  fox: 'Rubah',
  koala: 'Koala',
};
