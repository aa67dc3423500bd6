import { formatPaise, type Order } from '@water/core';
import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { TimeLeft } from '@/components/my-order/TimeLeft';
import {
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Screen,
  SummaryCard,
  Text,
  TitleRow,
} from '@/components/ui';
import { size } from '@/constants/theme';
import { useUpiApp } from '@/hooks/checkout/useUpiApp';
import { toast } from '@/services/feedback/toast';
import { paymentLink, type PayableOrder } from '@/services/payment/upi';

interface Props {
  header: ReactElement;
  order: Order & PayableOrder;
  /** The customer is back from a UPI app, or says that they paid some other way. */
  onMaybePaid: () => void;
}

export function PayByUpi({ header, order, onMaybePaid }: Props): ReactElement {
  const { t } = useTranslation();
  const upiApp = useUpiApp(order, onMaybePaid);
  const copyId = async (): Promise<void> => {
    if (await Clipboard.setStringAsync(order.payeeUpiId)) toast.success(t('checkout.pay.copied'));
  };
  const footer = (
    <>
      {upiApp.missing && <Notice tone="warning" message={t('checkout.pay.noApp')} />}
      <Button icon="open-outline" label={t('checkout.pay.openApp')} onPress={upiApp.open} />
      <Button variant="outline" label={t('checkout.pay.claim')} onPress={onMaybePaid} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <SummaryCard
        icon="phone-portrait"
        title={t('checkout.pay.title', { total: formatPaise(order.totalPaise) })}
        subtitle={t('checkout.pay.straightTo', { supplier: order.supplierName })}
      >
        {order.deadlineAt ? <TimeLeft order={order} deadlineAt={order.deadlineAt} /> : null}
      </SummaryCard>
      <Card>
        <Text variant="small" color="muted" align="center">
          {t('checkout.pay.fallback')}
        </Text>
        <Column accessible role="img" aria-label={t('checkout.pay.qr')} align="center">
          <QRCode value={paymentLink(order)} size={size.qr} />
        </Column>
        <Divider />
        <TitleRow
          aside={
            <Button
              compact
              variant="soft"
              icon="copy-outline"
              label={t('checkout.pay.copy')}
              onPress={copyId}
            />
          }
        >
          <Text variant="small" color="muted">
            {t('checkout.pay.payeeId')}
          </Text>
          <Text variant="strong" selectable>
            {order.payeeUpiId}
          </Text>
        </TitleRow>
      </Card>
    </Screen>
  );
}
