import { AppText } from '@/components/AppText';
import { isOwned } from '@/entitlements/productStatus';
import { typography } from '@/theme/tokens';
import { SUBSCRIPTION_ID, type ProductId } from '@/types/purchases';
import { useProduct } from './useProduct';

/** Empty once the product is owned. */
export function ProductPrice({ productId }: { productId: ProductId }) {
  const { product, status, isLoading } = useProduct(productId);
  if (isOwned(status)) return null;
  if (!product) {
    return (
      // The price's line height keeps the card still when the price arrives.
      <AppText variant="body" style={{ lineHeight: typography.price.lineHeight }}>
        {isLoading ? 'Memuat harga…' : 'Harga belum tersedia'}
      </AppText>
    );
  }
  return (
    <AppText variant="price" testID={`price-${productId}`}>
      {product.displayPrice}
      {productId === SUBSCRIPTION_ID && <AppText variant="body"> per bulan</AppText>}
    </AppText>
  );
}
