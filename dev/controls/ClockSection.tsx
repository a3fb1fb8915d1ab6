import { useStore } from 'zustand';
import { TextButton } from '@/components/TextButton';
import { devSettings } from '../devSettings';
import { ControlSection } from './ControlSection';

export function ClockSection() {
  const { clockOffsetDays } = useStore(devSettings);
  const actions = [
    { id: 'back', label: '−1 day', offsetDays: clockOffsetDays - 1 },
    { id: 'forward', label: '+1 day', offsetDays: clockOffsetDays + 1 },
    { id: 'forward-week', label: '+7 days', offsetDays: clockOffsetDays + 7 },
    { id: 'reset', label: 'Reset', offsetDays: 0 },
  ];
  return (
    <ControlSection
      title="Clock"
      description={`Days added to the device clock: ${clockOffsetDays}`}
    >
      {actions.map(({ id, label, offsetDays }) => (
        <TextButton
          key={id}
          variant="secondary"
          label={label}
          onPress={() => devSettings.setState({ clockOffsetDays: offsetDays })}
          testID={`dev-clock-${id}`}
        />
      ))}
    </ControlSection>
  );
}
