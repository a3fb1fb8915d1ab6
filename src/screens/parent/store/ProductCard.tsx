import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { Picture } from '@/components/Picture';
import { getAllUnits } from '@/curriculum/catalog';
import { getProductDetails, PRODUCT_TITLES } from '@/entitlements/productDetails';
import { colors, palettes, radii, spacing } from '@/theme/tokens';
import { SUBSCRIPTION_ID, type ProductId } from '@/types/purchases';
import { ProductPrice } from './ProductPrice';
import { UnitList } from './UnitList';

interface ProductCardProps {
  productId: ProductId;
  /** The title of the locked content that led to this product, if any. */
  requestedTitle?: string;
  /** The purchase button, or the owned state. */
  children: ReactNode;
}

export function ProductCard({ productId, requestedTitle, children }: ProductCardProps) {
  const { pictureKey, benefits, notes, unitGroups } = getProductDetails(productId, getAllUnits());
  return (
    <Card style={requestedTitle !== undefined && styles.requested} testID={`product-${productId}`}>
      <Picture pictureKey={pictureKey} contentFit="cover" style={styles.banner} />
      <View>
        <AppText variant="overline">
          {productId === SUBSCRIPTION_ID ? 'Bulanan' : 'Sekali bayar'}
        </AppText>
        <AppText variant="cardTitle" accessibilityRole="header">
          {PRODUCT_TITLES[productId]}
        </AppText>
        <ProductPrice productId={productId} />
      </View>
      {requestedTitle !== undefined && (
        <AppText variant="button" testID="store-requested-content">
          Termasuk “{requestedTitle}” yang tadi dipilih
        </AppText>
      )}
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <ParentIcon name="checkmark" size={20} color={palettes.success.base} />
          <AppText variant="body" style={styles.benefitText}>
            {benefit}
          </AppText>
        </View>
      ))}
      <View>
        {notes.map((note) => (
          <AppText key={note} variant="caption">
            {note}
          </AppText>
        ))}
      </View>
      {children}
      {unitGroups.length > 0 && (
        <UnitList unitGroups={unitGroups} testID={`contents-${productId}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  requested: { borderWidth: 2, borderColor: palettes.action.base },
  banner: { width: '100%', aspectRatio: 3.4, borderRadius: radii.small },
  benefit: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  benefitText: { flex: 1, minWidth: 0, color: colors.text },
});
