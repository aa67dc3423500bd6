import type { api, Input } from '@water/core';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { useUpdateShopMutation } from '@/store/api/shop';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';

type Edit = Input<typeof api.updateShop>;

/** Guards a form's unsaved input, and returns the way to save it and go back. */
export function useShopSave(unsaved: boolean, backTo: Href): (edit: Edit) => Promise<void> {
  const [update] = useUpdateShopMutation();
  const allowLeaving = useLeaveGuard(unsaved);
  const goBack = useGoBack(backTo);
  return async (edit) => {
    const { data } = await update(edit);
    if (!data) return;
    const waits = Object.keys(data.requestedChanges ?? {}).some((name) => name in edit);
    toast.success(waits ? t('approval.sent') : t('business.saved'));
    haptics.success();
    allowLeaving();
    goBack();
  };
}
