import type { SubjectDefinition } from '../unitDefinition';
import { DIGIT_UNITS, LOWERCASE_UNITS, UPPERCASE_UNITS, UPPERCASE_VOWELS } from './units/glyphs';
import { BASIC_STROKES, MAZES, PATHS, PATTERNS } from './units/prewriting';
import { NAME, WORDS } from './units/words';

export const TULIS: SubjectDefinition = {
  skillLabels: {
    'basic-strokes': 'Menarik garis lurus dan lengkung',
    'uppercase-vowels': 'Menulis A, I, U, E, O',
    'prewriting-patterns': 'Menebalkan zigzag, ombak, dan putaran',
    'path-following': 'Mengikuti jalur tanpa keluar garis',
    'name-writing': 'Menulis nama sendiri',
    'uppercase-straight': 'Menulis L, T, H, F',
    'uppercase-curved': 'Menulis C, G, Q, S, J',
    'uppercase-bowl': 'Menulis D, P, B, R',
    'uppercase-diagonal': 'Menulis V, W, M, N, K, X, Y, Z',
    'digit-formation': 'Menulis angka 0 sampai 9',
    'maze-solving': 'Mencari jalan dalam labirin',
    'lowercase-round': 'Menulis c, o, a, d, e, s',
    'lowercase-stem': 'Menulis l, i, t, f, k',
    'lowercase-arch': 'Menulis r, n, h, b, u, m',
    'lowercase-descender': 'Menulis g, j, p, y, q',
    'lowercase-diagonal': 'Menulis v, w, x, z',
    'word-writing': 'Menulis kata sederhana',
  },
  units: [
    BASIC_STROKES,
    UPPERCASE_VOWELS,
    PATTERNS,
    PATHS,
    NAME,
    ...UPPERCASE_UNITS,
    ...DIGIT_UNITS,
    MAZES,
    ...LOWERCASE_UNITS,
    WORDS,
  ],
};
