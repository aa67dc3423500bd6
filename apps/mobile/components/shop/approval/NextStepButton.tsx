import type { Shop } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useSubmitShopMutation } from '@/store/api/shop';
import { progressOf } from '@/utils/approval';

/** Leads to the first unfinished step, and submits once there is none. */
export function NextStepButton({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const [submit, { isLoading }] = useSubmitShopMutation();
  const step = progressOf(shop).find(({ state }) => state === 'needed')?.step;
  return step ? (
    <Button
      label={t('approval.next', { step: t(`approval.steps.${step}`) })}
      onPress={() => router.push(`/shop/approval/${step}`)}
    />
  ) : (
    <Button
      icon="paper-plane"
      label={shop.status === 'rejected' ? t('approval.resubmit') : t('approval.submit')}
      busy={isLoading}
      onPress={() => submit()}
    />
  );
}
