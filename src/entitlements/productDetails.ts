import { BOOK_COUNT } from '@/data/books/bookCount';
import { KELAS1_PARENT_NOTICE } from '@/data/kelas1/trial';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { SUBJECTS } from '@/data/subjects';
import type { Subject, Unit } from '@/types/catalog';
import { PRODUCT_IDS, type ProductId, type Tier } from '@/types/purchases';
import { getAllWorksheets } from '@/worksheets/catalog';
import { PRODUCT_TIERS } from './canAccessTier';

export const PRODUCT_TITLES: Record<ProductId, string> = {
  full: 'Paket Lengkap',
  kelas1: 'Paket Kelas 1',
  worksheets_monthly: 'Langganan Lembar Kerja',
};

export interface UnitGroup {
  subject: Subject;
  units: Unit[];
}

interface ProductDetails {
  pictureKey: PictureKey;
  benefits: string[];
  notes: string[];
  unitGroups: UnitGroup[];
}

/** Every product, with the one that unlocks `requestedTier` first. */
export function sortProductIds(requestedTier?: Tier): ProductId[] {
  const requestedIds = PRODUCT_IDS.filter((id) => PRODUCT_TIERS[id] === requestedTier);
  return [...new Set([...requestedIds, ...PRODUCT_IDS])];
}

/** What the Store says about a product. Counts and unit titles come from the catalogs. */
export function getProductDetails(
  productId: ProductId,
  catalogUnits: readonly Unit[],
): ProductDetails {
  switch (productId) {
    case 'full': {
      const units = catalogUnits.filter(({ tier }) => tier === 'core');
      const unitGroups = groupUnits(units);
      const subjectTitles = unitGroups.map(({ subject }) => subject.titleId).join(', ');
      return {
        pictureKey: 'tile_baca',
        benefits: [
          `${units.length} unit lanjutan dengan ${countActivities(units)} kegiatan`,
          `Seluruh materi ${subjectTitles}`,
          `Koleksi lengkap ${BOOK_COUNT} buku cerita berjenjang`,
          'Tanpa batas waktu, bisa dimainkan tanpa internet',
        ],
        notes: ['Paket Kelas 1 dan Langganan Lembar Kerja dijual terpisah.'],
        unitGroups,
      };
    }
    case 'kelas1': {
      const units = catalogUnits.filter(({ subjectId }) => subjectId === 'kelas1');
      const freeCount = units.filter(({ tier }) => tier === 'free').length;
      return {
        pictureKey: 'tile_kelas1',
        benefits: [
          `${units.length} pelajaran dengan ${countActivities(units)} kegiatan, termasuk ${freeCount} pelajaran yang bisa dicoba gratis`,
          'Cerita sehari-hari, mengikuti petunjuk, bilangan sampai 100, setengah dan seperempat, pengukuran, diagram gambar',
        ],
        notes: [KELAS1_PARENT_NOTICE, 'Terpisah dari Paket Lengkap.'],
        unitGroups: groupUnits(units),
      };
    }
    case 'worksheets_monthly': {
      const worksheets = getAllWorksheets().filter(({ tier }) => tier === 'subscription');
      const categoryCount = new Set(worksheets.map(({ category }) => category)).size;
      return {
        pictureKey: 'tile_tulis',
        benefits: [
          `${worksheets.length} lembar A4 tambahan dalam ${categoryCount} kategori`,
          'Menebalkan semua huruf, angka, kata, dan nama anak',
          'Berhitung, mencocokkan, labirin, sambung titik, dan mewarnai',
          'Paket bertema baru setiap bulan',
        ],
        notes: [
          'Diperpanjang otomatis setiap bulan. Bisa dibatalkan kapan saja di toko aplikasi.',
          'Terpisah dari Paket Lengkap.',
        ],
        unitGroups: [],
      };
    }
  }
}

export function describeFreeContent(catalogUnits: readonly Unit[]): string {
  const units = catalogUnits.filter(({ tier }) => tier === 'free');
  return `${units.length} unit dengan ${countActivities(units)} kegiatan, serta lembar kerja garis dan huruf A–J, tetap gratis tanpa batas waktu dan tanpa iklan.`;
}

function countActivities(units: readonly Unit[]): number {
  return units.reduce((count, unit) => count + unit.activityIds.length, 0);
}

function groupUnits(units: readonly Unit[]): UnitGroup[] {
  return Object.values(SUBJECTS)
    .map((subject) => ({ subject, units: units.filter((unit) => unit.subjectId === subject.id) }))
    .filter((group) => group.units.length > 0);
}
