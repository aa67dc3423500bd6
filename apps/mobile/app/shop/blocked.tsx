import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockCard } from '@/components/blocking/BlockCard';
import { EmptyState, PagedList, Screen, StackHeader } from '@/components/ui';
import {
  useListBlockedCustomersInfiniteQuery,
  useUnblockCustomerMutation,
} from '@/store/api/blocks';
import { formatDate } from '@/utils/dates';

export default function BlockedCustomers(): ReactElement {
  const { t } = useTranslation();
  const query = useListBlockedCustomersInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  const [unblock] = useUnblockCustomerMutation();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('trust.blocked.title')} backTo="/shop/business" />}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState icon="ban" title={t('trust.blocked.none')} message={t('trust.blocked.how')} />
        }
        renderItem={({ id, name, orderNumber, at }) => (
          <BlockCard
            icon="person"
            name={name || t('browse.reviews.someone')}
            since={t('trust.blocked.since', { number: orderNumber, date: formatDate(at) })}
            undo={{
              label: t('trust.blocked.undo'),
              spokenLabel: t('trust.blocked.undoSpoken', { name }),
              onPress: () => unblock({ id }),
            }}
          />
        )}
      />
    </Screen>
  );
}
