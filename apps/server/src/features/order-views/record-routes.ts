import { api } from '@water/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { route } from '../../platform/http/route';
import { settings } from '../settings/tables';
import { suppliers } from '../suppliers/tables';
import { admit, loadOrder } from '../orders/access';
import { listOrders } from './history';
import { orderEvents, orders } from '../orders/tables';
import { presentOrder, selectOrders, viewOrder } from './view';

const ERASED_NAME = 'Deleted customer';

export const recordRoutes = [
  route(api.listOrders, (call) => listOrders(call, call.user, call.query)),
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

  route(api.getInvoice, async (call) => {
    const [row] = await selectOrders(call.db).where(eq(orders.id, call.params.id));
    const { order, party } = admit(row?.order, call.user, ['customer', 'supplier', 'admin']);
    const letterhead = await call.db
      .select({ supplierAddress: suppliers.addressLine, operatorName: settings.operatorName })
      .from(suppliers)
      .crossJoin(settings)
      .where(eq(suppliers.id, order.supplierId));
    return {
      ...presentOrder(call, order, party),
      ...only(letterhead),
      orderId: order.id,
      orderNumber: order.number,
      customerName: order.customerName ?? ERASED_NAME,
      customerErased: order.customerId === null,
      fssaiNumber: order.fssaiNumber,
    };
  }),
];
