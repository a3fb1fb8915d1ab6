import type { SubjectId } from '@/types/catalog';

export const colors = {
  page: '#FAFAFA',
  childPage: '#FFF8E7',
  card: '#FFFFFF',
  surface: '#F5F5F5',
  border: '#E5E7EB',
  borderStrong: '#CBD2D9',
  track: '#E6EAF0',
  text: '#102A43',
  textSecondary: '#486581',
  textOnAction: '#FFFFFF',
  accentText: '#CF3F2B',
  danger: '#B42318',
  dangerTint: '#FEF1F0',
  star: '#FFD84D',
  starEdge: '#E0A100',
  wood: '#C8965A',
  scrim: 'rgba(16, 42, 67, 0.55)',
} as const;

/** Colors of a raised surface. `text` meets WCAG AA on `base`, and a subject's `edge` on its `tint`. */
export interface Palette {
  base: string;
  edge: string;
  tint: string;
  text: string;
}

export const palettes = {
  action: { base: '#17324D', edge: '#0D2237', tint: '#E6EAF0', text: colors.textOnAction },
  neutral: { base: colors.card, edge: colors.borderStrong, tint: '#F3F4F6', text: colors.text },
  success: { base: '#2C8540', edge: '#1D602D', tint: '#E3F6E5', text: colors.textOnAction },
  danger: {
    base: colors.danger,
    edge: '#7A1710',
    tint: colors.dangerTint,
    text: colors.textOnAction,
  },
  highlight: { base: colors.star, edge: colors.starEdge, tint: '#FFF6D1', text: colors.text },
  locked: { base: '#B4BFCC', edge: '#8593A6', tint: '#EDF0F5', text: colors.text },
} as const satisfies Record<string, Palette>;

export const subjectPalettes: Record<SubjectId, Palette> = {
  baca: { base: '#D4422E', edge: '#9E2C1C', tint: '#FFF0EA', text: colors.textOnAction },
  tulis: { base: '#12847A', edge: '#0B5E57', tint: '#E4F7F4', text: colors.textOnAction },
  hitung: { base: '#F2A516', edge: '#9A6200', tint: '#FFF6DF', text: colors.text },
  pola: { base: '#7C5CD6', edge: '#563AA6', tint: '#F2EDFF', text: colors.textOnAction },
  permainan: { base: '#35862F', edge: '#24611F', tint: '#EAF7E6', text: colors.textOnAction },
  kelas1: { base: '#2573CB', edge: '#185195', tint: '#E8F2FE', text: colors.textOnAction },
};

export const radii = { card: 24, panel: 20, answer: 18, button: 16, small: 12, full: 999 } as const;

export const spacing = { tiny: 4, small: 8, inner: 12, gutter: 16, large: 24, bottom: 32 } as const;

export const shadows = {
  card: '0 6px 14px rgba(15, 23, 42, 0.08)',
  /** For white surfaces on scenery. It has no blur, which is cheap to draw. */
  scenery: '0 3px 0 rgba(16, 42, 67, 0.14)',
  tile: '0 3px 6px rgba(17, 24, 39, 0.08)',
} as const;

export const sizes = {
  /** Minimum touch targets. `childTargetCompact` applies below `compactWidth`. */
  childTarget: 64,
  childTargetCompact: 56,
  parentTarget: 48,
  compactWidth: 360,
  tabletWidth: 600,
  parentContentWidth: 640,
} as const;

export const DISABLED_OPACITY = 0.45;

/** Lexend has a single-storey a and g, and a distinct I, l and 1. Parent text uses the system font. */
const fontFamilies = { reading: 'Lexend_500Medium', display: 'Lexend_700Bold' } as const;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 32, lineHeight: 40 },
  childTitle: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28 },
  childBody: { fontFamily: fontFamilies.reading, fontSize: 17, lineHeight: 23 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  price: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  cardTitle: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '800' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.6,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  body: { fontSize: 15, lineHeight: 22, color: colors.textSecondary },
  caption: { fontSize: 13, lineHeight: 18, color: colors.textSecondary },
} as const;
