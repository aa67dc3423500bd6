import { api } from '@water/core';
import { eq } from 'drizzle-orm';
import { route } from '../../platform/http/route';
import { entriesOf } from '../money/entries';
import { admit, loadOrder } from '../orders/access';
import { invoiceHeading } from '../orders/invoices';
import { maskPhones } from '../suppliers/mask';
import { listOrders, listRound } from './history';
import { orderEvents, orders } from '../orders/tables';
import { presentOrder, selectOrders, viewOrder } from './view';
import { only } from '../../platform/database/rows';
import { suppliers } from '../suppliers/tables';

const ERASED_NAME = 'Deleted customer';

export const recordRoutes = [
  route(api.listOrders, (call) => listOrders(call, call.user, call.query)),
  route(api.getRound, async (call) => {
    const { upiId, id } = suppliers;
    const shop = only(
      await call.db.select({ upiId }).from(suppliers).where(eq(id, call.user.supplierId)),
    );
    return { ...(await listRound(call, call.user)), ...shop };
  }),
  route(api.getOrder, (call) => viewOrder(call, call.user, call.params.id)),

  route(api.getOrderTimeline, async (call) => {
    const { order } = await loadOrder(call, call.user, call.params.id);
    const items = await call.db
      .select()
      .from(orderEvents)
      .where(eq(orderEvents.orderId, order.id))
      .orderBy(orderEvents.sequence);
    return { items, nextCursor: null };
  }),

  route(api.listOrderMoney, async (call) => {
    const { order } = await loadOrder(call, call.user, call.params.id, ['supplier', 'admin']);
    return { items: await entriesOf(call.db, order.id), nextCursor: null };
  }),

  route(api.getInvoice, async (call) => {
    const [row] = await selectOrders(call.db).where(eq(orders.id, call.params.id));
    const { order, party } = admit(row?.order, call.user, ['customer', 'supplier', 'admin']);
    const heading = await invoiceHeading(call.db, order.id);
    return {
      ...presentOrder(call, order, party),
      ...heading,
      supplierAddress: maskPhones(heading.supplierAddress),
      // A refund after delivery leaves the invoice as it was issued.
      refund: order.invoiceNumber ? null : order.refund,
      orderNumber: order.number,
      customerName: heading.customerName ?? ERASED_NAME,
      customerErased: order.customerId === null,
      fssaiNumber: order.fssaiNumber,
    };
  }),
];
