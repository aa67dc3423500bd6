import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockCard } from '@/components/blocking/BlockCard';
import { EmptyState, Notice, PagedList, Screen, StackHeader } from '@/components/ui';
import { useListHiddenSuppliersInfiniteQuery, useUnhideSupplierMutation } from '@/store/api/blocks';
import { formatDate } from '@/utils/dates';

export default function HiddenSuppliers(): ReactElement {
  const { t } = useTranslation();
  const query = useListHiddenSuppliersInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  const [unhide] = useUnhideSupplierMutation();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('trust.hidden.title')} backTo="/profile" />}
    >
      <PagedList
        query={query}
        header={<Notice message={t('trust.hidden.about')} />}
        empty={
          <EmptyState
            icon="eye-off"
            title={t('trust.hidden.none')}
            message={t('trust.hidden.how')}
          />
        }
        renderItem={({ id, name, at }) => (
          <BlockCard
            icon="storefront"
            name={name}
            since={t('trust.hidden.since', { date: formatDate(at) })}
            undo={{
              label: t('trust.hidden.undo'),
              spokenLabel: t('trust.hidden.undoSpoken', { name }),
              onPress: () => unhide({ id }),
            }}
          />
        )}
      />
    </Screen>
  );
}
