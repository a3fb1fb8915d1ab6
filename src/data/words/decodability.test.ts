import { getAllWords, getDecodableUnitOrder, getWord, hasPicture } from '.';

test.each([
  [2, 'mama, susu, ibu, ubi, bumi'],
  [4, 'mata, buku, bola, sate'],
  [6, 'nasi, sapi, roti, ini'],
  [7, 'dadu, gigi, hati'],
  [8, 'cuci, baju, kiwi, kayu, keju'],
  [9, 'foto, voli, piza'],
  [10, 'Sari, Edo'],
  [13, 'peta, ke'],
  [14, 'sepatu, kelapa, matahari, gurita'],
  [17, 'es, tas, jam, kuda nil'],
  [18, 'ikan, ayam, rumah, bebek, sikat gigi'],
  [19, 'pintu, kursi, sandal, kunci'],
  [21, 'dua, main, daun, air'],
  [22, 'tupai, pulau, koboi, Mei'],
  [23, 'bunga, pisang, tangan, orang utan'],
  [24, 'nyamuk, monyet'],
  [25, 'mangga, semangka'],
  [26, 'truk, krayon, stroberi, helm, es krim'],
  [27, 'kupu-kupu, bermain'],
  [Infinity, 'syal, asyik, akhir, bajaj'],
])('unit %d is the first that can print %s', (expectedOrder, wordList) => {
  for (const text of wordList.split(', ')) {
    expect([text, getDecodableUnitOrder(getWord(text))]).toEqual([text, expectedOrder]);
  }
});

test.each([2, 4, 6, 7, 8, 13, 14, 17, 18, 19, 21, 22, 23, 24, 25, 26, 27])(
  'unit %d adds at least ten words, three of them pictured',
  (unitOrder) => {
    const words = getAllWords().filter((word) => getDecodableUnitOrder(word) === unitOrder);
    expect(words.length).toBeGreaterThanOrEqual(10);
    expect(words.filter(hasPicture).length).toBeGreaterThanOrEqual(3);
  },
);
