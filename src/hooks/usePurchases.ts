import { useStore } from 'zustand';
import { openPurchaseStore } from '@/stores/purchaseStore';
import { useServices } from './useServices';
import { useStores } from './useStores';

export function usePurchases() {
  return useStore(openPurchaseStore(useStores(), useServices()));
}
