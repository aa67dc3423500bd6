import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@water/core';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { color, space } from '@/constants/theme';
import { useWorkload } from '@/hooks/shop/useWorkload';
import { orderHref } from '@/utils/routes';
import { customerOf } from '@/utils/shop-orders';
import { TimeLeft } from './TimeLeft';

const LOOKS = {
  locked: { icon: 'lock-closed', fill: color.danger, ink: 'onBrand' },
  unlocked: { icon: 'lock-open', fill: color.brand, ink: 'onBrand' },
  new: { icon: 'notifications', fill: color.action, ink: 'brand' },
} as const;

interface Props {
  kind: keyof typeof LOOKS;
  orders: Order[];
  /** Shares its row with the other kind, and leaves out the details. */
  brief: boolean;
}

function AlertBar({ kind, orders, brief }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [first] = orders;
  if (!first) return null;
  const { icon, fill, ink } = LOOKS[kind];
  return (
    <Tappable
      testID={`alert-${kind}`}
      onPress={() => router.push(orderHref('supplier_staff', first.id))}
      style={[styles.bar, brief && styles.half, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={brief ? 'md' : 'lg'} color={ink} />
      <Column gap="none" grow>
        <Text variant={brief ? 'label' : 'strong'} color={ink} aria-live="assertive">
          {t(`shop.alert.${kind}`, { count: orders.length })}
        </Text>
        {/* The number tells it from an order that is on the screen. */}
        <Text variant="small" color={ink} numberOfLines={1}>
          #{first.number}
          {!brief && ` · ${customerOf(first)}`}
        </Text>
      </Column>
      {!brief && first.deadlineAt && <TimeLeft until={first.deadlineAt} />}
      {!brief && <Icon name="chevron-forward" color={ink} />}
    </Tappable>
  );
}

function WaitingOrders(): ReactElement {
  const pathname = usePathname();
  const elsewhere = (useWorkload().currentData?.toDo ?? []).filter(
    ({ id }) => pathname !== orderHref('supplier_staff', id),
  );
  const alerts = elsewhere.filter((order) => order.lockAlert);
  // An alert outlasts its lock, until it is seen.
  const isLocked = alerts.some((order) => order.codeLocked);
  const locked = alerts.filter((order) => order.codeLocked === isLocked);
  const placed = elsewhere.filter((order) => order.status === 'placed');
  // Two rows would leave a small phone little room for its list, or its keyboard.
  const brief = locked.length > 0 && placed.length > 0;
  return (
    <View style={brief && styles.pair}>
      <AlertBar kind={isLocked ? 'locked' : 'unlocked'} orders={locked} brief={brief} />
      <AlertBar kind="new" orders={placed} brief={brief} />
    </View>
  );
}

/** Stays on whichever screen is in front, until each lock is seen and each new order answered. */
export function AlertBars(): ReactElement | null {
  return useIsFocused() ? <WaitingOrders /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  pair: { flexDirection: 'row' },
  half: { flex: 1, gap: space.sm, paddingHorizontal: space.md },
});
