import * as Clipboard from 'expo-clipboard';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { QrDrawing } from '@/components/QrDrawing';
import { Button, Card, Loaded, Notice, Screen, StackHeader, Text } from '@/components/ui';
import { linkToSupplier } from '@/services/account/supplier-link';
import { toast } from '@/services/feedback/toast';
import { handOverQrImage } from '@/services/payment/qr-image';
import { useGetShopQuery } from '@/store/api/shop';

export default function ShareShop(): ReactElement {
  const { t } = useTranslation();
  const query = useGetShopQuery();
  const drawing = useRef<Svg>(null);
  const save = async (): Promise<void> => {
    if (!drawing.current) return;
    await handOverQrImage(drawing.current, 'shop-qr-code.png').catch(() =>
      toast.error(t('checkout.pay.notSaved')),
    );
  };
  const copy = async (link: string): Promise<void> => {
    if (await Clipboard.setStringAsync(link)) toast.success(t('trust.share.copied'));
  };
  return (
    <Screen
      header={<StackHeader title={t('trust.share.title')} backTo="/shop/business" />}
      footer={
        query.data && <Button icon="qr-code-outline" label={t('trust.share.save')} onPress={save} />
      }
    >
      <Loaded query={query}>
        {({ id, name, approved, licenceLapsed }) => (
          <>
            {(!approved || licenceLapsed) && (
              <Notice tone="warning" message={t('trust.share.unlisted')} />
            )}
            <Card>
              <Text variant="heading" align="center">
                {name}
              </Text>
              <QrDrawing
                value={linkToSupplier(id)}
                label={t('trust.share.qr')}
                onDrawn={(svg) => void (drawing.current = svg)}
              />
              <Text variant="small">{t('trust.share.how')}</Text>
              <Text variant="caption" color="muted" selectable testID="shop-link">
                {linkToSupplier(id)}
              </Text>
              <Button
                compact
                variant="soft"
                icon="copy-outline"
                label={t('trust.share.copy')}
                onPress={() => copy(linkToSupplier(id))}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
