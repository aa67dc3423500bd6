import { wasApproved, type Shop } from '@water/core';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabFigures } from '@/components/supplier/LabFigures';
import { Card, Divider, ListRow, Pill, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { asRequested, describeFacts, progressOf } from '@/utils/approval';

const ICONS = { details: 'storefront', area: 'map', licence: 'ribbon', lab: 'flask' } as const;
const STATE_LOOKS = {
  needed: { tone: 'warning' },
  waiting: { tone: 'warning', icon: 'hourglass-outline' },
  checked: { tone: 'success', icon: 'shield-checkmark' },
  optional: { tone: 'neutral' },
  done: { tone: 'success', icon: 'checkmark' },
} as const;

export function Checklist({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const facts = describeFacts(shop);
  const { labReport } = asRequested(shop);
  const summaries = {
    details: shop.addressLine ?? undefined,
    area: t('approval.area.summary', { km: shop.serviceRadiusKm }),
    licence: `${facts.fssaiNumber} · ${facts.fssaiExpiresOn}`,
    lab: shop.labReport ? facts.labReport : undefined,
  };
  return (
    <Section title={wasApproved(shop) ? t('approval.onFile') : t('approval.application')}>
      <Card>
        {progressOf(shop).map(({ step, state, missing }, index) => {
          const things = missing.map((thing) => t(`approval.missing.${thing}`)).join(', ');
          return (
            <Fragment key={step}>
              {index > 0 && <Divider />}
              <ListRow
                icon={ICONS[step]}
                title={t(`approval.steps.${step}`)}
                subtitle={things ? t('approval.stillNeeded', { things }) : summaries[step]}
                status={<Pill {...STATE_LOOKS[state]} label={t(`approval.state.${state}`)} />}
                onPress={isOwner ? () => router.push(`/shop/approval/${step}`) : undefined}
              />
            </Fragment>
          );
        })}
        {!isOwner && (
          <Text variant="small" color="muted">
            {t('approval.ownerOnly')}
          </Text>
        )}
      </Card>
      {labReport && (
        <LabFigures
          report={labReport}
          checked={shop.checks.includes('lab_report') && labReport === shop.labReport}
        />
      )}
    </Section>
  );
}
