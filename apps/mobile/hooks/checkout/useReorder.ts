import { t } from 'i18next';
import { useRef } from 'react';
import { useStore } from 'react-redux';
import { useDoorstep } from '@/hooks/addresses/useDoorstep';
import { useOpenTab } from '@/hooks/screen/useOpenTab';
import { toast } from '@/services/feedback/toast';
import type { RootState } from '@/store';
import { useReorderMutation } from '@/store/api/checkout';
import { cartRefilled } from '@/store/slices/cart';
import { asFailure, describeFailure } from '@/utils/failures';
import { productName } from '@/utils/orders';
import { mayShopAt } from './useCart';

/** Fills the cart with what can still be had of a past order, and opens it. The address stays. */
export function useReorder(id: string): { reorder: () => Promise<void>; busy: boolean } {
  const store = useStore<RootState>();
  const addressId = useDoorstep().doorstep?.address?.id;
  const [ask, { isLoading }] = useReorderMutation();
  const openCart = useOpenTab('/cart');
  const underWay = useRef(false);

  const refill = async (): Promise<void> => {
    const here = await ask({ id, addressId });
    // If only the order's own address is in range, the cart says so and offers it.
    const elsewhere = addressId && asFailure(here.error).code === 'out_of_range';
    const { data, error } = elsewhere ? await ask({ id }) : here;
    if (!data) return toast.error(describeFailure(error));
    if (data.items.length === 0) {
      const items = data.skipped.map(productName).join(', ');
      return toast.error(t('checkout.reorder.nothingLeft', { items }));
    }
    const supplier = { id: data.supplierId, name: data.supplierName };
    if (!(await mayShopAt(supplier, store.getState().cart, openCart))) return;
    store.dispatch(cartRefilled(data));
    openCart();
  };

  return {
    busy: isLoading,
    async reorder() {
      if (underWay.current) return;
      underWay.current = true;
      await refill();
      underWay.current = false;
    },
  };
}
