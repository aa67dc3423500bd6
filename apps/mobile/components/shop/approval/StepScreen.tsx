import { wasApproved, type Shop } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, StackHeader } from '@/components/ui';
import type { ApprovalStep } from '@/utils/approval';

export const APPROVAL = '/shop/approval';

interface Props {
  step: ApprovalStep;
  shop: Shop;
  footer: ReactNode;
  children: ReactNode;
}

/** Frames one step's form, keeping in view what the admin asked for. */
export function StepScreen({ step, shop, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeader title={t(`approval.steps.${step}`)} backTo={APPROVAL} />}
      footer={footer}
    >
      {shop.status === 'rejected' && shop.statusReason ? (
        <Notice tone="warning" title={t('approval.reason')} message={shop.statusReason} />
      ) : null}
      {wasApproved(shop) && (
        <Notice message={step === 'details' ? t('approval.vettedDetails') : t('approval.vetted')} />
      )}
      {children}
    </Screen>
  );
}
