/** Stored profiles refer to these ids. A new child gets the first one that is unused. */
export const AVATAR_IDS = [
  'cat',
  'rabbit',
  'frog',
  'panda',
  'tiger',
  'lion',
  'fox',
  'koala',
] as const;

export type AvatarId = (typeof AVATAR_IDS)[number];

/** An avatar appears beside the child's name, so none is an animal whose name is an insult. */
export const AVATAR_LABELS: Record<AvatarId, string> = {
  cat: 'Kucing',
  rabbit: 'Kelinci',
  frog: 'Katak',
  panda: 'Panda',
  tiger: 'Harimau',
  lion: 'Singa',
  fox: 'Rubah',
  koala: 'Koala',
};
