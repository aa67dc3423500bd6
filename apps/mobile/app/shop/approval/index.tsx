import { wasApproved } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationProgress } from '@/components/shop/approval/ApplicationProgress';
import { Checklist } from '@/components/shop/approval/Checklist';
import { DeliveryArea } from '@/components/shop/approval/DeliveryArea';
import { GettingReady } from '@/components/shop/approval/GettingReady';
import { History } from '@/components/shop/approval/History';
import { NextStepButton } from '@/components/shop/approval/NextStepButton';
import { RequestedChanges } from '@/components/shop/approval/RequestedChanges';
import { StandingSummary } from '@/components/shop/approval/Standing';
import { Loaded, Screen, Section, StackHeader } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { useGetShopQuery } from '@/store/api/shop';

export default function Approval(): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const query = useGetShopQuery();
  const { data } = query;
  const canSubmit = isOwner && (data?.status === 'draft' || data?.status === 'rejected');
  return (
    <Screen
      header={<StackHeader title={t('approval.title')} backTo="/shop/business" />}
      footer={canSubmit && <NextStepButton shop={data} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(shop) => (
          <>
            <StandingSummary shop={shop}>
              {shop.status === 'draft' && <ApplicationProgress shop={shop} />}
            </StandingSummary>
            {shop.requestedChanges && <RequestedChanges shop={shop} />}
            <Checklist shop={shop} />
            {isOwner && !wasApproved(shop) && <GettingReady />}
            <Section title={t('approval.steps.area')}>
              <DeliveryArea centre={shop} radiusKm={shop.serviceRadiusKm} />
            </Section>
            <History />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
