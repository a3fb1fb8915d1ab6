import { SegmentedControl } from '@/components/parent/SegmentedControl';
import { LEVEL_IDS, LEVELS, type LevelId } from '@/data/levels';

const OPTIONS = LEVEL_IDS.map((value) => ({ value, label: LEVELS[value].label }));

export function LevelControl(props: { value: LevelId; onChange: (levelId: LevelId) => void }) {
  return (
    <SegmentedControl accessibilityLabel="Tingkat" options={OPTIONS} testID="level" {...props} />
  );
}
