import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components/ui';
import type { UpiApp } from '@/services/payment/upi';

interface Props {
  choices: UpiApp[];
  choose: (app?: UpiApp) => unknown;
  dismiss: () => void;
}

export function UpiAppSheet({ choices, choose, dismiss }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (choices.length === 0) return null;
  return (
    <Sheet open title={t('checkout.pay.openApp')} onClose={dismiss}>
      {choices.map((app) => (
        <ListRow key={app.name} icon="wallet" title={app.name} onPress={() => choose(app)} />
      ))}
      <ListRow icon="apps" title={t('checkout.pay.otherApp')} onPress={() => choose()} />
    </Sheet>
  );
}
