import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaStep } from '@/components/shop/approval/AreaStep';
import { DetailsStep } from '@/components/shop/approval/DetailsStep';
import { LabStep } from '@/components/shop/approval/LabStep';
import { LicenceStep } from '@/components/shop/approval/LicenceStep';
import { WithShop } from '@/components/shop/WithShop';
import { approvalSteps, asRequested } from '@/utils/approval';

const FORMS = { details: DetailsStep, area: AreaStep, licence: LicenceStep, lab: LabStep };

export default function ApprovalStep(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ step: string }>();
  const step = approvalSteps.find((name) => name === params.step);
  if (!step) return <Redirect href="/shop/approval" />;
  const Form = FORMS[step];
  return (
    <WithShop ownerOnly title={t(`approval.steps.${step}`)}>
      {(shop) => <Form shop={asRequested(shop)} />}
    </WithShop>
  );
}
