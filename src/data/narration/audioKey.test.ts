import fc from 'fast-check';
import { getAudioKey } from './audioKey';
import {
  createLetterNameClip,
  createLetterSoundClip,
  createLineClip,
  createSyllableClip,
  createWordClip,
} from './clips';

it('gives clips that sound different distinct keys', () => {
  const longText = 'Ketuk gambar yang sama dengan gambar';
  const clips = [
    createLetterNameClip('e'),
    ...['e', 'é'].map(createLetterSoundClip),
    ...['e', 'be', 'bé'].map(createSyllableClip),
    ...['main', 'ma-in', 'ma in'].map(createWordClip),
    ...['Lagi', 'Lagi?', 'Lagi!', `${longText} ini`, `${longText} itu`].map(createLineClip),
  ];
  expect(new Set(clips.map(getAudioKey)).size).toBe(clips.length);
});

it('ignores the case and punctuation of a word', () => {
  expect(getAudioKey(createWordClip('Bola.'))).toBe('word_bola');
});

it('gives any text a short, valid Android resource name', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (text) => {
    expect(getAudioKey(createLineClip(text))).toMatch(/^[a-z][a-z0-9_]{1,40}$/);
  });
  fc.assert(property, { seed: 1 });
});
