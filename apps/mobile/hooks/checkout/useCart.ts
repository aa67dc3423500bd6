import { limits, type Product } from '@water/core';
import { t } from 'i18next';
import { useOpenTab } from '@/hooks/screen/useOpenTab';
import { confirm } from '@/services/feedback/dialogs';
import { lineSet, type Cart, type CartSupplier } from '@/store/slices/cart';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

type Orderable = Pick<Product, 'id' | 'brand' | 'kind' | 'sizeMl' | 'unitPricePaise' | 'inStock'>;

interface CartControls extends Cart {
  /** Cans and bottles, not lines. */
  count: number;
  subtotalPaise: number;
  quantityOf: (productId: string) => number;
  /** 0 removes the product. Asks first if the cart holds another supplier's goods. */
  setQuantity: (supplier: CartSupplier, product: Orderable, qty: number) => Promise<void>;
}

export function mostOrderable({ inStock }: { inStock: number }): number {
  return Math.min(limits.quantity, inStock);
}

/** True if the cart is empty, is already this supplier's, or may be cleared. */
export async function mayShopAt(
  supplier: CartSupplier,
  cart: Cart,
  openCart: () => void,
): Promise<boolean> {
  if (cart.unanswered) {
    const toCart = await confirm({
      title: t('checkout.unanswered.title'),
      message: t('checkout.unanswered.settleFirst'),
      confirmLabel: t('browse.supplier.toCart'),
      cancelLabel: t('common.notNow'),
    });
    if (toCart) openCart();
    return false;
  }
  if (!cart.supplier || cart.supplier.id === supplier.id) return true;
  return confirm({
    title: t('checkout.otherSupplier.title'),
    message: t('checkout.otherSupplier.message', { old: cart.supplier.name, next: supplier.name }),
    confirmLabel: t('checkout.otherSupplier.clear'),
    cancelLabel: t('checkout.otherSupplier.keep'),
    destructive: true,
  });
}

export function useCart(): CartControls {
  const dispatch = useAppDispatch();
  const openCart = useOpenTab('/cart');
  const cart = useAppSelector((state) => state.cart);
  return {
    ...cart,
    count: cart.lines.reduce((sum, { qty }) => sum + qty, 0),
    subtotalPaise: cart.lines.reduce((sum, line) => sum + line.qty * line.unitPricePaise, 0),
    quantityOf: (id) => cart.lines.find(({ productId }) => productId === id)?.qty ?? 0,
    async setQuantity({ id, name }, product, wanted) {
      const supplier = { id, name };
      if (!(await mayShopAt(supplier, cart, openCart))) return;
      const { id: productId, brand, kind, sizeMl, unitPricePaise, inStock } = product;
      const qty = Math.min(wanted, mostOrderable(product));
      const line = { productId, brand, kind, sizeMl, unitPricePaise, inStock, qty };
      dispatch(lineSet({ supplier, line }));
    },
  };
}
