import { formatPhone } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, ListRow, Loaded, Notice, Pill, Sheet } from '@/components/ui';
import { useAssignDriverMutation } from '@/store/api/shop-orders';
import { useListTeamQuery } from '@/store/api/team';
import { describeLoad } from '@/utils/shop-orders';
import { NoDrivers } from '../team/NoDrivers';
import type { OrderSheetProps } from './sheet-props';

export function DriverSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useListTeamQuery({ role: 'driver' });
  const [assign, { error, isLoading }] = useAssignDriverMutation();
  const choose = async (driverId: string): Promise<void> => {
    if ((await assign({ id: order.id, driverId })).data) onDone();
  };
  return (
    <Sheet open title={t('shop.driver.title', { number: order.number })} onClose={onClose}>
      {order.codeLocked && <Notice icon="lock-closed" message={t('shop.driver.staysLocked')} />}
      <Loaded query={query}>
        {(drivers) =>
          drivers.every(({ id }) => id === order.driverId) ? (
            <NoDrivers noOther={drivers.length > 0} onLeave={onClose} />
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
                disabled={isLoading}
                onPress={id === order.driverId ? undefined : () => choose(id)}
              />
            ))
          )
        }
      </Loaded>
      <FailureNotice error={error} />
    </Sheet>
  );
}
