import type { SubjectId } from '@/types/catalog';
import type { Clip } from '@/types/narration';
import { createLineClip } from '../clips';

export const SUBJECT_TITLE_CLIPS: Record<SubjectId, Clip> = {
  baca: createLineClip('Baca.'),
  tulis: createLineClip('Tulis.'),
  hitung: createLineClip('Hitung.'),
  pola: createLineClip('Pola dan Logika.'),
  permainan: createLineClip('Permainan.'),
  kelas1: createLineClip('Kelas satu.'),
};

export const NEXT_STEP_CLIP = createLineClip('Sentuh gambar yang bersinar.');

export const CHOOSE_ACTIVITY_CLIP = createLineClip('Pilih yang kamu suka.');

export const LOCKED_UTTERANCE = [
  createLineClip('Yang ini masih terkunci.'),
  createLineClip('Tanya Ayah atau Bunda, ya.'),
];
