import { useEffect, useState } from 'react';
import { TextButton } from '@/components/TextButton';
import { PRODUCT_IDS, type ProductId } from '@/types/purchases';
import type { FakeOrder } from '../billing.fake';
import { devStore } from '../devStore';
import { ControlSection } from './ControlSection';

/** IndexedDB does not report an order that the app places in another tab. */
const POLL_INTERVAL_MS = 1000;

/** The newest order of each product, and what can happen to it outside the app. */
export function OrderSections() {
  const [orders, setOrders] = useState<FakeOrder[]>();

  useEffect(() => {
    const loadOrders = () => void devStore.readOrders().then(setOrders);
    loadOrders();
    const timer = setInterval(loadOrders, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!orders) return null;
  return PRODUCT_IDS.map((productId) => {
    const order = orders.find((candidate) => candidate.productId === productId);
    return (
      <ControlSection
        key={productId}
        title={`Order: ${productId}`}
        description={describeOrder(order)}
      >
        {getActions(productId, order).map(({ id, label, run }) => (
          <TextButton
            key={id}
            variant="secondary"
            label={label}
            onPress={() => void run().then(devStore.readOrders).then(setOrders)}
            testID={`dev-${id}-${productId}`}
          />
        ))}
      </ControlSection>
    );
  });
}

function describeOrder(order?: FakeOrder): string {
  if (!order) return 'No order. Restore finds one that was bought on another device.';
  const expiry = order.expiresAt ? `, expires ${new Date(order.expiresAt).toDateString()}` : '';
  return `State: ${order.state}${expiry}. The app sees a change on launch or foreground.`;
}

function getActions(
  productId: ProductId,
  order?: FakeOrder,
): { id: string; label: string; run: () => Promise<unknown> }[] {
  if (!order || order.state === 'refunded') {
    return [{ id: 'buy', label: 'Buy on another device', run: () => devStore.addOrder(productId) }];
  }
  if (order.state === 'pending') {
    return [
      { id: 'pay', label: 'Complete the payment', run: () => devStore.payOrder(order) },
      { id: 'cancel', label: 'Cancel the order', run: () => devStore.refundOrder(order) },
    ];
  }
  const refund = { id: 'refund', label: 'Refund', run: () => devStore.refundOrder(order) };
  const renew = { id: 'renew', label: 'Renew for 30 days', run: () => devStore.renewOrder(order) };
  return order.expiresAt === null ? [refund] : [renew, refund];
}
