import { useState } from 'react';
import { Linking } from 'react-native';
import { Notice } from '@/components/parent/Notice';
import { TextButton } from '@/components/TextButton';
import { OUTCOME_MESSAGES } from '@/entitlements/purchaseMessages';
import type { Receipt } from '@/types/purchases';

const SUBSCRIPTION_PAGE_URLS: Record<Receipt['store'], string> = {
  google: 'https://play.google.com/store/account/subscriptions',
  apple: 'https://apps.apple.com/account/subscriptions',
};

export function ManageSubscriptionButton({ store }: Pick<Receipt, 'store'>) {
  const [hasFailed, setHasFailed] = useState(false);

  function openSubscriptionPage() {
    setHasFailed(false);
    Linking.openURL(SUBSCRIPTION_PAGE_URLS[store]).catch(() => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && <Notice {...OUTCOME_MESSAGES.unavailable} />}
      <TextButton
        variant="secondary"
        label="Kelola atau batalkan"
        onPress={openSubscriptionPage}
        testID="manage-subscription"
      />
    </>
  );
}
