import type { api, Input } from '@water/core';
import { t } from 'i18next';
import { confirm } from '@/services/feedback/dialogs';
import { useCountTouchedSchedulesMutation } from '@/store/api/schedules';
import { useGetShopQuery } from '@/store/api/shop';

type Edit = Input<typeof api.countTouchedSchedules>;

/** Returns a check to await before an edit is saved. It asks only if schedules would be touched. */
export function useScheduleWarning(): (edit: Edit) => Promise<boolean> {
  const shop = useGetShopQuery().data;
  const [countTouched] = useCountTouchedSchedulesMutation();
  return async (edit) => {
    if (!shop?.deliveryWindows.length) return true;
    const { data } = await countTouched(edit);
    if (!data?.count) return data !== undefined;
    return confirm({
      title: t('schedules.touched.title', { count: data.count }),
      message: t('schedules.touched.message'),
      confirmLabel: t('common.continue'),
    });
  };
}
