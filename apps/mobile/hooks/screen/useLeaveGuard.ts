import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirm } from '@/services/feedback/dialogs';

/** Asks before unsaved input is lost. Call the returned function after a save, before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      allowed.current ||
      (await confirm({
        title: t('common.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    allowed.current = true;
  };
}
