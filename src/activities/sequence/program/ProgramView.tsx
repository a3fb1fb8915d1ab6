import { View } from 'react-native';
import { ChildIcon } from '@/components/ChildIcon';
import { Picture } from '@/components/Picture';
import { getRectStyle } from '@/components/rectStyle';
import { PositionedVisual } from '@/components/visuals/VisualView';
import { insetRect } from '@/geometry/rect';
import { colors, DISABLED_OPACITY, palettes } from '@/theme/tokens';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../../activityViewProps';
import { Board } from '../../board/Board';
import { getCardDepth, getCardRadius } from '../../board/cardMetrics';
import { DraggableCard } from '../../board/DraggableCard';
import { findTarget, getTargetIndex } from '../../board/findTarget';
import { TargetView } from '../../board/TargetView';
import { useBoardGesture } from '../../board/useBoardGesture';
import { DROP_TOLERANCE, useVisibleDrag } from '../../board/useMoveInput';
import type { ProgramModel } from './programDefinition';
import { getArrowId, RUN_BUTTON_ID } from './programState';
import { ProgramStrip } from './ProgramStrip';
import { createArrowCard, createGridVisual, getCellRect, getGridSize } from './programVisuals';
import { Robot } from './Robot';
import { DIRECTIONS, getEndCell } from './runProgram';

const ARROW_CARDS = DIRECTIONS.map(createArrowCard);

type ProgramViewProps = ActivityViewProps<ProgramModel>;

function GridView({ item: { grid }, state, layout: { gridRect } }: ProgramViewProps) {
  const scale = gridRect.width / getGridSize(grid).width;
  const goalRect = getCellRect(grid.goalCell, scale);
  const cellSize = goalRect.width;
  const trailCells = state.moves.map((move) => move.cell);
  return (
    <>
      <PositionedVisual visual={createGridVisual(grid, trailCells)} rect={gridRect} />
      <View style={getRectStyle(gridRect)}>
        <View
          style={{
            ...getRectStyle(insetRect(goalRect, cellSize * 0.01)),
            borderRadius: cellSize * 0.14,
            borderWidth: cellSize * 0.06,
            borderColor: colors.starEdge,
            backgroundColor: palettes.highlight.tint,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          {state.phase !== 'solved' && <Picture pictureKey={grid.goalKey} size={cellSize * 0.76} />}
        </View>
        <Robot state={state} rect={getCellRect(getEndCell(grid, state.moves), scale)} />
        {state.phase === 'solved' && (
          <Picture
            pictureKey={grid.goalKey}
            size={cellSize * 0.48}
            style={{ position: 'absolute', left: goalRect.x - cellSize * 0.14, top: goalRect.y }}
          />
        )}
      </View>
    </>
  );
}

function RunButton({ state, layout: { runRect }, status }: ProgramViewProps) {
  const isRunning = state.phase === 'running';
  return (
    <TargetView
      targetId={RUN_BUTTON_ID}
      rect={runRect}
      status={status}
      accessibilityLabel="Jalankan"
      style={{
        borderRadius: getCardRadius(runRect) * 1.5,
        borderWidth: 2,
        borderBottomWidth: isRunning ? 2 : getCardDepth(runRect),
        borderColor: palettes.success.edge,
        backgroundColor: palettes.success.base,
        opacity: isRunning ? DISABLED_OPACITY : 1,
      }}
    >
      <ChildIcon name="play" size={runRect.width * 0.85} color={palettes.success.text} />
    </TargetView>
  );
}

export function ProgramView(props: ProgramViewProps) {
  const { layout, status, onAction, onTouch } = props;
  const { targets, slotTargets, arrowTargets } = layout;
  const findDirection = (targetId: string) =>
    DIRECTIONS.find((direction) => getArrowId(direction) === targetId);

  const { gesture, drag: pointerDrag } = useBoardGesture(targets, {
    onPress(targetId) {
      if (targetId === RUN_BUTTON_ID) onAction({ kind: 'run' });
      else if (findDirection(targetId)) onTouch([]);
      else onAction({ kind: 'remove', slotIndex: getTargetIndex(targetId) });
    },
    onRelease(targetId, point) {
      const direction = findDirection(targetId);
      const ownTargets = arrowTargets.filter(({ id }) => id === targetId);
      const destination = findTarget([...slotTargets, ...ownTargets], point, DROP_TOLERANCE);
      if (!direction || !destination) return;
      const slotIndex = destination.id === targetId ? undefined : getTargetIndex(destination.id);
      onAction({ kind: 'place', direction, slotIndex });
    },
  });
  const drag = useVisibleDrag(targets, pointerDrag, status);

  return (
    <Board gesture={gesture}>
      <GridView {...props} />
      <RunButton {...props} />
      <ProgramStrip {...props} />
      {arrowTargets.map(({ id, rect }, index) => (
        <DraggableCard
          key={id}
          targetId={id}
          rect={rect}
          status={status}
          drag={drag}
          card={getElement(ARROW_CARDS, index)}
          appearance="idle"
        />
      ))}
    </Board>
  );
}
