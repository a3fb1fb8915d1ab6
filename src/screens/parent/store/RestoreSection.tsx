import { Notice } from '@/components/parent/Notice';
import { Section } from '@/components/parent/Section';
import { TextButton } from '@/components/TextButton';
import { OUTCOME_MESSAGES } from '@/entitlements/purchaseMessages';
import { usePurchases } from '@/hooks/usePurchases';

export function RestoreSection() {
  const { operation, isBusy, restorePurchases } = usePurchases();
  const isTarget = operation?.target === 'all';
  const message = isTarget && operation.outcome && OUTCOME_MESSAGES[operation.outcome];
  return (
    <Section
      title="Sudah pernah membeli?"
      description="Setelah berganti ponsel atau memasang ulang Kunang, buka lagi pembelian Anda tanpa membayar."
    >
      {message && <Notice {...message} testID="restore-message" />}
      <TextButton
        variant="secondary"
        label={isTarget && isBusy ? 'Memulihkan…' : 'Pulihkan pembelian'}
        disabled={isBusy}
        onPress={() => void restorePurchases()}
        testID="restore-purchases"
      />
    </Section>
  );
}
