import { Notice } from '@/components/parent/Notice';
import { TextButton } from '@/components/TextButton';
import { PRODUCT_TITLES } from '@/entitlements/productDetails';
import { canRecheck, isOwned } from '@/entitlements/productStatus';
import { getProductMessage } from '@/entitlements/purchaseMessages';
import { usePurchases } from '@/hooks/usePurchases';
import { SUBSCRIPTION_ID, type ProductId } from '@/types/purchases';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { useProduct } from './useProduct';

/** A product's state and actions. */
export function PurchasePanel({ productId }: { productId: ProductId }) {
  const { operation, isBusy, purchaseProduct, restorePurchases } = usePurchases();
  const { product, isLoading, status, receipt } = useProduct(productId);
  const isTarget = operation?.target === productId;
  const isRunning = isTarget && isBusy;
  const isSubscription = productId === SUBSCRIPTION_ID;
  const message = getProductMessage(status, isTarget ? operation.outcome : undefined);

  if (isOwned(status)) {
    return (
      <>
        {message && <Notice {...message} testID={`owned-${productId}`} />}
        {isSubscription && receipt && <ManageSubscriptionButton store={receipt.store} />}
      </>
    );
  }

  const purchaseLabel = isSubscription ? 'Berlangganan' : `Beli ${PRODUCT_TITLES[productId]}`;
  const idleLabel = isLoading ? 'Menghubungi toko…' : purchaseLabel;

  return (
    <>
      {message && !isRunning && <Notice {...message} testID={`message-${productId}`} />}
      {canRecheck(status) && !isRunning && (
        <TextButton
          label="Periksa lagi"
          disabled={isBusy}
          onPress={() => void restorePurchases(productId)}
          testID={`recheck-${productId}`}
        />
      )}
      {(status.kind !== 'unverified' || isRunning) && (
        <TextButton
          variant={canRecheck(status) && !isRunning ? 'secondary' : 'primary'}
          label={isRunning ? 'Memproses…' : idleLabel}
          disabled={isBusy || !product}
          onPress={() => void purchaseProduct(productId)}
          testID={`purchase-${productId}`}
        />
      )}
    </>
  );
}
