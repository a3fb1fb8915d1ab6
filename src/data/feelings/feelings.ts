import type { ChildPoseId } from '../scenes/childPoses';

interface FeelingDefinition {
  /** Its default expression is the face of the feeling. */
  pose: ChildPoseId;
  /** What to look for in the face. */
  description: string;
  /** Says that the feeling is acceptable. */
  reassurance: string;
}

export const FEELINGS = {
  senang: {
    pose: 'jump',
    description: 'Saat senang, kita tersenyum lebar.',
    reassurance: 'Kalau teman senang, kita ikut senang.',
  },
  sedih: {
    pose: 'slump',
    description: 'Saat sedih, air mata bisa menetes.',
    reassurance: 'Merasa sedih itu tidak apa-apa.',
  },
  marah: {
    pose: 'cross_arms',
    description: 'Saat marah, dahi berkerut dan wajah terasa panas.',
    reassurance: 'Boleh marah, asal tidak menyakiti.',
  },
  takut: {
    pose: 'cower',
    description: 'Saat takut, wajah pucat dan badan gemetar.',
    reassurance: 'Semua orang pernah merasa takut.',
  },
  kaget: {
    pose: 'startled',
    description: 'Saat kaget, mata dan mulut terbuka lebar.',
    reassurance: 'Kaget itu wajar. Nanti tenang lagi.',
  },
  malu: {
    pose: 'shy',
    description: 'Saat malu, pipi bisa memerah.',
    reassurance: 'Malu itu tidak apa-apa. Pelan-pelan saja.',
  },
} as const satisfies Record<string, FeelingDefinition>;

export type Feeling = keyof typeof FEELINGS;
