export type LegalDocumentId = 'privacy' | 'terms';

type LegalSection = [heading: string, ...paragraphs: string[]];

const CONTACT_SECTION: LegalSection = [
  'Pertanyaan',
  'Hubungi pengembang lewat kontak di halaman Kunang pada toko aplikasi tempat Anda mengunduhnya.',
];

/** Keep the privacy policy in agreement with docs/privacy.md. */
export const LEGAL_DOCUMENTS: Record<LegalDocumentId, { title: string; sections: LegalSection[] }> =
  {
    privacy: {
      title: 'Kebijakan Privasi',
      sections: [
        [
          'Singkatnya',
          'Kunang tidak memakai akun, iklan, atau pelacak. Nama dan kemajuan belajar anak tidak pernah dikirim kepada kami.',
          'Kunang tidak meminta akses ke kamera, mikrofon, lokasi, foto, atau kontak.',
        ],
        [
          'Yang tersimpan di perangkat',
          'Nama anak, pengaturan, kemajuan belajar, bukti pembelian, dan paket lembar kerja yang diunduh disimpan di perangkat ini.',
          'Di Android, pencadangan ke akun Google dimatikan. Di iPhone dan iPad, data selain nama anak bisa ikut dalam cadangan iCloud Anda.',
        ],
        [
          'Saat membeli',
          'Pembayaran diproses oleh Google Play atau App Store menurut kebijakan privasi masing-masing. Kunang tidak melihat nomor kartu atau kata sandi Anda.',
          'Untuk memeriksa pembelian, Kunang mengirim bukti pembelian, kode produk, dan nama toko aplikasi ke server kami di Google Cloud. Server menanyakannya kepada toko aplikasi dan tidak menyimpan bukti itu. Pemeriksaan diulang setiap kali Kunang dibuka.',
          'Seperti pada setiap sambungan internet, alamat IP terlihat oleh server dan bisa masuk ke catatan teknisnya, bersama kode produk dan hasil pemeriksaan.',
        ],
        [
          'Kapan internet dipakai',
          'Internet hanya dipakai untuk pembelian dan paket lembar kerja bulanan. Jika Anda belum pernah memulai pembelian, Kunang tidak memakai internet sampai Anda membuka Toko atau Paket Bulanan.',
          'Saat Anda membuka Paket Bulanan atau mengunduh paket, server paket hanya melihat alamat IP, data teknis sambungan, dan paket yang diminta.',
        ],
        [
          'Mencetak dan membagikan',
          'Nama anak hanya keluar dari Kunang pada halaman yang Anda cetak atau bagikan sendiri. Nama itu bisa diubah atau dikosongkan di Pratinjau, dan tidak pernah dipakai sebagai nama berkas.',
          'PDF yang dibuat disimpan sementara, lalu dihapus saat Kunang dijalankan lagi.',
        ],
        [
          'Menghapus data',
          'Kemajuan belajar bisa dihapus di Pengaturan. Menghapus aplikasi akan menghapus semua data Kunang dari perangkat ini. Pembelian tetap tercatat di akun toko aplikasi Anda.',
        ],
        CONTACT_SECTION,
      ],
    },
    terms: {
      title: 'Ketentuan Penggunaan',
      sections: [
        [
          'Untuk siapa',
          'Kunang membantu anak usia 3–7 tahun belajar membaca, menulis, berhitung, dan bernalar. Pembelian, pencetakan, dan pengaturan dilakukan oleh orang tua atau wali.',
          'Kunang bukan tes masuk sekolah. Laporannya menunjukkan latihan anak, bukan penilaian tumbuh kembang.',
        ],
        ['Materi gratis', 'Materi dasar bisa dipakai gratis, tanpa batas waktu dan tanpa iklan.'],
        [
          'Sekali bayar',
          'Paket Lengkap dan Paket Kelas 1 dijual terpisah, masing-masing dibayar satu kali. Keduanya tidak mencakup Langganan Lembar Kerja. Harga yang berlaku ditampilkan toko aplikasi sebelum Anda membayar.',
        ],
        [
          'Langganan Lembar Kerja',
          'Langganan ditagih lewat akun toko aplikasi dan diperpanjang otomatis setiap bulan. Batalkan di toko aplikasi paling lambat 24 jam sebelum tanggal perpanjangan; lembar kerja tetap terbuka sampai akhir masa yang sudah dibayar. Menghapus Kunang tidak membatalkan langganan.',
          'Jika perpanjangan belum bisa diperiksa, lembar kerja tetap terbuka selama 3 hari. Setelah langganan berakhir, lembar kerja berbayar dan paket bulanan terkunci lagi, termasuk yang sudah diunduh.',
        ],
        [
          'Pemulihan dan pengembalian dana',
          'Pembelian bisa dipulihkan di Toko dengan akun toko aplikasi yang sama. Pembelian di Google Play tidak berlaku di App Store, dan sebaliknya. Pemulihan tidak mengembalikan kemajuan belajar.',
          'Pengembalian dana mengikuti aturan toko aplikasi. Jika pembelian dibatalkan oleh toko aplikasi, materinya terkunci lagi dan kemajuan belajar tetap tersimpan.',
        ],
        [
          'Lembar kerja',
          'Lembar kerja boleh dicetak dan dibagikan untuk kegiatan belajar anak Anda, tetapi tidak untuk dijual.',
        ],
        CONTACT_SECTION,
      ],
    },
  };
