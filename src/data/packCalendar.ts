import type { PictureKey } from './pictureKeys.generated';

/** What the cards of these months show without a connection. Later months are read from the host. */
export const PACK_CALENDAR: Record<
  string,
  { theme: string; occasions: string; pictureKey: PictureKey }
> = {
  '2026-11': {
    theme: 'Terima Kasih, Guru',
    occasions: 'Hari Pahlawan, Hari Ayah, Hari Guru',
    pictureKey: 'guru',
  },
  '2026-12': {
    theme: 'Sayang Ibu, Selamat Berlibur',
    occasions: 'Hari Ibu, Natal, libur sekolah',
    pictureKey: 'ibu',
  },
  '2027-01': {
    theme: 'Tahun Baru',
    occasions: 'Tahun Baru, Isra Mikraj, Galungan',
    pictureKey: 'terompet',
  },
  '2027-02': {
    theme: 'Imlek dan Ramadan',
    occasions: 'Tahun Baru Imlek, bulan puasa',
    pictureKey: 'lampion',
  },
  '2027-03': {
    theme: 'Hari Raya Kita',
    occasions: 'Nyepi, Idulfitri, Paskah',
    pictureKey: 'ketupat',
  },
  '2027-04': {
    theme: 'Kartini dan Bumi',
    occasions: 'Hari Kartini, Hari Bumi',
    pictureKey: 'bumi',
  },
  '2027-05': {
    theme: 'Belajar dan Berbagi',
    occasions: 'Hari Pendidikan, Iduladha, Waisak',
    pictureKey: 'teratai',
  },
  '2027-06': {
    theme: 'Pancasila dan Liburan',
    occasions: 'Hari Lahir Pancasila, Tahun Baru Islam, libur sekolah',
    pictureKey: 'tenda',
  },
  '2027-07': {
    theme: 'Ayo Sekolah',
    occasions: 'Tahun ajaran baru, Hari Anak Nasional',
    pictureKey: 'tas',
  },
  '2027-08': {
    theme: 'Indonesia Merdeka',
    occasions: 'Maulid Nabi, Hari Kemerdekaan',
    pictureKey: 'bendera',
  },
  '2027-09': {
    theme: 'Membaca dan Bergerak',
    occasions: 'Hari Aksara, Hari Olahraga',
    pictureKey: 'buku',
  },
  '2027-10': {
    theme: 'Batik dan Bahasaku',
    occasions: 'Hari Batik, Sumpah Pemuda',
    pictureKey: 'batik',
  },
  '2027-11': {
    theme: 'Guruku dan Pahlawanku',
    occasions: 'Hari Pahlawan, Hari Ayah, Hari Guru',
    pictureKey: 'medali',
  },
  '2027-12': { theme: 'Hadiah untuk Ibu', occasions: 'Hari Ibu, Natal', pictureKey: 'kado' },
};
