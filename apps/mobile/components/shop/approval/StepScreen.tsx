import { wasApproved, type Shop } from '@water/core';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, StackHeader } from '@/components/ui';
import type { ApprovalStep } from '@/utils/approval';
import { describeReason } from '@/utils/reasons';

export const APPROVAL = '/shop/approval';

interface Props {
  step: ApprovalStep;
  shop: Shop;
  form: {
    AppForm: ComponentType<{ children?: ReactNode }>;
    Submit: ComponentType<{ label: string }>;
  };
  children: ReactNode;
}

/** Frames one step's form, keeping in view what the admin asked for. */
export function StepScreen({ step, shop, form, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <form.AppForm>
      <Screen
        header={<StackHeader title={t(`approval.steps.${step}`)} backTo={APPROVAL} />}
        footer={<form.Submit label={t('common.save')} />}
      >
        {shop.status === 'rejected' && shop.statusReason ? (
          <Notice
            tone="warning"
            title={t('approval.reason')}
            message={describeReason(shop.statusReason)}
          />
        ) : null}
        {wasApproved(shop) && (
          <Notice
            message={step === 'details' ? t('approval.vettedDetails') : t('approval.vetted')}
          />
        )}
        {children}
      </Screen>
    </form.AppForm>
  );
}
