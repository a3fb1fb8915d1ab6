import type { ActivityViewProps } from '../activityViewProps';
import { Board } from '../board/Board';
import { getTargetIndex } from '../board/findTarget';
import { useBoardGesture } from '../board/useBoardGesture';
import type { ChoiceModel } from './choiceDefinition';
import { ChoiceOptions } from './ChoiceOptions';

export function ChoiceView({ state, layout, status, onAction }: ActivityViewProps<ChoiceModel>) {
  const { gesture } = useBoardGesture(layout.targets, {
    onPress: (targetId) => onAction({ optionIndex: getTargetIndex(targetId) }),
  });
  return (
    <Board gesture={gesture}>
      <ChoiceOptions state={state} targets={layout.targets} status={status} />
    </Board>
  );
}
