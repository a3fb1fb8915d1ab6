import type { ColorId } from '@/data/colors';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { QuantityDragItem, RowDragItem } from '@/types/items/drag';
import type { Visual } from '@/types/visual';

/** Solves, from what is displayed, the items whose spoken prompt matches `promptPattern`. */
export interface AnswerRule {
  promptPattern: RegExp;
  isAnswer?(
    option: Visual,
    context: { otherOptions: Visual[]; prompt: string } & Pick<ChoiceItem, 'stimulus'>,
  ): boolean;
  /** For the two ends of a line, or for a tile and a group's label. */
  isPair?(first: Visual, second: Visual): boolean;
  fitsCell?(tile: Visual, cellIndex: number, item: RowDragItem): boolean;
  /** The color to paint in each region, if any. */
  getRegionColors?(item: ColourItem, prompt: string): (ColorId | undefined)[];
  getTotal?(item: QuantityDragItem): number;
  getSizeTrend?(prompt: string): 'increasing' | 'decreasing';
}
