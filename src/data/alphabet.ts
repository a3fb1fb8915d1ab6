interface LetterDefinition {
  /** For `createLetterSoundClip`: the sound with which `exampleWord` starts. */
  soundSpelling: string;
  /** A pictured word. The pictures for q, v and x need their name spoken. */
  exampleWord: string;
}

export const ALPHABET = {
  a: { soundSpelling: 'a', exampleWord: 'ayam' },
  b: { soundSpelling: 'b', exampleWord: 'bola' },
  c: { soundSpelling: 'c', exampleWord: 'cacing' },
  d: { soundSpelling: 'd', exampleWord: 'dadu' },
  e: { soundSpelling: 'é', exampleWord: 'ember' },
  f: { soundSpelling: 'f', exampleWord: 'foto' },
  g: { soundSpelling: 'g', exampleWord: 'gajah' },
  h: { soundSpelling: 'h', exampleWord: 'hidung' },
  i: { soundSpelling: 'i', exampleWord: 'ikan' },
  j: { soundSpelling: 'j', exampleWord: 'jeruk' },
  k: { soundSpelling: 'k', exampleWord: 'kuda' },
  l: { soundSpelling: 'l', exampleWord: 'lampu' },
  m: { soundSpelling: 'm', exampleWord: 'mata' },
  n: { soundSpelling: 'n', exampleWord: 'nanas' },
  o: { soundSpelling: 'o', exampleWord: 'obat' },
  p: { soundSpelling: 'p', exampleWord: 'pisang' },
  q: { soundSpelling: 'q', exampleWord: 'Qila' },
  r: { soundSpelling: 'r', exampleWord: 'rumah' },
  s: { soundSpelling: 's', exampleWord: 'sapi' },
  t: { soundSpelling: 't', exampleWord: 'topi' },
  u: { soundSpelling: 'u', exampleWord: 'ular' },
  v: { soundSpelling: 'v', exampleWord: 'vas' },
  w: { soundSpelling: 'w', exampleWord: 'wortel' },
  x: { soundSpelling: 's', exampleWord: 'xilofon' },
  y: { soundSpelling: 'y', exampleWord: 'yoyo' },
  z: { soundSpelling: 'z', exampleWord: 'zebra' },
} satisfies Record<string, LetterDefinition>;

export type Letter = keyof typeof ALPHABET;

export const LETTERS = Object.keys(ALPHABET) as Letter[];
