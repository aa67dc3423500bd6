import { isOpenStatus, type Order, type OrderStatus } from '@water/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';
import { formatWhen } from '@/utils/dates';
import { describeClosing } from '@/utils/orders';

interface Step {
  status: OrderStatus;
  icon: IconName;
  /** Null until the step is reached. */
  at: string | null;
  /** The order ended here, undelivered. */
  stopped?: boolean;
}

function stepsOf(order: Order): Step[] {
  const steps: Step[] = [
    { status: 'placed', icon: 'receipt', at: order.placedAt },
    { status: 'accepted', icon: 'storefront', at: order.acceptedAt },
    { status: 'out_for_delivery', icon: 'bicycle', at: order.startedAt },
    { status: 'delivered', icon: 'home', at: order.deliveredAt },
  ];
  if (isOpenStatus(order.status) || order.status === 'delivered') return steps;
  const end: Step = { status: order.status, icon: 'close', at: order.closedAt, stopped: true };
  return [...steps.filter((step) => step.at), end];
}

function Node({ step }: { step: Step }): ReactElement {
  return (
    <View style={[styles.node, step.at ? styles.reached : null, step.stopped && styles.stopped]}>
      <Icon name={step.icon} size="sm" color={step.at ? 'onBrand' : 'muted'} />
    </View>
  );
}

interface Props {
  order: Order;
  direction?: 'row' | 'column';
}

export function OrderSteps({ order, direction = 'column' }: Props): ReactElement {
  const { t } = useTranslation();
  const steps = stepsOf(order);

  if (direction === 'row') {
    const label = t('orders.progress', {
      step: steps.filter((step) => step.at).length,
      steps: steps.length,
      status: t(`orders.status.${order.status}`),
    });
    return (
      <Row accessible role="img" aria-label={label} gap="xs">
        {steps.map((step, index) => (
          <Fragment key={step.status}>
            {index > 0 && <View style={[styles.link, step.at ? styles.reached : null]} />}
            <Node step={step} />
          </Fragment>
        ))}
      </Row>
    );
  }

  const closing = describeClosing(order);
  return (
    <View role="list" testID="order-steps">
      {steps.map((step, index) => {
        const next = steps[index + 1];
        return (
          <Row key={step.status} role="listitem" align="fill" gap="md">
            <Column align="center" gap="none">
              <Node step={step} />
              {next && <View style={[styles.link, next.at ? styles.reached : null]} />}
            </Column>
            <Column gap="none" grow style={next && styles.spaced}>
              <Text variant={step.at ? 'strong' : 'body'} color={step.at ? 'ink' : 'muted'}>
                {t(`orders.status.${step.status}`)}
              </Text>
              <Text variant="small" color="muted">
                {step.at ? formatWhen(step.at) : t('orders.stillToCome')}
              </Text>
              {step.stopped && closing ? <Text variant="small">{closing}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.well,
  },
  link: { flex: 1, minWidth: size.border, minHeight: size.border, backgroundColor: color.line },
  reached: { backgroundColor: color.brand },
  stopped: { backgroundColor: color.danger },
  spaced: { paddingBottom: space.md },
});
