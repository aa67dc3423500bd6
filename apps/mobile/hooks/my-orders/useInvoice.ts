import type { Invoice } from '@water/core';
import { useGetInvoiceQuery } from '@/store/api/my-orders';
import { isOutage } from '@/utils/failures';
import { useKeptOrder } from './useKeptOrders';

interface InvoiceState {
  currentData: Invoice | undefined;
  /** It was drawn up from the phone's copy of the order, which lacks the seller's particulars. */
  fromCopy: boolean;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function useInvoice(id: string, options: { skip: boolean }): InvoiceState {
  const query = useGetInvoiceQuery({ id }, options);
  const order = useKeptOrder(id);
  if (query.currentData || !query.error || !isOutage(query.error) || !order) {
    return { ...query, currentData: query.currentData, fromCopy: false };
  }
  const currentData = {
    ...order,
    orderId: id,
    orderNumber: order.number,
    customerName: order.customerName ?? '',
    customerErased: false,
    supplierAddress: null,
    fssaiNumber: null,
    operatorName: '',
  };
  return { ...query, currentData, fromCopy: true };
}
