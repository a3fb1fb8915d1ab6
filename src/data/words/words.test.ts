import {
  getAllWords,
  getPicturedWord,
  getWord,
  hasPicture,
  hasRegularFinalSound,
  hasUnambiguousPicture,
} from '.';
import { parseWordEntry } from './parseWordEntry';

test.each([
  ['sepeda', 'se pe da', 's ə p e d a'],
  ['ember', 'em ber', 'e m b e r'],
  ['elang', 'e lang', 'ə l a ŋ'],
  ['apel', 'a pel', 'a p ə l'],
  ['bebek', 'be bek', 'b e b e ʔ'],
  ['kakak', 'ka kak', 'k a k a ʔ'],
  ['masjid', 'mas jid', 'm a s dʒ i t'],
  ['pulau', 'pu lau', 'p u l au̯'],
  ['daun', 'da un', 'd a u n'],
  ['pantai', 'pan tai', 'p a n t ai̯'],
  ['main', 'ma in', 'm a i n'],
  ['koboi', 'ko boi', 'k o b oi̯'],
  ['Mei', 'Mei', 'm ei̯'],
  ['tangan', 'ta ngan', 't a ŋ a n'],
  ['tangga', 'tang ga', 't a ŋ g a'],
  ['nyamuk', 'nya muk', 'ɲ a m u ʔ'],
  ['kunci', 'kun ci', 'k u ɲ tʃ i'],
  ['anjing', 'an jing', 'a ɲ dʒ i ŋ'],
  ['krayon', 'kra yon', 'k r a j o n'],
  ['xilofon', 'xi lo fon', 's i l o f o n'],
  ['Qila', 'Qi la', 'k i l a'],
  ['Edo', 'E do', 'e d o'],
  ['voli', 'vo li', 'f o l i'],
  ['syal', 'syal', 'ʃ a l'],
  ['akhir', 'a khir', 'a x i r'],
  ['bajaj', 'ba jaj', 'b a dʒ ai̯'],
  ['kupu-kupu', 'ku pu ku pu', 'k u p u k u p u'],
  ['es krim', 'es krim', 'e s k r i m'],
])('%s has syllables "%s" and phonemes "%s"', (text, syllables, phonemes) => {
  expect(getWord(text)).toMatchObject({
    text,
    syllables: syllables.split(' '),
    phonemes: phonemes.split(' '),
  });
});

test('clip spellings keep the diacritic and tiles drop it', () => {
  expect(getWord('monyet')).toMatchObject({
    syllableSpellings: ['mo', 'nyét'],
    soundSpellings: ['m', 'o', 'ny', 'é', 't'],
    graphemes: ['m', 'o', 'ny', 'e', 't'],
  });
  expect(getWord('Edo').syllableSpellings).toEqual(['é', 'do']);
});

test.each([
  ['ayam', { category: 'animal', classifier: 'ekor', pictureKey: 'ayam' }],
  ['telur', { classifier: 'butir' }],
  ['anak', { classifier: 'orang' }],
  ['bola', { classifier: 'buah', hasDifferentHyphenation: false, isAffixed: false }],
  ['kura-kura', { pictureKey: 'kura_kura' }],
  ['sikat gigi', { pictureKey: 'sikat_gigi' }],
  ['penyu', { competingName: 'kura-kura' }],
  ['ceri', { text: 'ceri', hasPluralPicture: true, isUnfamiliar: true }],
  ['zebra', { hasDifferentHyphenation: true }],
  ['makanan', { hasDifferentHyphenation: true, isAffixed: true }],
  ['dan', { classifier: undefined, pictureKey: undefined }],
])('%s has %j', (text, expectedFields) => {
  expect(getWord(text)).toMatchObject(expectedFields);
});

test('a lookup ignores case and names the text that it rejects', () => {
  expect(getWord('Ini').text).toBe('ini');
  expect(() => getWord('constructor')).toThrow('Unknown word text: "constructor"');
  expect(() => getPicturedWord('dan')).toThrow('Word "dan" has no pictureKey');
  expect(() => parseWordEntry('bè-bèk')).toThrow('Malformed word entry: "bè-bèk"');
});

test('a picture with a competing name or an unfamiliar mark is ambiguous', () => {
  const texts = ['sapi', 'roda', 'siput', 'perahu', 'harimau', 'koala', 'dan'];
  expect(texts.filter((text) => hasUnambiguousPicture(getWord(text)))).toEqual(['sapi']);
});

test('a final glottal stop or devoiced stop is not a regular final sound', () => {
  const texts = ['tas', 'pisang', 'buku', 'bebek', 'masjid', 'jilbab', 'bajaj'];
  expect(texts.filter((text) => hasRegularFinalSound(getWord(text)))).toEqual([
    'tas',
    'pisang',
    'buku',
  ]);
});

test('every syllable has exactly one vowel or diphthong', () => {
  const syllables = getAllWords().flatMap((word) => word.syllableSpellings);
  const syllablePattern = /^[^aiueéo]*(ai|au|oi|éi|[aiueéo])[^aiueéo]*$/;
  expect(syllables.filter((syllable) => !syllablePattern.test(syllable))).toEqual([]);
});

test('no syllable boundary splits a digraph or leaves a consonant before a vowel', () => {
  const exceptions = getAllWords().filter(
    ({ text, syllables }) =>
      !/[ -]/.test(text) && /[^aiueo]-[aiueo]|n-[gy]|s-y|k-h/i.test(syllables.join('-')),
  );
  // Jum-at has an unwritten glottal onset.
  expect(exceptions.map(({ text }) => text)).toEqual(['Jumat']);
});

test('only pictured words have picture marks', () => {
  const markedWords = getAllWords().filter(
    (word) => word.competingName || word.isUnfamiliar || word.hasPluralPicture,
  );
  expect(markedWords.filter((word) => !hasPicture(word)).map(({ text }) => text)).toEqual([]);
});
