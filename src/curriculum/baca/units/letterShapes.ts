import { buildLetterCaseMatch, createCaseSlide } from '../../common/letterCards';
import { createText } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  buildAlphabetCompletion,
  buildAlphabetOrdering,
  buildLetterCaseChoice,
  buildLetterCaseSorting,
  buildLetterSorting,
  buildNameCompletion,
} from '../builders/letterForms';
import { buildLetterLesson, createLetterShapeSlide } from '../builders/letters';
import { buildSyllableContrast } from '../builders/syllables';
import { buildWordCompletion } from '../builders/wordBuilding';
import { buildPictureToWordChoice } from '../builders/wordReading';

export const LETTER_CASE_UNIT: UnitDefinition = {
  slug: 'case',
  titleId: 'Kapital dan Kecil',
  tier: 'core',
  skillIds: ['letter-case', 'alphabet-order'],
  thumbnail: { ...createText('ABC'), highlightRange: [1, 2] },
  homeIdea:
    'Tulis enam huruf kapital dan huruf kecilnya pada potongan kardus. Ajak anak memasangkannya, lalu menjajarkannya sambil menyanyikan lagu ABC.',
  activities: {
    // The first three activities cover A–Z, starting with the letters whose two forms look alike.
    alike: () => ({
      ...buildLetterCaseMatch(['c', 'k', 'o', 'v', 's', 'p', 'w', 'z', 'u', 'x', 'j', 'y']),
      introduction: (['c', 'k', 'o', 's'] as const).map(createCaseSlide),
    }),
    small: (random) => buildLetterCaseChoice(['a', 'b', 'd', 'e', 'f', 'g', 'i'], 'lower', random),
    // A small l looks like a handwritten capital I, so the two are in different activities.
    capital: (random) =>
      buildLetterCaseChoice(['m', 'h', 'l', 'n', 'q', 'r', 't'], 'upper', random),
    sort: () => buildLetterCaseSorting(['AGer', 'BRat', 'DEgh', 'HTmb', 'MQfa', 'NFde']),
    names: () => buildNameCompletion(['budi', 'edo', 'lina', 'qila', 'sari']),
    missing: (random) =>
      buildAlphabetCompletion(['ABC', 'DEFG', 'HIJK', 'LMNO', 'PQRS', 'STUV', 'WXYZ'], random),
    order: () =>
      buildAlphabetOrdering(['ABC', 'CDEF', 'FGHI', 'JKLM', 'NOP', 'QRST', 'TUVW', 'WXYZ']),
  },
};

export const SIMILAR_LETTERS_UNIT: UnitDefinition = {
  slug: 'similar-letters',
  titleId: 'Huruf Mirip',
  tier: 'core',
  skillIds: ['letter-discrimination'],
  thumbnail: { ...createText('bd'), highlightRange: [0, 1] },
  homeIdea:
    'Bentuk huruf b, d, dan p dari sebatang stik es krim dan sebuah tutup stoples. Sebut satu huruf, lalu biarkan anak memindahkan tutup stoples ke tempat yang tepat.',
  activities: {
    sort: () => ({
      ...buildLetterSorting(['bbdd', 'dddb', 'bbpp', 'ddpp', 'pppb', 'bbbd']),
      introduction: [
        createLetterShapeSlide('b', 'Tiangnya ke atas, perutnya di kanan.'),
        createLetterShapeSlide('d', 'Tiangnya ke atas, perutnya di kiri.'),
        createLetterShapeSlide('p', 'Tiangnya ke bawah, perutnya di kanan.'),
      ],
    }),
    bdp: () => buildLetterLesson(['b', 'd', 'p']),
    mnu: () => ({
      ...buildLetterLesson(['m', 'n', 'u']),
      introduction: [
        createLetterShapeSlide('m', 'Kakinya tiga.'),
        createLetterShapeSlide('n', 'Kakinya dua.'),
        createLetterShapeSlide('u', 'Bentuknya seperti mangkuk.'),
      ],
    }),
    syllables: () =>
      buildSyllableContrast([
        ['ba', 'da', 'pa'],
        ['bu', 'du', 'pu'],
        ['mi', 'ni'],
        ['ma', 'na'],
      ]),
    complete: () =>
      buildWordCompletion('sound', {
        bola: 'b d p',
        kuda: 'd b p',
        topi: 'p b d',
        dasi: 'd b p',
        nasi: 'n m u',
        meja: 'm n u',
      }),
    read: () =>
      buildPictureToWordChoice([
        ['buku', 'duku'],
        ['dasi', 'basi'],
        ['bola', 'pola'],
        ['mama', 'nama', 'mana'],
        ['papa', 'dada'],
        ['paku', 'baku'],
      ]),
  },
};
