import type { NoticeProps } from '@/components/parent/Notice';
import { formatDate } from '@/utils/formatDate';
import { isOwned, type ProductStatus } from './productStatus';
import type { PurchaseOutcome } from './purchaseClient';

const DATE_PATTERN = 'd MMMM yyyy';

type Message = Pick<NoticeProps, 'variant' | 'message'>;

function createMessage(variant: Message['variant'], message: string): Message {
  return { variant, message };
}

export const OUTCOME_MESSAGES = {
  active: undefined,
  cancelled: undefined,
  restored: createMessage('success', 'Pembelian berhasil dipulihkan.'),
  nothingToRestore: createMessage(
    'info',
    'Tidak ada pembelian aktif yang ditemukan. Pastikan perangkat ini memakai akun toko aplikasi yang sama seperti saat membeli.',
  ),
  pending: createMessage(
    'info',
    'Menunggu pembayaran. Bayar sesuai petunjuk toko aplikasi, lalu buka Kunang saat ada internet, paling lambat 3 hari sesudahnya. Materi akan terbuka otomatis.',
  ),
  unreachable: createMessage(
    'info',
    'Bukti pembelian sudah tersimpan, tetapi belum bisa diperiksa. Tidak perlu membeli lagi. Pastikan internet aktif; Kunang mencoba lagi setiap kali dibuka.',
  ),
  refused: createMessage(
    'error',
    'Bukti pembelian ditolak, jadi materi belum terbuka. Jika sudah membayar, periksa lagi nanti atau minta pengembalian dana di toko aplikasi.',
  ),
  inactive: createMessage(
    'error',
    'Menurut toko aplikasi, pembelian ini belum aktif. Periksa status pembayarannya di toko aplikasi.',
  ),
  alreadyOwned: createMessage(
    'info',
    'Produk ini sudah dipesan dengan akun toko aplikasi Anda, tetapi belum aktif. Periksa status pembayarannya di toko aplikasi.',
  ),
  offline: createMessage(
    'error',
    'Tidak ada koneksi internet. Sambungkan perangkat, lalu coba lagi.',
  ),
  unavailable: createMessage(
    'error',
    'Toko aplikasi sedang tidak tersedia. Coba lagi nanti. Materi gratis dan yang sudah dibeli tetap bisa dipakai.',
  ),
  error: createMessage(
    'error',
    'Toko aplikasi gagal memproses permintaan ini. Periksa akun dan metode pembayaran Anda, lalu coba lagi.',
  ),
  storageFailed: createMessage(
    'error',
    'Pembelian belum dimulai karena Kunang tidak bisa menyimpan data. Kosongkan sebagian ruang penyimpanan, lalu coba lagi.',
  ),
} satisfies Record<PurchaseOutcome, Message | undefined>;

/** The one message on a product's card, given the `outcome` of its most recent operation. */
export function getProductMessage(
  status: ProductStatus,
  outcome?: PurchaseOutcome,
): Message | undefined {
  if (!outcome || outcome === 'restored' || isOwned(status)) return getStatusMessage(status);
  if (status.kind === 'pending' && outcome === 'nothingToRestore') {
    return createMessage(
      'info',
      'Pembayaran belum diterima toko aplikasi. Jika baru saja membayar, periksa lagi beberapa menit kemudian.',
    );
  }
  return OUTCOME_MESSAGES[outcome] ?? getStatusMessage(status);
}

function getStatusMessage(status: ProductStatus): Message | undefined {
  switch (status.kind) {
    case 'owned':
      return createMessage('success', 'Sudah dimiliki. Semua materinya terbuka.');
    case 'subscribed':
      return createMessage('success', `Aktif sampai ${formatDate(status.endsAt, DATE_PATTERN)}.`);
    case 'grace':
      return createMessage(
        'info',
        `Perpanjangan belum bisa diperiksa. Lembar kerja tetap terbuka sampai ${formatDate(status.endsAt, DATE_PATTERN)}. Sambungkan ke internet sebelum tanggal itu.`,
      );
    case 'lapsed':
      return createMessage(
        'info',
        'Masa langganan sudah lewat dan perpanjangannya belum bisa diperiksa. Sambungkan ke internet, lalu periksa lagi.',
      );
    case 'ended':
      return createMessage('info', 'Langganan sudah berakhir atau sedang dijeda di toko aplikasi.');
    case 'revoked':
      return createMessage(
        'info',
        'Pembelian sebelumnya dibatalkan atau dananya dikembalikan oleh toko aplikasi.',
      );
    case 'unverified':
      return OUTCOME_MESSAGES.unreachable;
    case 'pending':
    case 'refused':
      return OUTCOME_MESSAGES[status.kind];
    case 'available':
      return undefined;
  }
}
