import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../activityViewProps';
import { Board } from '../board/Board';
import { getCardFontSize } from '../board/cardMetrics';
import { CardView } from '../board/CardView';
import { getTargetIndex } from '../board/findTarget';
import { useMoveInput } from '../board/useMoveInput';
import { getMatchCard, type MatchModel } from './matchDefinition';
import { getCardId, getCardSide, MATCH_SIDES } from './matchLayout';
import { MatchLines } from './MatchLines';

export function MatchView(props: ActivityViewProps<MatchModel>) {
  const { item, state, layout, status, onAction, onTouch } = props;
  const { gesture, drag, selectedId } = useMoveInput({
    targets: layout.targets,
    status,
    onTouch,
    getCard: (cardId) => getMatchCard(item, state, getCardSide(cardId), getTargetIndex(cardId)),
    canMove: (sourceId, destination) => getCardSide(sourceId) !== getCardSide(destination.id),
    onMove(sourceId, destinationId) {
      const endSide = getCardSide(destinationId);
      const [leftId, rightId] =
        endSide === 'right' ? [sourceId, destinationId] : [destinationId, sourceId];
      onAction({ left: getTargetIndex(leftId), right: getTargetIndex(rightId), endSide });
    },
  });

  return (
    <Board gesture={gesture}>
      {MATCH_SIDES.flatMap((side) => {
        const cards = item.pairs.map((pair) => pair[side]);
        const fontSize = getCardFontSize(cards, getElement(layout.cardRects[side], 0));
        return state.columns[side].map((pairIndex, rowIndex) => {
          const cardId = getCardId(side, rowIndex);
          const openAppearance = cardId === selectedId ? 'selected' : 'idle';
          return (
            <CardView
              key={cardId}
              targetId={cardId}
              rect={getElement(layout.cardRects[side], rowIndex)}
              status={status}
              card={getElement(cards, pairIndex)}
              appearance={
                state.matchedPairIndexes.includes(pairIndex) ? 'accepted' : openAppearance
              }
              fontSize={fontSize}
            />
          );
        });
      })}
      <MatchLines state={state} layout={layout} drag={drag} color={status.palette.base} />
    </Board>
  );
}
