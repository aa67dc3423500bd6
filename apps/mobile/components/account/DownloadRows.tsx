import type { MyDataForm } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow } from '@/components/ui';
import { toast } from '@/services/feedback/toast';
import { handOverDataFile } from '@/services/files/data-file';
import { useFetchMyDataMutation } from '@/store/api/deletion';

/** For a card: the user's data as a page, and as JSON. */
export function DownloadRows(): ReactElement {
  const { t } = useTranslation();
  const [fetchMyData, { isLoading, reset }] = useFetchMyDataMutation();
  const download = async (form: MyDataForm): Promise<void> => {
    const { data } = await fetchMyData(form);
    reset();
    if (!data) return;
    const text = typeof data === 'string' ? data : JSON.stringify(data, null, 2);
    await handOverDataFile(form, text).catch(() => toast.error(t('account.downloadFailed')));
  };
  const row = (form: MyDataForm): Parameters<typeof ListRow>[0] => ({
    icon: form === 'page' ? 'download' : 'code-slash',
    title: t(`account.download.${form}`),
    subtitle: t(`account.download.${form}Hint`),
    disabled: isLoading,
    onPress: () => download(form),
  });
  return (
    <>
      <ListRow {...row('page')} />
      <Divider />
      <ListRow {...row('json')} />
    </>
  );
}
