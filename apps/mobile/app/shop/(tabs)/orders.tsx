import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsOffNotice } from '@/components/inbox/AlertsOffNotice';
import { InboxBell } from '@/components/inbox/InboxBell';
import { StandingNotice } from '@/components/shop/approval/Standing';
import { OpenSwitch } from '@/components/shop/orders/OpenSwitch';
import { ActiveOrders, PastOrders } from '@/components/shop/orders/OrderLists';
import { PlanLink } from '@/components/shop/schedules/Plan';
import { ChoiceGroup, Column, Screen, TabHeader } from '@/components/ui';
import { useGetShopQuery } from '@/store/api/shop';

const VIEWS = ['active', 'past'] as const;

export default function Orders(): ReactElement {
  const { t } = useTranslation();
  const shop = useGetShopQuery().data;
  const [view, setView] = useState<(typeof VIEWS)[number]>('active');
  const header = (
    <Column gap="sm">
      {shop && <StandingNotice onlyProblems shop={shop} />}
      {shop?.approved && !shop.licenceLapsed && <OpenSwitch shop={shop} />}
      <AlertsOffNotice forShop />
      {shop && shop.deliveryWindows.length > 0 && <PlanLink />}
      <ChoiceGroup
        variant="chips"
        label={t('shop.show')}
        options={VIEWS.map((value) => ({ value, label: t(`shop.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </Column>
  );
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader title={t('common.tabs.orders')} subtitle={shop?.name} actions={<InboxBell />} />
      }
    >
      {view === 'active' ? (
        <ActiveOrders header={header} onSwitch={() => setView('past')} />
      ) : (
        <PastOrders header={header} onSwitch={() => setView('active')} />
      )}
    </Screen>
  );
}
