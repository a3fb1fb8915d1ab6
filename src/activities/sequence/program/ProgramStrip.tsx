import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { getRectStyle } from '@/components/rectStyle';
import { DIRECTION_CLIPS } from '@/data/narration/lines/program';
import { insetRect } from '@/geometry/rect';
import { colors, palettes, radii } from '@/theme/tokens';
import type { Direction } from '@/types/items/sequence';
import type { ActivityViewProps } from '../../activityViewProps';
import { areTargetPropsEqual } from '../../board/areTargetPropsEqual';
import { getCardRadius } from '../../board/cardMetrics';
import { TargetView, type TargetViewProps } from '../../board/TargetView';
import type { ProgramModel } from './programDefinition';
import { getDefaultSlotIndex, type ProgramState } from './programState';

function getSlotAppearance(state: ProgramState, slotIndex: number) {
  const { program, phase, moves, fault } = state;
  if (phase === 'running' && moves[moves.length - 1]?.slotIndex === slotIndex) return 'active';
  if (fault?.slotIndex === slotIndex) return 'faulty';
  if (program[slotIndex]) return 'filled';
  const isEditable = phase !== 'running' && phase !== 'solved';
  return isEditable && getDefaultSlotIndex(state) === slotIndex ? 'next' : 'empty';
}

interface ProgramSlotProps extends Pick<TargetViewProps, 'targetId' | 'rect' | 'status'> {
  slotIndex: number;
  direction?: Direction | null;
  appearance: ReturnType<typeof getSlotAppearance>;
}

const ProgramSlot = memo(function ProgramSlot(props: ProgramSlotProps) {
  const { targetId, rect, status, slotIndex, direction, appearance } = props;
  const isFaulty = appearance === 'faulty';
  const content = direction ? DIRECTION_CLIPS[direction].text : 'kosong';
  return (
    <TargetView
      targetId={targetId}
      rect={insetRect(rect, rect.width * (appearance === 'active' ? 0.02 : 0.08))}
      status={status}
      accessibilityLabel={`Langkah ${slotIndex + 1}: ${content}${isFaulty ? ', perlu diperbaiki' : ''}`}
      style={{ borderRadius: getCardRadius(rect), ...styles[appearance] }}
    >
      {direction ? (
        <Picture pictureKey={`arrow_${direction}`} size={rect.width * 0.68} />
      ) : (
        <AppText
          variant="childTitle"
          style={[
            { fontSize: rect.width * 0.36, lineHeight: rect.width * 0.48 },
            appearance === 'empty' && styles.emptyNumber,
          ]}
        >
          {slotIndex + 1}
        </AppText>
      )}
      {isFaulty && (
        <Picture pictureKey="program_fault" size={rect.width * 0.42} style={styles.faultMark} />
      )}
    </TargetView>
  );
}, areTargetPropsEqual);

export function ProgramStrip({ state, layout, status }: ActivityViewProps<ProgramModel>) {
  return (
    <>
      <View style={[styles.strip, getRectStyle(layout.stripRect)]} />
      {layout.slotTargets.map(({ id, rect }, slotIndex) => (
        <ProgramSlot
          key={id}
          targetId={id}
          rect={rect}
          status={status}
          slotIndex={slotIndex}
          direction={state.program[slotIndex]}
          appearance={getSlotAppearance(state, slotIndex)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radii.button, backgroundColor: palettes.action.base },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.borderStrong },
  next: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.starEdge,
    backgroundColor: palettes.highlight.tint,
  },
  filled: { backgroundColor: colors.card },
  active: { borderWidth: 4, borderColor: colors.star, backgroundColor: colors.star },
  faulty: {
    borderWidth: 4,
    borderColor: colors.starEdge,
    backgroundColor: palettes.highlight.tint,
  },
  emptyNumber: { color: colors.borderStrong },
  faultMark: { position: 'absolute', top: -10, right: -10 },
});
