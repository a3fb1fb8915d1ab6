import {
  createLetterNameClip,
  createLetterSoundClip,
  createLineClip,
  createNumberClip,
  createSyllableClip,
  createWordClip,
} from '@/data/narration/clips';
import { findClips } from './collectClips';
import { loadLexicon, parseLexicon } from './lexicon';
import { pronounceClips } from './pronunciation';
import { formatStudioScript } from './studioScript';
import { parsePhrases } from './synthesis/phonology';

const lexicon = parseLexicon({
  'first.txt': '# Comment\ndengan\nsampai\nempat\r\nbébék\nma.in\ntv = tivi\n',
  'second.txt': 'bébék',
});
const pronounceAll = (clips) => pronounceClips(findClips(clips), lexicon);

describe('pronounceClips', () => {
  it.each([
    ['Huruf T, K, L', 'huruf té, ka, él'],
    ['Bunyi NG', 'bunyi eng'],
    ['Bunyi AI, AU, OI, EI', 'bunyi ai, au, oi, éi'],
    ['Angka 0–4', 'angka nol sampai empat'],
    ['Pola & Logika', 'pola dan logika'],
    ['Pola AAB di TV SD', 'pola a a bé di tivi és dé'],
    ['Kupu-kupu main-main.', 'kupu kupu ma.in ma.in.'],
    ['Kata Ma’ruf: “Mana bebek?”.', "kata ma'ruf, mana bébék?"],
    ['2 + 1 = 3', 'dua ditambah satu sama dengan tiga'],
    ['Ikut apél', 'ikut apél'],
  ])('reads "%s" as "%s"', (text, expectedPronunciation) => {
    expect(pronounceAll([createLineClip(text)])[0].pronunciation).toBe(expectedPronunciation);
  });

  it('lists every invalid clip and missing word in one error', () => {
    const clips = ['Ember di pulau', 'Daun dan ember', 'Ada 1.000', '50%', '...'];
    expect(() => pronounceAll(clips.map(createLineClip))).toThrow(
      /got 1000\n.*"%"\n.*no word\n.*\n {2}daun\n {2}ember\n {2}pulau$/,
    );
  });
});

it('rejects contradictory and malformed lexicon entries with their locations', () => {
  expect(() => parseLexicon({ 'a.txt': 'apel', 'b.txt': 'apél\nma-in' })).toThrow(
    /b.txt:1: "apél" contradicts "apel" at a.txt:1\nb.txt:2: expected/,
  );
});

it.each([
  ['sepeda', 'sepéda'],
  ['daun', 'da.un'],
  ['pulau', 'pulau'],
  ['mainan', 'ma.inan'],
  ['krim', 'krim'],
  ['terima', 'terima'],
  ['edo', 'édo'],
  ['bajaj', 'bajai'],
])('takes "%s" from the word list as "%s"', (word, expectedRespelling) => {
  expect(loadLexicon().get(word)).toBe(expectedRespelling);
});

it('finds each clip once in nested, cyclic content', () => {
  const content = {
    items: [{ speech: [createWordClip('Bola'), createWordClip('bola')] }],
    counts: new Map([[1, new Set([createNumberClip(1)])]]),
  };
  content.parent = content;
  expect([...findClips(content).keys()].sort()).toEqual(['number_1', 'word_bola']);
});

it.each([
  ['pantai', 'pan-tay'],
  ['ma.in', 'ma-in'],
  ['saudara', 'saw-da-ra'],
  ['pakaian', 'pa-kay-an'],
  ['bébék', "bé-bé'"],
  ['kotaknya', "ko-ta'-nya"],
  ['dokter', 'dok-ter'],
  ['truq', 'truk'],
  ['tangan', 'ta-ngan'],
  ['tangga', 'tang-ga'],
  ['zébra', 'zé-bra'],
  ['xilofon', 'si-lo-fon'],
])('syllabifies %s as %s', (respelling, expectedSyllables) => {
  const [word] = parsePhrases(respelling)[0].words;
  expect(word.map(({ phonemes }) => phonemes.join('')).join('-')).toBe(expectedSyllables);
});

it('writes a studio script with sounds and syllables first and spreadsheet-safe cells', () => {
  const clips = pronounceAll([
    createLineClip('= "empat", main'),
    createLetterNameClip('B'),
    createSyllableClip('bé'),
    createLetterSoundClip('b'),
  ]);
  const rows = formatStudioScript(clips).split('\r\n');
  expect(rows).toEqual([
    '\uFEFF"key","text","pronunciation","direction"',
    expect.stringMatching(/^"sound_b","b","\/b\/",".*tanpa tambahan vokal/),
    expect.stringMatching(/^"syllable_be1","be","bé",/),
    expect.stringMatching(/^"letter_b","B","bé",/),
    expect.stringContaining(`,"'= ""empat"", main","sama dəngan əmpat, ma-in",`),
    '',
  ]);
});
