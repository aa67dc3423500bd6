import { field, type Role } from '@water/core';

const HOMES = {
  customer: '/home',
  supplier_staff: '/shop/orders',
  driver: '/driver/tasks',
  admin: '/back-office',
} as const;

const ORDER_PATHS = { customer: '/order', supplier_staff: '/shop/order', driver: '/driver/order' };

export function homeHref(role: Role): string {
  return HOMES[role];
}

export function orderHref(role: Role, orderId: string): string {
  return role === 'admin' ? HOMES.admin : `${ORDER_PATHS[role]}/${orderId}`;
}

/** The order whose own screen `pathname` is. */
export function orderIdAt(role: Role, pathname: string): string | undefined {
  const id = field.id.safeParse(pathname.split('/').at(-1)).data;
  return id && pathname === orderHref(role, id) ? id : undefined;
}
