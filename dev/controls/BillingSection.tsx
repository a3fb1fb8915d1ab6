import { useStore } from 'zustand';
import { TextButton } from '@/components/TextButton';
import { BILLING_OUTCOMES } from '../billing.fake';
import { devSettings } from '../devSettings';
import { ControlSection } from './ControlSection';

export function BillingSection() {
  const { billingOutcome } = useStore(devSettings);
  return (
    <ControlSection
      title="Billing"
      description={`Result of each purchase: ${billingOutcome}. Cancelled, failed and unavailable also apply to Restore.`}
    >
      {BILLING_OUTCOMES.map((outcome) => (
        <TextButton
          key={outcome}
          variant={outcome === billingOutcome ? 'primary' : 'secondary'}
          label={outcome}
          onPress={() => devSettings.setState({ billingOutcome: outcome })}
          testID={`dev-billing-${outcome}`}
        />
      ))}
    </ControlSection>
  );
}
