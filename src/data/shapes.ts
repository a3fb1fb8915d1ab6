/** `path` is SVG path data in a 100 × 100 box. `name` is the spoken Indonesian name. */
export const SHAPES = {
  circle: { name: 'lingkaran', path: 'M6 50a44 44 0 1 0 88 0a44 44 0 1 0 -88 0Z' },
  triangle: { name: 'segitiga', path: 'M50 8L95 88H5Z' },
  square: { name: 'persegi', path: 'M10 10H90V90H10Z' },
  rectangle: { name: 'persegi panjang', path: 'M4 27H96V73H4Z' },
  star: {
    name: 'bintang',
    path: 'M50 6L63.5 35.4L95.7 39.2L71.9 61.1L78.2 92.8L50 77L21.8 92.8L28.1 61.1L4.3 39.2L36.5 35.4Z',
  },
  heart: {
    name: 'hati',
    path: 'M50 91C22 70 5 53 5 33C5 8 39 3 50 27C61 3 95 8 95 33C95 53 78 70 50 91Z',
  },
} as const;

export type ShapeId = keyof typeof SHAPES;
