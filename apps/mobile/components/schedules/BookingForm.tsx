import { skipToken } from '@reduxjs/toolkit/query';
import { bookableDays, formatPaise, isLiveSchedule, MINUTE, type Span } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryAddress } from '@/components/checkout/DeliveryAddress';
import { Button, Loaded, Notice, Screen, StackHeader, Text } from '@/components/ui';
import { useDoorstep } from '@/hooks/addresses/useDoorstep';
import { useCart } from '@/hooks/checkout/useCart';
import { useNow } from '@/hooks/state/useNow';
import { useAppDispatch } from '@/hooks/state/useStore';
import { toast } from '@/services/feedback/toast';
import {
  useListSchedulesInfiniteQuery,
  useQuoteScheduleQuery,
  useRequestScheduleMutation,
} from '@/store/api/schedules';
import { useGetSupplierQuery } from '@/store/api/suppliers';
import { cartOrdered, type CartSupplier } from '@/store/slices/cart';
import { asFailure } from '@/utils/failures';
import { scheduleHref } from '@/utils/schedules';
import { DayChoice, Question, type Repeat, RepeatChoice, WindowChoice } from './Choices';
import { PricedBasket } from './PricedBasket';

function AlreadyBooked({ supplierId }: { supplierId: string }): ReactElement | null {
  const { t } = useTranslation();
  const mine = useListSchedulesInfiniteQuery({}).data?.pages[0]?.items;
  if (!mine?.some((each) => each.supplierId === supplierId && isLiveSchedule(each))) return null;
  return (
    <Notice message={t('schedules.book.already')}>
      <Button
        compact
        variant="outline"
        label={t('schedules.mine')}
        onPress={() => router.push('/schedules')}
      />
    </Notice>
  );
}

interface Props {
  supplier: CartSupplier;
  kind: Repeat['kind'];
}

export function BookingForm({ supplier, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { doorstep } = useDoorstep();
  const items = useCart().lines.map(({ productId, qty }) => ({ productId, qty }));
  const addressId = doorstep?.address?.id;
  const basket = addressId ? { supplierId: supplier.id, addressId, items } : undefined;
  const pricing = useQuoteScheduleQuery(basket ?? skipToken, { refetchOnMountOrArgChange: true });
  const page = useGetSupplierQuery({ id: supplier.id });
  const [request, { isLoading }] = useRequestScheduleMutation();
  // One key for the whole visit: after a lost reply, no second try can make a second schedule.
  const [retryKey] = useState(randomUUID);
  const [repeat, setRepeat] = useState<Repeat>({ kind, everyDays: 2, weekdays: [] });
  const [chosenWindow, setWindow] = useState<Span>();
  const [chosenDay, setDay] = useState<string>();
  const now = new Date(useNow(MINUTE));

  const window = chosenWindow ?? page.currentData?.deliveryWindows[0];
  const days = window ? bookableDays(window, now) : [];
  const firstDay = days.find((day) => day === chosenDay) ?? days[0];
  const total = pricing.error ? undefined : pricing.currentData?.totalPaise;
  const noWeekday = repeat.kind === 'weekdays' && repeat.weekdays.length === 0;

  const send = async (): Promise<void> => {
    if (!basket || !window || !firstDay || total === undefined) return;
    const { data, error } = await request({
      ...basket,
      window,
      firstDay,
      everyDays: repeat.kind === 'days' ? repeat.everyDays : null,
      weekdays: repeat.kind === 'weekdays' ? repeat.weekdays : null,
      expectedTotalPaise: total,
      retryKey,
    });
    if (!data && asFailure(error).code !== 'retry_key_reused') return;
    if (!data) toast.error(t('schedules.book.sentEarlier'));
    router.replace(data ? scheduleHref('customer', data.id) : '/schedules');
    dispatch(cartOrdered());
  };

  const dayLabel = t(repeat.kind === 'once' ? 'schedules.book.day' : 'schedules.book.firstDay');
  const footer = (
    <>
      {noWeekday && (
        <Text variant="small" color="warning" align="center">
          {t('schedules.book.noWeekday')}
        </Text>
      )}
      <Button
        label={[
          t('schedules.book.send'),
          ...(total === undefined ? [] : [formatPaise(total)]),
        ].join(' · ')}
        busy={isLoading}
        disabled={total === undefined || !firstDay || noWeekday}
        onPress={send}
      />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader title={t('schedules.book.title')} subtitle={supplier.name} backTo="/cart" />
      }
      footer={footer}
    >
      <AlreadyBooked supplierId={supplier.id} />
      <RepeatChoice value={repeat} onChange={setRepeat} />
      <Loaded query={page}>
        {({ deliveryWindows }) => (
          <>
            <WindowChoice offered={deliveryWindows} value={window} onChange={setWindow} />
            <Question title={dayLabel}>
              <DayChoice label={dayLabel} offered={days} value={firstDay} onChange={setDay} />
            </Question>
          </>
        )}
      </Loaded>
      <DeliveryAddress doorstep={doorstep} />
      {basket && <PricedBasket query={pricing} />}
    </Screen>
  );
}
