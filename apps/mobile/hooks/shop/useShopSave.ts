import type { api, Input, Shop } from '@water/core';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { useUpdateShopMutation, useUploadDocumentMutation } from '@/store/api/shop';
import { useEditSave } from '@/hooks/screen/useEditSave';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { describeShop } from '@/utils/shop-fields';
import { useScheduleWarning } from './useScheduleWarning';

type Fields = Input<typeof api.updateShop>;
export type NewPaper = Input<typeof api.uploadDocument>;

/** Guards a form's unsaved input, and returns the way to save it and go back. */
export function useShopSave(
  shop: Shop,
  unsaved: boolean,
  backTo: Href,
): (fields: Fields, paper?: NewPaper) => Promise<void> {
  const [update] = useUpdateShopMutation();
  const [upload] = useUploadDocumentMutation();
  const saveEdits = useEditSave<Fields, Shop>(shop, describeShop);
  const allowLeaving = useLeaveGuard(unsaved);
  const goBack = useGoBack(backTo);
  const mayTouchSchedules = useScheduleWarning();
  return async (fields, paper) => {
    if (!(await mayTouchSchedules(fields))) return;
    let sent: Fields = {};
    const edited = await saveEdits(fields, (edit) => update((sent = edit)));
    // The photo goes last, so that backing out of a conflict sends none.
    const saved = edited && paper ? (await upload(paper)).data : edited;
    if (!saved) return;
    const waiting = saved.requestedChanges;
    const waits = waiting && (paper || Object.keys(waiting).some((name) => name in sent));
    toast.success(waits ? t('approval.sent') : t('business.saved'));
    haptics.success();
    allowLeaving();
    goBack();
  };
}
