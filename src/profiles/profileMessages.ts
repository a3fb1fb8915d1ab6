import { secondsInMinute } from 'date-fns/constants';

export const ACTIVATION_FAILURE_MESSAGE =
  'Data anak ini belum bisa dibuka, tetapi tidak ada yang terhapus. Coba lagi. Jika masih gagal, mulai ulang perangkat atau perbarui Kunang.';

export function describeUsage(name: string, usedSeconds: number): string {
  if (usedSeconds === 0) return `Hari ini ${name} belum belajar.`;
  const minutes = Math.max(1, Math.round(usedSeconds / secondsInMinute));
  return `Hari ini ${name} sudah belajar ${minutes} menit.`;
}
