import { useRoute, type RouteProp } from '@react-navigation/native';
import { Notice } from '@/components/parent/Notice';
import { Section } from '@/components/parent/Section';
import { getAllUnits } from '@/curriculum/catalog';
import { PRODUCT_TIERS } from '@/entitlements/canAccessTier';
import { describeFreeContent } from '@/entitlements/productDetails';
import { useTierAccess } from '@/hooks/useTierAccess';
import type { ParentTabParamList } from '@/types/navigation';
import { PRODUCT_IDS } from '@/types/purchases';
import { ParentPage } from './ParentPage';
import { ProductCard } from './store/ProductCard';

export function StoreScreen() {
  const lockedContent = useRoute<RouteProp<ParentTabParamList, 'Store'>>().params;
  const canAccessTier = useTierAccess();
  const requestedId = PRODUCT_IDS.find((id) => PRODUCT_TIERS[id] === lockedContent?.tier);
  const productIds = requestedId ? [...new Set([requestedId, ...PRODUCT_IDS])] : PRODUCT_IDS;

  return (
    <ParentPage title="Toko" testID="store-screen">
      {productIds.map((productId) => (
        <ProductCard key={productId} productId={productId} isRequested={productId === requestedId}>
          {canAccessTier(PRODUCT_TIERS[productId]) && (
            <Notice variant="success" message="Sudah dimiliki" testID={`owned-${productId}`} />
          )}
        </ProductCard>
      ))}
      <Section title="Materi dasar tetap gratis" description={describeFreeContent(getAllUnits())} />
    </ParentPage>
  );
}
