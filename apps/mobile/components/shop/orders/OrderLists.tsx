import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  Loaded,
  Notice,
  PagedList,
  Row,
  Sheet,
  Text,
  TitleRow,
  useCardList,
} from '@/components/ui';
import { useWorkload } from '@/hooks/shop/useWorkload';
import { useListOrdersInfiniteQuery } from '@/store/api/orders';
import { NoActiveOrders } from './NoActiveOrders';
import { ShopOrderCard } from './ShopOrderCard';
import { formatPhone } from '@water/core';
import { useListTeamQuery } from '@/store/api/team';
import { mayTake } from '@/utils/shop-orders';
import { DayPicker } from '../DayPicker';
import { TakeBar } from './TakeBar';
import { useToday } from '@/hooks/state/useToday';

const GROUPS = ['toDo', 'underWay', 'disputed', 'settling'] as const;

interface Props {
  header: ReactElement;
  /** Shows the other list. */
  onSwitch: () => void;
}

export function ActiveOrders({ header, onSwitch }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useWorkload();
  const list = useCardList(query.refetch);
  const sections = GROUPS.map((key) => ({ key, data: query.currentData?.[key] ?? [] }));
  // Ids as of the tap, so that an order which comes in meanwhile is never accepted unseen.
  const [ticked, setTicked] = useState<string[]>();
  const [refusals, setRefusals] = useState<string[]>([]);
  const takeable = query.currentData?.toDo.filter(mayTake) ?? [];
  const toggle = useCallback(
    (id: string) =>
      setTicked((ids = []) => (ids.includes(id) ? ids.filter((it) => it !== id) : [...ids, id])),
    [],
  );
  const end = (lines: string[]): void => {
    setTicked(undefined);
    setRefusals(lines);
  };
  const selectAll = !ticked && takeable.length > 1 && (
    <Button
      compact
      variant="soft"
      label={t('round.take.selectAll')}
      onPress={() => setTicked(takeable.map(({ id }) => id))}
    />
  );
  return (
    <>
      <SectionList
        {...list}
        sections={sections.filter(({ data }) => data.length > 0)}
        extraData={ticked}
        renderItem={({ item }) => (
          <ShopOrderCard
            order={item}
            withActions
            ticked={mayTake(item) ? ticked?.includes(item.id) : undefined}
            onTick={toggle}
          />
        )}
        renderSectionHeader={({ section: { key, data } }) => (
          <TitleRow aside={key === 'toDo' && selectAll}>
            <Text variant="heading">{t(`shop.groups.${key}`, { number: data.length })}</Text>
          </TitleRow>
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Loaded query={query}>{() => <NoActiveOrders onSeePast={onSwitch} />}</Loaded>
        }
        windowSize={9}
      />
      {ticked && <TakeBar orders={takeable.filter(({ id }) => ticked.includes(id))} onEnd={end} />}
      <Sheet open={refusals.length > 0} title={t('round.take.refused')} onClose={() => end([])}>
        {refusals.map((line) => (
          <Notice key={line} tone="warning" message={line} />
        ))}
      </Sheet>
    </>
  );
}

export function PastOrders({ header, onSwitch }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useState<string>();
  const [driverId, setDriverId] = useState<string>();
  const drivers = useListTeamQuery({ role: 'driver' }).data ?? [];
  const filters = (
    <Column gap="xs">
      {header}
      <Row wrap>
        <Chip
          icon="calendar-outline"
          label={t('round.days.oneDay')}
          selected={day !== undefined}
          onPress={() => setDay(day ? undefined : today)}
        />
        {drivers.map(({ id, name, phone }) => (
          <Chip
            key={id}
            label={name || formatPhone(phone)}
            selected={id === driverId}
            onPress={() => setDriverId(id === driverId ? undefined : id)}
          />
        ))}
      </Row>
      {day && <DayPicker day={day} onChange={setDay} />}
    </Column>
  );
  return (
    <PagedList
      query={useListOrdersInfiniteQuery({ view: 'closed', day, driverId })}
      header={filters}
      renderItem={(order) => <ShopOrderCard order={order} />}
      empty={
        <EmptyState
          icon="archive"
          title={t(day || driverId ? 'round.days.noMatch' : 'shop.noPast')}
          message={t('shop.noPastHint')}
          action={{ label: t('shop.seeActive'), onPress: onSwitch }}
        />
      }
    />
  );
}
