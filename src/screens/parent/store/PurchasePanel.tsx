import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/parent/Notice';
import { TextButton } from '@/components/TextButton';
import { PRODUCT_TITLES } from '@/entitlements/productDetails';
import { canRecheck, getProductStatus, isOwned } from '@/entitlements/productStatus';
import { getProductMessage } from '@/entitlements/purchaseMessages';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePurchases } from '@/hooks/usePurchases';
import { useStores } from '@/hooks/useStores';
import { SUBSCRIPTION_ID, type ProductId } from '@/types/purchases';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

/** A product's price, state and actions. */
export function PurchasePanel({ productId }: { productId: ProductId }) {
  const { products, operation, isBusy, purchaseProduct, restorePurchases } = usePurchases();
  const cache = useStore(useStores().entitlements, (state) => state.cache);
  const status = getProductStatus(cache, productId, useCurrentTime());
  const isTarget = operation?.target === productId;
  const isRunning = isTarget && isBusy;
  const isSubscription = productId === SUBSCRIPTION_ID;
  const message = getProductMessage(status, isTarget ? operation.outcome : undefined);

  if (isOwned(status)) {
    const receipt = cache.receipts.find((candidate) => candidate.productId === productId);
    return (
      <>
        {message && <Notice {...message} testID={`owned-${productId}`} />}
        {isSubscription && receipt && <ManageSubscriptionButton store={receipt.store} />}
      </>
    );
  }

  const product =
    products?.status === 'ok'
      ? products.value.find((candidate) => candidate.productId === productId)
      : undefined;
  const purchaseLabel = isSubscription ? 'Berlangganan' : `Beli ${PRODUCT_TITLES[productId]}`;

  return (
    <>
      {product ? (
        <AppText variant="price" testID={`price-${productId}`}>
          {product.displayPrice}
          {isSubscription && <AppText variant="body"> per bulan</AppText>}
        </AppText>
      ) : (
        <AppText variant="body">{products ? 'Harga belum tersedia' : 'Memuat harga…'}</AppText>
      )}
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
          label={isRunning ? 'Memproses…' : purchaseLabel}
          disabled={isBusy || !product}
          onPress={() => void purchaseProduct(productId)}
          testID={`purchase-${productId}`}
        />
      )}
    </>
  );
}
