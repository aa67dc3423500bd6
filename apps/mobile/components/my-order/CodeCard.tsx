import { deliveryCodeRules, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Notice, Pill, Row, Text } from '@/components/ui';
import { useDeliveryCode } from '@/hooks/my-orders/useDeliveryCode';
import { useGetOrderQuery } from '@/store/api/orders';
import { CodeDigits } from './CodeDigits';

export function CodeCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const answered = useGetOrderQuery({ id: order.id }).isSuccess;
  const code = useDeliveryCode(order);
  const wrong = order.codeAttempts;
  return (
    <Card testID="code-card" gap="xs">
      <Row>
        <Icon name="shield-checkmark" size="lg" />
        <Text variant="heading" grow>
          {t('checkout.code.title')}
        </Text>
        {order.codeVersion > 1 && <Pill tone="success" label={t('checkout.code.renewed')} />}
      </Row>
      {code ? <CodeDigits code={code} /> : null}
      {code === null ? (
        <Notice
          tone="warning"
          message={t(answered ? 'refusals.causes.code_unavailable' : 'checkout.code.notSaved')}
        />
      ) : (
        <Text variant="small" color="muted" align="center">
          {t(order.codeVersion > 1 ? 'door.tellAgain' : 'door.giveOnceIn')}
        </Text>
      )}
      {wrong > 0 && (
        <Notice
          tone="warning"
          testID="wrong-entries"
          title={t('checkout.code.wrong', { count: wrong })}
          message={t('checkout.code.triesLeft', { count: deliveryCodeRules.tries - wrong })}
        />
      )}
      {code ? (
        <Button
          compact
          variant="soft"
          icon="people"
          label={t('door.someoneElse')}
          onPress={() => router.push(`/order/${order.id}/someone-else`)}
        />
      ) : null}
    </Card>
  );
}
