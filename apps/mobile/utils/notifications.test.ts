import { readdirSync } from 'node:fs';
import path from 'node:path';
import { type Notification, notificationRules } from '@water/core';
import { notificationHref } from './notifications';

const routes = readdirSync(path.join(__dirname, '../app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, '*'));

test('every notification leads to a screen that exists', () => {
  const screens = Object.values(notificationRules).flatMap(({ opens }) => Object.values(opens));
  const missing = screens.filter(
    (it) => !routes.includes(it.replace(/:\w+|\?.*/g, (part) => (part[0] === ':' ? '*' : ''))),
  );
  expect(missing).toEqual([]);
});

test('an entry from an earlier role leads nowhere', () => {
  const entry = { kind: 'order_accepted', orderId: 'a', fromEarlierRole: false } as Notification;
  expect(notificationHref(entry, 'customer')).toBe('/order/a');
  expect(notificationHref({ ...entry, fromEarlierRole: true }, 'driver')).toBeUndefined();
});
