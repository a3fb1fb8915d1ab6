import { useStore } from 'zustand';
import { TextButton } from '@/components/TextButton';
import { devSettings } from '../devSettings';
import { ControlSection } from './ControlSection';

export function NetworkSection() {
  const { isOffline } = useStore(devSettings);
  return (
    <ControlSection
      title="Network"
      description={`Remote services are ${isOffline ? 'unreachable' : 'reachable'}.`}
    >
      <TextButton
        variant="secondary"
        label={isOffline ? 'Go online' : 'Go offline'}
        onPress={() => devSettings.setState({ isOffline: !isOffline })}
        testID="dev-offline"
      />
    </ControlSection>
  );
}
