import type { ActivityContent } from '@/types/activity';
import type { Random } from '@/utils/random';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildWordTrace } from '../builders/glyphs';
import { buildInitialTrace, buildNameAssembly, buildNameTrace } from '../builders/name';

/** Written where there is no child, as in the content export. */
const MASCOT_NAME = 'Kunang';

function createNameBuilder(buildActivity: (childName: string) => ActivityContent) {
  return (_: Random, childName?: string) => buildActivity(childName || MASCOT_NAME);
}

export const NAME: UnitDefinition = {
  slug: 'name',
  titleId: 'Namaku',
  tier: 'core',
  skillIds: ['name-writing'],
  thumbnail: createPicture('child_face_1'),
  homeIdea:
    'Tulis nama anak besar-besar dengan pensil. Minta ia menebalkannya, lalu tempel di pintu kamar.',
  activities: {
    initial: createNameBuilder(buildInitialTrace),
    assemble: createNameBuilder(buildNameAssembly),
    whole: createNameBuilder(buildNameTrace),
  },
};

export const WORDS: UnitDefinition = {
  slug: 'words',
  titleId: 'Menulis Kata',
  tier: 'core',
  skillIds: ['word-writing'],
  thumbnail: createPicture('pensil'),
  homeIdea:
    'Ajak anak menulis daftar belanja berisi tiga kata, misalnya susu, roti, dan tahu. Bawa ke warung.',
  activities: {
    toys: () => buildWordTrace(['bola', 'dadu', 'yoyo']),
    animals: () => buildWordTrace(['sapi', 'kuda', 'rusa']),
    food: () => buildWordTrace(['roti', 'susu', 'keju']),
    body: () => buildWordTrace(['mata', 'gigi', 'kaki']),
    clothes: () => buildWordTrace(['topi', 'baju', 'sepatu']),
    nature: () => buildWordTrace(['awan', 'daun', 'bulan']),
  },
};
