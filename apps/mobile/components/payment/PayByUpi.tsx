import { formatPaise, type Order } from '@water/core';
import * as Clipboard from 'expo-clipboard';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { QrDrawing } from '@/components/QrDrawing';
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
import { useUpiApp } from '@/hooks/checkout/useUpiApp';
import { toast } from '@/services/feedback/toast';
import { handOverQrImage } from '@/services/payment/qr-image';
import { paymentLink, type PayableOrder } from '@/services/payment/upi';
import { useGetSupplierQuery } from '@/store/api/suppliers';
import { UpiAppSheet } from './UpiAppSheet';

/** UPI apps pay no more than this from a picture of a QR code. */
const MOST_FROM_IMAGE_PAISE = 2_000_00;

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
  const linkLeads = useGetSupplierQuery({ id: order.supplierId }).data?.upiLinkWorks ?? false;
  const drawing = useRef<Svg>(null);
  const saveQr = async (): Promise<void> => {
    if (!drawing.current) return;
    await handOverQrImage(drawing.current, `pay-order-${order.number}.png`).catch(() =>
      toast.error(t('checkout.pay.notSaved')),
    );
  };
  const byLink = {
    icon: 'open-outline',
    label: t('checkout.pay.openApp'),
    onPress: upiApp.open,
  } as const;
  const byImage = {
    icon: 'qr-code-outline',
    label: t('checkout.pay.saveQr'),
    onPress: saveQr,
  } as const;
  const byId = { icon: 'copy-outline', label: t('checkout.pay.copyId'), onPress: copyId } as const;
  const tooMuch = order.totalPaise > MOST_FROM_IMAGE_PAISE;
  const [first, second] = linkLeads ? [byLink, byImage] : [tooMuch ? byId : byImage, byLink];
  const footer = (
    <>
      {upiApp.missing && <Notice tone="warning" message={t('checkout.pay.noApp')} />}
      <Button {...first} />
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
        {tooMuch ? (
          <Text variant="small">
            {t('checkout.pay.tooMuchForImage', { most: formatPaise(MOST_FROM_IMAGE_PAISE) })}
          </Text>
        ) : (
          <Column gap="xs">
            <Text variant="small">{t('checkout.pay.stepSave')}</Text>
            <Text variant="small">{t('checkout.pay.stepScan')}</Text>
          </Column>
        )}
        <QrDrawing
          value={paymentLink(order)}
          label={t('checkout.pay.qr')}
          onDrawn={(svg) => void (drawing.current = svg)}
        />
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
        <Button variant="soft" {...second} />
        {!linkLeads && (
          <Text variant="small" color="muted" align="center">
            {t('checkout.pay.linkMayFail')}
          </Text>
        )}
      </Card>
      <UpiAppSheet {...upiApp} />
    </Screen>
  );
}
