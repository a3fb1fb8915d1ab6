import { useStore } from 'zustand';
import { getProductStatus } from '@/entitlements/productStatus';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePurchases } from '@/hooks/usePurchases';
import { useStores } from '@/hooks/useStores';
import type { ProductId } from '@/types/purchases';

/** The app store's listing of `productId`, if it has loaded, and the state of its purchase. */
export function useProduct(productId: ProductId) {
  const { products } = usePurchases();
  const cache = useStore(useStores().entitlements, (state) => state.cache);
  const hasProductId = (candidate: { productId: ProductId }) => candidate.productId === productId;
  return {
    product: products?.status === 'ok' ? products.value.find(hasProductId) : undefined,
    isLoading: !products,
    status: getProductStatus(cache, productId, useCurrentTime()),
    receipt: cache.receipts.find(hasProductId),
  };
}
