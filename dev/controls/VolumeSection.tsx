import { useStore } from 'zustand';
import { TextButton } from '@/components/TextButton';
import { devSettings } from '../devSettings';
import { ControlSection } from './ControlSection';

export function VolumeSection() {
  const { isMuted } = useStore(devSettings);
  return (
    <ControlSection
      title="Device volume"
      description={`The app reads a device volume of ${isMuted ? 0 : 100}%.`}
    >
      <TextButton
        variant="secondary"
        label={isMuted ? 'Unmute' : 'Mute'}
        onPress={() => devSettings.setState({ isMuted: !isMuted })}
        testID="dev-mute"
      />
    </ControlSection>
  );
}
