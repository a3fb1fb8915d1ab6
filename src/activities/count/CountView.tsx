import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { VisualView } from '@/components/visuals/VisualView';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../activityViewProps';
import { areTargetPropsEqual } from '../board/areTargetPropsEqual';
import { Board } from '../board/Board';
import { getTargetIndex } from '../board/findTarget';
import { Panel } from '../board/Panel';
import { TargetView, type TargetViewProps } from '../board/TargetView';
import { useBoardGesture } from '../board/useBoardGesture';
import { ChoiceOptions } from '../choice/ChoiceOptions';
import { getObjectGroups, getRunningTotals, type CountModel } from './countDefinition';
import { getObjectId, isAllCounted } from './countLayout';

const VISUAL_FRACTION = 0.84;

export function CountView(props: ActivityViewProps<CountModel>) {
  const { item, state, layout, status, onAction } = props;
  const { gesture } = useBoardGesture(layout.targets, {
    onPress(targetId) {
      const index = getTargetIndex(targetId);
      onAction(targetId === getObjectId(index) ? { objectIndex: index } : { optionIndex: index });
    },
  });
  const objectGroups = getObjectGroups(item);
  const totals = getRunningTotals(item, state.countedIndexes);

  return (
    <Board gesture={gesture}>
      <Panel rect={layout.fieldRect}>
        {item.backgroundKey && (
          <Picture pictureKey={item.backgroundKey} contentFit="cover" style={styles.background} />
        )}
      </Panel>
      {layout.objectRects.map((rect, index) => (
        <CountObject
          key={index}
          targetId={getObjectId(index)}
          rect={rect}
          status={status}
          visual={getElement(objectGroups, index).member}
          total={totals[state.countedIndexes.indexOf(index)]}
        />
      ))}
      {state.questionState && isAllCounted(state) && (
        <ChoiceOptions state={state.questionState} targets={layout.targets} status={status} />
      )}
    </Board>
  );
}

interface CountObjectProps extends Pick<TargetViewProps, 'targetId' | 'rect' | 'status'> {
  visual: Visual;
  /** The running total, once the object is counted. */
  total?: number;
}

const CountObject = memo(function CountObject({ visual, total, ...targetProps }: CountObjectProps) {
  const { width, height } = targetProps.rect;
  return (
    <TargetView
      {...targetProps}
      accessibilityLabel={total ? `Sudah dihitung: ${total}` : 'Hitung benda ini'}
    >
      {total !== undefined && <View style={styles.halo} />}
      <VisualView
        visual={visual}
        width={width * VISUAL_FRACTION}
        height={height * VISUAL_FRACTION}
      />
      {total !== undefined && <TotalMarker total={total} objectSize={width} />}
    </TargetView>
  );
}, areTargetPropsEqual);

function TotalMarker({ total, objectSize }: { total: number; objectSize: number }) {
  const size = Math.max(26, objectSize * 0.34);
  return (
    <View style={[styles.marker, { minWidth: size, height: size }]}>
      <AppText
        variant="childTitle"
        style={{ color: colors.textOnAction, fontSize: size * 0.6, lineHeight: size * 0.8 }}
      >
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, borderRadius: radii.card },
  halo: {
    position: 'absolute',
    inset: 1,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.star,
    backgroundColor: palettes.highlight.tint,
  },
  marker: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.full,
    backgroundColor: palettes.action.base,
  },
});
