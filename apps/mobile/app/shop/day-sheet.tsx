import type { DriverDay } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DriverDayCard } from '@/components/shop/count/DriverDayCard';
import { HandoverSheet } from '@/components/shop/count/HandoverSheet';
import { DayPicker } from '@/components/shop/DayPicker';
import { Button, EmptyState, Loaded, Screen, StackHeader } from '@/components/ui';
import { useToday } from '@/hooks/state/useToday';
import { toast } from '@/services/feedback/toast';
import { handOverDataFile } from '@/services/files/data-file';
import { useFetchDaySheetFileMutation, useGetDaySheetQuery } from '@/store/api/cans-and-cash';

/** Decoding the reply drops it, and Excel needs it to read Hindi. */
const BYTE_ORDER_MARK = '\uFEFF';

export default function DaySheet(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [day = today, setDay] = useState<string>();
  const [handing, setHanding] = useState<DriverDay>();
  const query = useGetDaySheetQuery({ day }, { refetchOnMountOrArgChange: true });
  const [fetchFile, { isLoading }] = useFetchDaySheetFileMutation();
  const download = async (): Promise<void> => {
    const { data } = await fetchFile({ day });
    if (typeof data !== 'string') return;
    await handOverDataFile('daySheet', BYTE_ORDER_MARK + data.trimStart()).catch(() =>
      toast.error(t('account.downloadFailed')),
    );
  };
  return (
    <Screen
      header={<StackHeader title={t('cans.sheet.title')} backTo="/shop/business" />}
      onRefresh={query.refetch}
    >
      <DayPicker day={day} onChange={setDay} />
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="bicycle"
              title={t('shop.driver.none')}
              message={t('cans.sheet.noDrivers')}
            />
          ) : (
            <>
              {items.map((line) => (
                <DriverDayCard
                  key={line.driverId}
                  line={line}
                  onHandover={day === today ? () => setHanding(line) : undefined}
                />
              ))}
              <Button
                variant="outline"
                icon="download"
                label={t('cans.sheet.csv')}
                busy={isLoading}
                onPress={download}
              />
            </>
          )
        }
      </Loaded>
      {handing && <HandoverSheet line={handing} onClose={() => setHanding(undefined)} />}
    </Screen>
  );
}
