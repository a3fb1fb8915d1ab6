import { getElement } from '@/utils/array';
import type { Target } from '../activityDefinition';
import type { StageStatus } from '../activityViewProps';
import { getCardFontSize } from '../board/cardMetrics';
import { CardView, type CardAppearance } from '../board/CardView';
import type { ChoiceState } from './choiceDefinition';

interface ChoiceOptionsProps {
  state: ChoiceState;
  targets: readonly Target[];
  status: StageStatus;
}

function getAppearance(state: ChoiceState, optionIndex: number): CardAppearance {
  if (!state.selectedIndexes.includes(optionIndex)) return 'idle';
  return optionIndex === state.answerIndex ? 'accepted' : 'rejected';
}

export function ChoiceOptions({ state, targets, status }: ChoiceOptionsProps) {
  const fontSize = getCardFontSize(state.options, getElement(targets, 0).rect);
  return targets.map(({ id, rect }, index) => (
    <CardView
      key={id}
      targetId={id}
      rect={rect}
      status={status}
      card={getElement(state.options, index)}
      appearance={getAppearance(state, index)}
      fontSize={fontSize}
    />
  ));
}
