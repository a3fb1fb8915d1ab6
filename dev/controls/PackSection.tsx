import { useStore } from 'zustand';
import { TextButton } from '@/components/TextButton';
import { devSettings, PACK_OUTCOMES } from '../devSettings';
import { ControlSection } from './ControlSection';

export function PackSection() {
  const { packOutcome } = useStore(devSettings);
  return (
    <ControlSection
      title="Monthly packs"
      description={`Result of each download: ${packOutcome}. Later packs appear as the clock advances.`}
    >
      {PACK_OUTCOMES.map((outcome) => (
        <TextButton
          key={outcome}
          variant={outcome === packOutcome ? 'primary' : 'secondary'}
          label={outcome}
          onPress={() => devSettings.setState({ packOutcome: outcome })}
          testID={`dev-pack-${outcome}`}
        />
      ))}
    </ControlSection>
  );
}
