import { StyleSheet, View } from 'react-native';
import { CONTENT_COLORS } from '@/data/colors';
import { SHAPES } from '@/data/shapes';
import { fitGrid, layOutCells, layOutRows } from '@/geometry/grid';
import { createRect, fitRect, insetRect } from '@/geometry/rect';
import { getAspectRatio } from '@/geometry/visualSize';
import { colors } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';
import type {
  CompositionVisual,
  GroupVisual,
  PictureVisual,
  RowVisual,
  ShapeVisual,
  Visual,
} from '@/types/visual';
import { Picture } from '../Picture';
import { getRectStyle } from '../rectStyle';
import { DrawingView } from './DrawingView';
import { Gap } from './Gap';
import { Skewer } from './Skewer';
import { TextVisualView } from './TextVisualView';
import { TransitionLayer } from './TransitionLayer';

interface VisualViewProps<Kind extends Visual = Visual> extends Size {
  visual: Kind;
  maxFontSize?: number;
}

/** Draws `visual` as large as it fits, centred in a `width` × `height` box. */
export function VisualView(props: VisualViewProps) {
  return (
    <View style={[styles.box, { width: props.width, height: props.height }]}>
      <VisualContent {...props} />
    </View>
  );
}

interface PositionedVisualProps extends Omit<VisualViewProps, keyof Size> {
  rect: Rect;
}

/** A `VisualView` at `rect` in its parent. */
export function PositionedVisual({ rect, ...props }: PositionedVisualProps) {
  return (
    <View style={[styles.box, getRectStyle(rect)]}>
      <VisualContent width={rect.width} height={rect.height} {...props} />
    </View>
  );
}

function VisualContent({ visual, ...props }: VisualViewProps) {
  switch (visual.kind) {
    case 'text':
      return <TextVisualView visual={visual} {...props} />;
    case 'picture':
      return <PictureContent visual={visual} {...props} />;
    case 'shape':
      return <ShapeContent visual={visual} {...props} />;
    case 'drawing':
      return <DrawingView visual={visual} {...props} />;
    case 'group':
      return <GroupContent visual={visual} {...props} />;
    case 'row':
      return <RowContent visual={visual} {...props} />;
    case 'composition':
      return <CompositionContent visual={visual} {...props} />;
  }
}

function PictureContent({ visual, width, height }: VisualViewProps<PictureVisual>) {
  const { pictureKey, scale = 1, isSilhouette, isMirrored, rotationDegrees = 0 } = visual;
  return (
    <Picture
      pictureKey={pictureKey}
      tintColor={isSilhouette ? colors.text : undefined}
      style={{
        width: width * scale,
        height: height * scale,
        transform: [{ rotate: `${rotationDegrees}deg` }, { scaleX: isMirrored ? -1 : 1 }],
      }}
    />
  );
}

function ShapeContent({ visual, width, height }: VisualViewProps<ShapeVisual>) {
  const size = Math.min(width, height) * (visual.scale ?? 1);
  const { fill, edge } = CONTENT_COLORS[visual.colorId];
  const paths = [{ d: SHAPES[visual.shapeId].path, fill, stroke: edge, strokeWidth: 4 }];
  return (
    <DrawingView
      visual={{ kind: 'drawing', width: 100, height: 100, paths }}
      width={size}
      height={size}
    />
  );
}

function GroupContent({ visual, width, height }: VisualViewProps<GroupVisual>) {
  const bounds = createRect({ width, height });
  const grid = fitGrid(visual.capacity, bounds, { gap: Math.min(width, height) * 0.03 });
  return layOutCells(visual.count, grid, bounds).map((rect, index) => (
    <PositionedVisual key={index} visual={visual.member} rect={rect} />
  ));
}

function RowContent({ visual, width, height }: VisualViewProps<RowVisual>) {
  const cellSize = Math.min(height, width / getAspectRatio(visual));
  const cellWidths = visual.cells.map(() => cellSize);
  const cellRects = layOutRows([cellWidths], cellSize, createRect({ width, height }), 0);
  return (
    <>
      {visual.hasSkewer && <Skewer cellRects={cellRects} />}
      {cellRects.map((cellRect, index) => {
        const cell = visual.cells[index];
        const rect = insetRect(cellRect, cellSize * 0.04);
        return cell ? (
          <PositionedVisual key={index} visual={cell} rect={rect} />
        ) : (
          <View key={index} style={getRectStyle(rect)}>
            <Gap width={rect.width} height={rect.height} />
          </View>
        );
      })}
    </>
  );
}

function CompositionContent({ visual, width, height }: VisualViewProps<CompositionVisual>) {
  const frame = fitRect(visual, createRect({ width, height }));
  const scale = frame.width / visual.width;
  return (
    <View style={[styles.composition, { width: frame.width, height: frame.height }]}>
      {visual.layers.map(({ visual: layerVisual, rect, transition }, index) => {
        const size = { width: rect.width * scale, height: rect.height * scale };
        const layerRect = { x: rect.x * scale, y: rect.y * scale, ...size };
        return transition ? (
          <View key={index} style={getRectStyle(layerRect)}>
            <TransitionLayer transition={transition} scale={scale}>
              <VisualView visual={layerVisual} {...size} />
            </TransitionLayer>
          </View>
        ) : (
          <PositionedVisual key={index} visual={layerVisual} rect={layerRect} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  composition: { overflow: 'hidden' },
});
