import { Fragment, memo } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';
import { formatPolyline } from '@/geometry/path';
import { getEndPoint, type Polyline } from '@/geometry/polyline';
import { PositionedVisual } from '@/components/visuals/VisualView';
import { getRoadPoints } from '@/tracing/route';
import type { Rect } from '@/types/geometry';
import type { MazeTraceItem, RoadTraceItem } from '@/types/items/trace';
import { getElement } from '@/utils/array';
import { StageCanvas } from '../StageCanvas';
import { convertToStage, getStageSquare } from '../traceBox';
import { ENDPOINT_SIZE, type RouteLayout, type RouteState } from './routeRules';

// Lengths in box units.
const WALL_WIDTH = 0.032;
const CURB_WIDTH = 0.012;

function formatStagePath(points: Polyline, boxRect: Rect): string {
  return formatPolyline(points.map((point) => convertToStage(point, boxRect)));
}

interface MazeSceneryProps extends Pick<RouteState, 'route' | 'walls'> {
  item: MazeTraceItem;
  layout: RouteLayout;
}

function MazeScenery({ item, route, walls, layout }: MazeSceneryProps) {
  const { boxRect } = layout;
  const { x, y, width: side } = boxRect;
  const start = getElement(route.points, 0);
  const goal = getElement(route.points, route.goalIndex);
  const approaches: Polyline[] = [
    [start, [start[0], 0.5]],
    [goal, [goal[0], 0.5]],
  ];
  const formatLines = (lines: readonly Polyline[]) =>
    lines.map((points) => formatStagePath(points, boxRect)).join('');
  const { roadColor, wallColor } = item.terrain;
  return (
    <StageCanvas size={layout.stageSize}>
      <Path d={`M${x} ${y}h${side}v${side}h${-side}Z`} fill={roadColor} />
      <Path
        d={formatLines(approaches)}
        stroke={roadColor}
        strokeWidth={Math.min(1 / item.size, ENDPOINT_SIZE * 1.15) * side}
      />
      <Path d={formatLines(walls)} stroke={wallColor} strokeWidth={WALL_WIDTH * side} />
    </StageCanvas>
  );
}

function RoadScenery({ item, layout }: { item: RoadTraceItem; layout: RouteLayout }) {
  const { boxRect } = layout;
  const { terrain, roadWidth, distractors } = item;
  // The child's own road passes under the others, so it has to be followed by eye.
  const paths = [item, ...distractors].map(({ road }) =>
    formatStagePath(getRoadPoints(road), boxRect),
  );
  const pictures = distractors.flatMap(({ road, character, goal }) => {
    const points = getRoadPoints(road);
    return [
      { visual: character, center: getElement(points, 0) },
      { visual: goal, center: getEndPoint(points) },
    ];
  });
  return (
    <>
      <StageCanvas size={layout.stageSize}>
        {paths.map((path, index) => (
          <Fragment key={index}>
            <Path
              d={path}
              stroke={terrain.wallColor}
              strokeWidth={(roadWidth + 2 * CURB_WIDTH) * boxRect.width}
            />
            <Path d={path} stroke={terrain.roadColor} strokeWidth={roadWidth * boxRect.width} />
          </Fragment>
        ))}
      </StageCanvas>
      {pictures.map(({ visual, center }, index) => (
        <PositionedVisual
          key={index}
          visual={visual}
          rect={getStageSquare(center, ENDPOINT_SIZE, boxRect)}
        />
      ))}
    </>
  );
}

interface RouteSceneryProps {
  state: RouteState;
  layout: RouteLayout;
}

/** Memoized, because a move changes the state and the layout but not the scenery. */
export const RouteScenery = memo(
  function RouteScenery({ state: { item, route, walls }, layout }: RouteSceneryProps) {
    return item.variant === 'maze' ? (
      <MazeScenery item={item} route={route} walls={walls} layout={layout} />
    ) : (
      <RoadScenery item={item} layout={layout} />
    );
  },
  (previous, next) =>
    previous.state.route === next.state.route &&
    shallow(previous.layout.stageSize, next.layout.stageSize),
);
