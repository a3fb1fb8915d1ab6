import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { DeferredContent } from '@/components/DeferredContent';
import { Notice } from '@/components/parent/Notice';
import { Section } from '@/components/parent/Section';
import { TextButton } from '@/components/TextButton';
import { getAllUnits } from '@/curriculum/catalog';
import { PRODUCT_TIERS } from '@/entitlements/canAccessTier';
import { describeFreeContent, sortProductIds } from '@/entitlements/productDetails';
import { OUTCOME_MESSAGES } from '@/entitlements/purchaseMessages';
import { usePurchases } from '@/hooks/usePurchases';
import { useTierAccess } from '@/hooks/useTierAccess';
import type { ParentTabParamList } from '@/types/navigation';
import { SUBSCRIPTION_ID } from '@/types/purchases';
import { LegalLinks } from './LegalLinks';
import { ParentPage } from './ParentPage';
import { ProductCard } from './store/ProductCard';
import { PurchasePanel } from './store/PurchasePanel';
import { RestoreSection } from './store/RestoreSection';

export function StoreScreen() {
  const navigation = useNavigation();
  const lockedContent = useRoute<RouteProp<ParentTabParamList, 'Store'>>().params;
  const isFocused = useIsFocused();
  const canAccessTier = useTierAccess();
  const { products, loadProducts, clearOutcome } = usePurchases();
  const productIds = sortProductIds(lockedContent?.tier);
  const requestedId = lockedContent && productIds[0];
  const isOffline = products?.status === 'failed' && products.reason === 'offline';

  useEffect(() => {
    if (!isFocused) return;
    void loadProducts();
    return clearOutcome;
  }, [isFocused, loadProducts, clearOutcome]);

  const [firstCard, ...otherCards] = productIds.map((productId) => (
    <ProductCard
      key={productId}
      productId={productId}
      requestedTitle={productId === requestedId ? lockedContent?.title : undefined}
    >
      <PurchasePanel productId={productId} />
      {productId === requestedId && canAccessTier(PRODUCT_TIERS[productId]) && (
        <TextButton label="Lanjutkan" onPress={() => navigation.goBack()} testID="store-continue" />
      )}
      {productId === SUBSCRIPTION_ID && productId !== requestedId && (
        <TextButton
          variant="secondary"
          label="Lihat lembar kerja"
          onPress={() => navigation.navigate('ParentTabs', { screen: 'Worksheets' })}
          testID="store-worksheets"
        />
      )}
    </ProductCard>
  ));

  return (
    // The key resets the scroll position when other locked content leads here.
    <ParentPage key={lockedContent?.title} title="Toko" testID="store-screen">
      {products && products.status !== 'ok' && (
        <Notice {...OUTCOME_MESSAGES[isOffline ? 'offline' : 'unavailable']} testID="store-message">
          <TextButton
            variant="secondary"
            label="Coba lagi"
            onPress={() => void loadProducts()}
            testID="store-retry"
          />
        </Notice>
      )}
      {firstCard}
      <DeferredContent>
        {otherCards}
        <RestoreSection />
        <Section
          title="Materi dasar tetap gratis"
          description={describeFreeContent(getAllUnits())}
        />
        <LegalLinks />
      </DeferredContent>
    </ParentPage>
  );
}
