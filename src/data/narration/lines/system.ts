import { createLineClip } from '../clips';

export const CALL_PARENT_UTTERANCE = [createLineClip('Tolong panggil Ayah atau Bunda dulu, ya.')];

export const RECOVERY_UTTERANCE = [createLineClip('Ayo, mulai lagi. Sentuh gambar rumah.')];
