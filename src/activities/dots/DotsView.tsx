import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import { PositionedVisual, VisualView } from '@/components/visuals/VisualView';
import {
  drawFinishedPicture,
  drawUnjoinedPicture,
  getOutlinePath,
} from '@/data/dotPictures/dotGeometry';
import { createLineArt, LINE_ART_SIZE } from '@/data/lineArt';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../activityViewProps';
import { Board } from '../board/Board';
import { FeedbackBadge } from '../board/FeedbackBadge';
import { BASE_LINE_LENGTH, getLineTransform } from '../board/lineTransform';
import { Panel } from '../board/Panel';
import type { DotsModel } from './dotsDefinition';
import { getDotId } from './dotsLayout';
import { NumberedDot } from './NumberedDot';
import { useDotsGesture } from './useDotsGesture';

/** In line art units. */
const LINE_WIDTH = 2.2;
/** A joined disc shrinks, which uncovers the line and leaves the open discs prominent. */
const JOINED_DOT_SCALE = 0.7;

type DotsViewProps = ActivityViewProps<DotsModel>;

export function DotsView(props: DotsViewProps) {
  const { item, state, layout, status } = props;
  const isFinished = state.joinedCount === item.numbers.length;
  const caption = isFinished ? item.picture.name : item.numbers[state.joinedCount - 1]?.toString();
  return (
    <>
      <Panel rect={layout.panelRect}>
        <FeedbackBadge />
      </Panel>
      {caption && (
        <PositionedVisual
          visual={{ kind: 'text', text: caption, color: status.palette.edge }}
          rect={layout.captionRect}
        />
      )}
      {isFinished ? <FinishedPicture {...props} /> : <DotsBoard {...props} />}
    </>
  );
}

function FinishedPicture({ item: { picture }, layout: { pictureRect } }: DotsViewProps) {
  return (
    <Animated.View
      testID="dots-picture"
      role="img"
      accessibilityLabel={picture.name}
      style={[getRectStyle(pictureRect), useKeyframeStyle('bounce')]}
    >
      <VisualView
        visual={drawFinishedPicture(picture)}
        width={pictureRect.width}
        height={pictureRect.height}
      />
    </Animated.View>
  );
}

function DotsBoard({ item, state: { joinedCount }, layout, status, onAction }: DotsViewProps) {
  const { pictureRect, dotCenters, dotDiameter } = layout;
  const { palette, feedback, handDrag, isExample } = status;
  const { gesture, drawingPointer } = useDotsGesture(layout, joinedCount, (dotIndex) =>
    onAction({ dotIndex }),
  );

  const lastCenter = dotCenters[joinedCount - 1];
  const lineWidth = (LINE_WIDTH * pictureRect.width) / LINE_ART_SIZE;
  const dragLineStyle = useAnimatedStyle(() => {
    const point = drawingPointer.get()?.point ?? handDrag.get()?.current;
    if (!point || !lastCenter) return { opacity: 0 };
    return { opacity: 1, transform: getLineTransform(lastCenter, point, lineWidth) };
  });
  const feedbackAnimation = feedback?.outcome === 'wrong' ? 'shake' : 'bounce';

  return (
    <Board gesture={gesture}>
      <PositionedVisual visual={drawUnjoinedPicture(item.picture)} rect={pictureRect} />
      {joinedCount > 1 && (
        <PositionedVisual
          visual={createLineArt([
            {
              d: getOutlinePath(item.picture, joinedCount),
              stroke: palette.base,
              strokeWidth: LINE_WIDTH,
            },
          ])}
          rect={pictureRect}
        />
      )}
      <Animated.View
        testID="dots-drag-line"
        style={[styles.line, { height: lineWidth, backgroundColor: palette.base }, dragLineStyle]}
      />
      {dotCenters.map(([x, y], index) => {
        const openAppearance = index === 0 ? 'start' : 'open';
        return (
          <NumberedDot
            key={index}
            testID={isExample ? undefined : getDotId(index)}
            number={getElement(item.numbers, index)}
            x={x}
            y={y}
            diameter={dotDiameter * (index < joinedCount ? JOINED_DOT_SCALE : 1)}
            palette={palette}
            appearance={index < joinedCount ? 'joined' : openAppearance}
            animation={feedback?.targetId === getDotId(index) ? feedbackAnimation : undefined}
          />
        );
      })}
    </Board>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, top: 0, width: BASE_LINE_LENGTH, pointerEvents: 'none' },
});
