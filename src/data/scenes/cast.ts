export const CHILD_IDS = ['sari', 'budi', 'edo', 'lina', 'qila'] as const;
export const ADULT_IDS = ['ibu', 'ayah', 'guru', 'nenek', 'penjual'] as const;

export const ADULT_EXPRESSIONS = ['calm', 'happy', 'sad', 'surprised'] as const;
export const CHILD_EXPRESSIONS = [
  ...ADULT_EXPRESSIONS,
  'angry',
  'scared',
  'shy',
  'crying',
  'asleep',
  'yawning',
] as const;

export type ChildId = (typeof CHILD_IDS)[number];
export type AdultId = (typeof ADULT_IDS)[number];
export type CharacterId = ChildId | AdultId;
export type ChildExpression = (typeof CHILD_EXPRESSIONS)[number];
export type AdultExpression = (typeof ADULT_EXPRESSIONS)[number];
