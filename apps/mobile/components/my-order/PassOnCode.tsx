import { formatPaise, type Order } from '@water/core';
import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { LANGUAGE_OPTIONS } from '@/components/LanguageSwitch';
import { Button, Card, ChoiceGroup, Screen, Text } from '@/components/ui';
import { currentLanguage } from '@/services/account/language';
import { toast } from '@/services/feedback/toast';
import { CodeDigits } from './CodeDigits';

interface Props {
  header: ReactNode;
  order: Order;
  code: string;
}

/** For whoever opens the door. The message leaves from the customer's own phone, and never through the server. */
export function PassOnCode({ header, order, code }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useState(currentLanguage);
  const theirs = i18n.getFixedT(language);
  const coming = theirs('door.waterComing', { shop: order.supplierName });
  const rule = theirs('door.onlyOnceIn');
  const cash =
    order.paymentMethod === 'cash' &&
    theirs('door.payCash', { total: formatPaise(order.totalPaise) });
  const payment = order.paymentStatus === 'paid' ? theirs('door.payNothing') : cash;
  const message = [coming, theirs('door.codeIs', { code }), rule, payment]
    .filter(Boolean)
    .join('\n');

  const copy = async (): Promise<void> => {
    if (await Clipboard.setStringAsync(message)) toast.success(t('door.copied'));
  };
  // A desktop browser has nothing to share with. Backing out of a browser's sheet rejects too.
  const send = (): Promise<unknown> =>
    Share.share({ message }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(),
    );

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button compact variant="soft" icon="copy" label={t('door.copyMessage')} onPress={copy} />
          <Button icon="share-social" label={t('door.sendMessage')} onPress={send} />
        </>
      }
    >
      <ChoiceGroup
        variant="chips"
        label={t('door.theirLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <Card testID="for-the-door">
        <Text align="center">{coming}</Text>
        <CodeDigits code={code} />
        <Text variant="title" align="center">
          {rule}
        </Text>
        {payment ? (
          <Text variant="heading" color="brand" align="center">
            {payment}
          </Text>
        ) : null}
      </Card>
      <Text variant="small" color="muted">
        {t('door.someoneElseHint')}
      </Text>
    </Screen>
  );
}
