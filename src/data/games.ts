/** The Indonesian title by game id. The ids are part of stored activity ids. */
export const GAME_TITLES = {
  coloring: 'Mewarnai',
  dots: 'Sambung Titik',
  matching: 'Mencocokkan',
  opposites: 'Lawan Kata',
  feelings: 'Kenali Perasaan',
} as const;

export type GameId = keyof typeof GAME_TITLES;
