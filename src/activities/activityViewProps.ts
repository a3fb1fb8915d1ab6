import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '@/types/geometry';
import type { Utterance } from '@/types/narration';
import type { Palette } from '@/theme/tokens';
import type { ActivityModel, Grade } from './activityDefinition';

export interface PointerDrag {
  start: Point;
  current: Point;
}

/** What the player tells every card on the stage. */
export interface StageStatus {
  palette: Palette;
  feedback: Pick<Grade, 'outcome' | 'targetId'> | null;
  /** The item is the unscored example, whose cards carry no testID. */
  isExample: boolean;
  /** The drag that the animated hand is demonstrating. */
  handDrag: SharedValue<PointerDrag | null>;
}

export interface ActivityViewProps<Model extends ActivityModel = ActivityModel> {
  item: Model['item'];
  state: Model['state'];
  layout: Model['layout'];
  status: StageStatus;
  onAction: (action: Model['action']) => void;
  /** Reports a touch that is not an answer; `speech` may be empty. */
  onTouch: (speech: Utterance) => void;
}
