import type { WordGroup } from '@/types/word';

/** Words that only the books print. `parseWordEntry` documents the notation. */
export const BOOK_WORD_GROUPS: readonly WordGroup[] = [
  { category: 'animal', classifier: 'ekor', entries: 'ku-nang~ku-nang' },
  { category: 'food', entries: 'te-ra-si' },
  { category: 'abstract', entries: 'li-bur, lom-ba' },
  { category: 'verb', entries: 'ber-bu-nyi+, ge-me-tar, ma-ti-kan+, me-nya-la+' },
  { category: 'adjective', entries: 'a-néh, ha-bis, lu-ka, ma-ti, pe-cah, pu-tus' },
  { category: 'function', entries: 'cu-ma, ja-ngan, ter-nya-ta+' },
  { category: 'object', entries: 'ta-li-nya+' },
];
