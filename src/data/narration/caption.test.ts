import { getCaption } from './caption';
import {
  createLetterNameClip,
  createLineClip,
  createNumberClip,
  createSyllableClip,
} from './clips';

it.each([
  ['Ketuk be', [createLineClip('Ketuk'), createSyllableClip('bé')]],
  ['dua puluh, satu', [createNumberClip(20), createNumberClip(1)]],
  ['B. Ayo, coba lagi.', [createLetterNameClip('b'), createLineClip('Ayo, coba lagi.')]],
  ['Mewarnai. Pilih satu.', [createLineClip('Mewarnai'), createLineClip('Pilih satu.')]],
  ['', []],
])('writes "%s"', (expectedCaption, utterance) => {
  expect(getCaption(utterance)).toBe(expectedCaption);
});
