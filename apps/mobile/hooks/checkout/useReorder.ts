import { router } from 'expo-router';
import { t } from 'i18next';
import { useStore } from 'react-redux';
import { toast } from '@/services/feedback/toast';
import type { RootState } from '@/store';
import { useReorderMutation } from '@/store/api/checkout';
import { cartRefilled } from '@/store/slices/cart';
import { addressChosen } from '@/store/slices/chosen-address';
import { productName } from '@/utils/orders';
import { mayShopAt } from './useCart';

/** Fills the cart with what can still be had of a past order, and opens it. */
export function useReorder(id: string): { reorder: () => Promise<void>; busy: boolean } {
  const store = useStore<RootState>();
  const [ask, { isLoading }] = useReorderMutation();
  return {
    busy: isLoading,
    async reorder() {
      const { data } = await ask({ id });
      if (!data) return;
      if (data.items.length === 0) {
        const items = data.skipped.map(productName).join(', ');
        return toast.error(t('checkout.reorder.nothingLeft', { items }));
      }
      const supplier = { id: data.supplierId, name: data.supplierName };
      if (!(await mayShopAt(supplier, store.getState().cart))) return;
      store.dispatch(cartRefilled(data));
      if (data.addressId) store.dispatch(addressChosen(data.addressId));
      if (router.canDismiss()) router.dismissTo('/cart');
      else router.navigate('/cart');
    },
  };
}
