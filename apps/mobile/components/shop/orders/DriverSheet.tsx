import { formatPhone } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, Loaded, Notice, Pill, Sheet } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { useAssignDriverMutation } from '@/store/api/shop-orders';
import { useListTeamQuery } from '@/store/api/team';
import { describeLoad } from '@/utils/shop-orders';
import { FailureNotice } from '../FailureNotice';
import type { OrderSheetProps } from './sheet-props';

export function DriverSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const query = useListTeamQuery({ role: 'driver' });
  const [assign, { error, isLoading }] = useAssignDriverMutation();
  const choose = async (driverId: string): Promise<void> => {
    if ((await assign({ id: order.id, driverId })).data) onDone();
  };
  const invite = (): void => {
    onClose();
    router.push('/shop/team');
  };
  return (
    <Sheet open title={t('shop.driver.title', { number: order.number })} onClose={onClose}>
      {order.codeLocked && <Notice icon="lock-closed" message={t('shop.driver.staysLocked')} />}
      <Loaded query={query}>
        {(drivers) =>
          drivers.length === 0 ? (
            <EmptyState
              icon="bicycle"
              title={t('shop.driver.none')}
              message={t('shop.driver.noneHint')}
              action={isOwner ? { label: t('shop.driver.invite'), onPress: invite } : undefined}
            />
          ) : (
            drivers.map(({ id, name, phone, openOrders }) => (
              <ListRow
                key={id}
                icon="bicycle"
                title={name || formatPhone(phone)}
                subtitle={id === order.driverId ? t('shop.driver.current') : undefined}
                status={
                  <Pill tone={openOrders ? 'info' : 'success'} label={describeLoad(openOrders)} />
                }
                disabled={isLoading || id === order.driverId}
                onPress={() => choose(id)}
              />
            ))
          )
        }
      </Loaded>
      <FailureNotice error={error} />
    </Sheet>
  );
}
