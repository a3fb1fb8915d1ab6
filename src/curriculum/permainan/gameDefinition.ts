import type { GameId } from '@/data/games';
import type { SubjectDefinition, UnitDefinition } from '../unitDefinition';

/** A unit whose slug and tier follow from its position in the game. */
export type LevelDefinition = Omit<UnitDefinition, 'slug' | 'tier' | 'gameId'>;

export interface GameDefinition extends Pick<SubjectDefinition, 'skillLabels'> {
  id: GameId;
  /** From easiest to hardest. Stored ids contain the level number: never reorder released levels. */
  levels: readonly [LevelDefinition, LevelDefinition, LevelDefinition, LevelDefinition];
}
