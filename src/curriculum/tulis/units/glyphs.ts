import { subjectPalettes } from '@/theme/tokens';
import { createComposition, createLayer, createPicture, createText } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { buildDigitTrace, buildLetterTrace } from '../builders/glyphs';

/** One activity per character of `glyphs`, in teaching order. */
function defineGlyphActivities(glyphs: string): Pick<UnitDefinition, 'thumbnail' | 'activities'> {
  const buildActivity = /\d/.test(glyphs) ? buildDigitTrace : buildLetterTrace;
  return {
    thumbnail: createComposition(100, 100, [
      createLayer(
        { ...createText(glyphs.charAt(0)), color: subjectPalettes.tulis.base },
        [0, 0, 80, 100],
      ),
      createLayer({ ...createPicture('pensil'), isMirrored: true }, [62, 42, 38, 38]),
    ]),
    activities: Object.fromEntries(
      // The prefix keeps digits in this order: an object sorts integer keys.
      [...glyphs].map((glyph) => [`glyph-${glyph.toLowerCase()}`, () => buildActivity(glyph)]),
    ),
  };
}

export const UPPERCASE_VOWELS: UnitDefinition = {
  slug: 'vowels',
  titleId: 'Huruf Pertamaku',
  tier: 'free',
  skillIds: ['uppercase-vowels'],
  homeIdea:
    'Tulis A, I, U, E, atau O dengan jari di punggung anak. Minta ia menebak, lalu bergantian.',
  ...defineGlyphActivities('AIUEO'),
};

export const UPPERCASE_UNITS: readonly UnitDefinition[] = [
  {
    slug: 'capitals-straight',
    titleId: 'Kapital Tegak',
    tier: 'core',
    skillIds: ['uppercase-straight'],
    homeIdea:
      'Susun huruf L, T, H, dan F dari stik es krim. Hitung bersama berapa stik yang dipakai.',
    ...defineGlyphActivities('LTHF'),
  },
  {
    slug: 'capitals-curved',
    titleId: 'Kapital Lengkung',
    tier: 'core',
    skillIds: ['uppercase-curved'],
    homeIdea: 'Bentuk huruf C, G, S, dan J dari tali di lantai, lalu telusuri dengan jari.',
    ...defineGlyphActivities('CGQSJ'),
  },
  {
    slug: 'capitals-bowl',
    titleId: 'Kapital Berperut',
    tier: 'core',
    skillIds: ['uppercase-bowl'],
    homeIdea:
      'Gulung plastisin atau adonan menjadi tiang dan lengkung. Gabungkan menjadi D, P, B, dan R.',
    ...defineGlyphActivities('DPBR'),
  },
  {
    slug: 'capitals-diagonal',
    titleId: 'Kapital Bergaris Miring',
    tier: 'core',
    skillIds: ['uppercase-diagonal'],
    homeIdea: 'Kumpulkan ranting di halaman. Susun menjadi V, W, M, N, K, X, Y, dan Z.',
    ...defineGlyphActivities('VWMNKXYZ'),
  },
];

export const DIGIT_UNITS: readonly UnitDefinition[] = [
  {
    slug: 'digits-to-4',
    titleId: 'Angka 0–4',
    tier: 'core',
    skillIds: ['digit-formation'],
    homeIdea:
      'Minta anak menulis angka 0 sampai 4 di lima lembar kertas, lalu menaruh sendok sebanyak angkanya.',
    ...defineGlyphActivities('12340'),
  },
  {
    slug: 'digits-to-9',
    titleId: 'Angka 5–9',
    tier: 'core',
    skillIds: ['digit-formation'],
    homeIdea: 'Gambar kotak engklek dengan kapur. Biarkan anak menulis angkanya sebelum melompat.',
    ...defineGlyphActivities('56798'),
  },
];

export const LOWERCASE_UNITS: readonly UnitDefinition[] = [
  {
    slug: 'small-round',
    titleId: 'Huruf Kecil Bulat',
    tier: 'core',
    skillIds: ['lowercase-round'],
    homeIdea:
      'Jiplak tutup gelas menjadi beberapa lingkaran. Ajak anak mengubahnya menjadi o, a, dan d.',
    ...defineGlyphActivities('coades'),
  },
  {
    slug: 'small-stem',
    titleId: 'Huruf Kecil Tegak',
    tier: 'core',
    skillIds: ['lowercase-stem'],
    homeIdea:
      'Celupkan kuas ke air. Tulis l, i, t, f, dan k di lantai teras, selalu dari atas ke bawah.',
    ...defineGlyphActivities('litfk'),
  },
  {
    slug: 'small-arch',
    titleId: 'Huruf Kecil Lengkung',
    tier: 'core',
    skillIds: ['lowercase-arch'],
    homeIdea: 'Tulis n, m, dan h di pasir sambil berkata: turun, naik, lengkung.',
    ...defineGlyphActivities('rnhbum'),
  },
  {
    slug: 'small-descender',
    titleId: 'Huruf Kecil Berekor',
    tier: 'core',
    skillIds: ['lowercase-descender'],
    homeIdea:
      'Tulis g, j, p, y, dan q di buku bergaris. Minta anak mewarnai ekor yang turun melewati garis.',
    ...defineGlyphActivities('gjpyq'),
  },
  {
    slug: 'small-diagonal',
    titleId: 'Huruf Kecil Bergaris Miring',
    tier: 'core',
    skillIds: ['lowercase-diagonal'],
    homeIdea:
      'Redupkan lampu. Tulis v, w, x, dan z di dinding dengan cahaya senter, lalu saling menebak.',
    ...defineGlyphActivities('vwxz'),
  },
];
