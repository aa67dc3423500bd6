import type { Role } from '@water/core';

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
