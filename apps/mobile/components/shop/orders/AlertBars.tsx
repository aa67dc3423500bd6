import type { Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { color, space } from '@/constants/theme';
import { orderHref } from '@/utils/routes';
import { customerOf } from '@/utils/shop-orders';
import { TimeLeft } from './TimeLeft';

const LOOKS = {
  locked: { icon: 'lock-closed', fill: color.danger, ink: 'onBrand' },
  new: { icon: 'notifications', fill: color.action, ink: 'brand' },
} as const;

function AlertBar({
  kind,
  orders,
}: {
  kind: keyof typeof LOOKS;
  orders: Order[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [first] = orders;
  if (!first) return null;
  const { icon, fill, ink } = LOOKS[kind];
  return (
    <Tappable
      testID={`alert-${kind}`}
      onPress={() => router.push(orderHref('supplier_staff', first.id))}
      style={[styles.bar, { backgroundColor: fill }]}
    >
      <Icon name={icon} size="lg" color={ink} />
      <Column gap="none" grow>
        <Text variant="strong" color={ink} aria-live="assertive">
          {t(`shop.alert.${kind}`, { count: orders.length })}
        </Text>
        <Text variant="small" color={ink} numberOfLines={1}>
          #{first.number} · {customerOf(first)}
        </Text>
      </Column>
      {first.deadlineAt && <TimeLeft until={first.deadlineAt} />}
      <Icon name="chevron-forward" color={ink} />
    </Tappable>
  );
}

/** Stays above the tab bar until each lock is seen and each new order answered. */
export function AlertBars({ toDo }: { toDo: Order[] }): ReactElement {
  return (
    <View>
      <AlertBar kind="locked" orders={toDo.filter((order) => order.lockAlert)} />
      <AlertBar kind="new" orders={toDo.filter((order) => order.status === 'placed')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
