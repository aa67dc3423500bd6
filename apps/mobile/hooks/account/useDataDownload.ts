import { t } from 'i18next';
import { handOverDataFile } from '@/services/files/data-file';
import { toast } from '@/services/feedback/toast';
import { useFetchMyDataMutation } from '@/store/api/deletion';

export function useDataDownload(): { download: () => Promise<void>; busy: boolean } {
  const [fetchMyData, { isLoading, reset }] = useFetchMyDataMutation();
  const download = async (): Promise<void> => {
    const { data } = await fetchMyData();
    reset();
    if (!data) return;
    await handOverDataFile(JSON.stringify(data, null, 2)).catch(() =>
      toast.error(t('account.downloadFailed')),
    );
  };
  return { download, busy: isLoading };
}
