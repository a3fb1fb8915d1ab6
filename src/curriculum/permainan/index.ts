import type { SubjectDefinition, UnitDefinition } from '../unitDefinition';
import { COLORING_GAME } from './coloringGame';
import { DOTS_GAME } from './dotsGame';
import { FEELINGS_GAME } from './feelingsGame';
import type { GameDefinition } from './gameDefinition';
import { MATCHING_GAME } from './matchingGame';
import { OPPOSITES_GAME } from './oppositesGame';

const FREE_LEVEL_COUNT = 2;

/** In the order of the games list. */
export const GAMES: readonly GameDefinition[] = [
  COLORING_GAME,
  DOTS_GAME,
  MATCHING_GAME,
  OPPOSITES_GAME,
  FEELINGS_GAME,
];

function createLevelUnits({ id, levels }: GameDefinition): UnitDefinition[] {
  return levels.map((level, index) => ({
    ...level,
    gameId: id,
    slug: `${id}-${index + 1}`,
    tier: index < FREE_LEVEL_COUNT ? 'free' : 'core',
  }));
}

export const PERMAINAN: SubjectDefinition = {
  skillLabels: Object.fromEntries(GAMES.flatMap((game) => Object.entries(game.skillLabels))),
  units: GAMES.flatMap(createLevelUnits),
};
