/** Shown to parents on the Kelas 1 map and in the Store. */
export const KELAS1_PARENT_NOTICE =
  'Ini bukan tes masuk sekolah. Dampingi anak saat mempelajari materi baru.';

export const TRIAL_UNIT_SLUG = 'stories';

const STORY_SLUGS = [
  'waking',
  'bathing',
  'breakfast',
  'packing',
  'traveling',
  'greeting',
  'queuing',
  'sharing',
  'warung',
  'rain',
  'tidying',
  'bedtime',
] as const;

export type StorySlug = (typeof STORY_SLUGS)[number];

/** The activities of the free lesson. Child Home reads them without loading the catalog. */
export const TRIAL_ACTIVITY_IDS = STORY_SLUGS.map((slug) => `kelas1.${TRIAL_UNIT_SLUG}.${slug}`);
