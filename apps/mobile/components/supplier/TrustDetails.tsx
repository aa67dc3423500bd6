import { trustChecks, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { LabFigures } from './LabFigures';
import { TrackRecord } from './TrackRecord';

interface Props {
  supplier: SupplierPage;
}

/** Only what an admin ticked is called checked; the rest is shown as the supplier's own word. */
export function TrustDetails({ supplier }: Props): ReactElement {
  const { labReport, checks } = supplier;
  return (
    <Column>
      <Checks supplier={supplier} />
      {labReport && <LabFigures report={labReport} checked={checks.includes('lab_report')} />}
      <TrackRecord trackRecord={supplier.trackRecord} />
    </Column>
  );
}

function Checks({ supplier }: Props): ReactElement {
  const { t } = useTranslation();
  const { checkDates, fssaiNumber, fssaiExpiresOn } = supplier;
  return (
    <Card testID="checks">
      {trustChecks.map((check) => {
        const checkedAt = checkDates.find((done) => done.check === check)?.checkedAt;
        if (check === 'upi' && !supplier.acceptsUpi) return null;
        return (
          <Row key={check} gap="md" align="start">
            <Icon
              name={checkedAt ? 'shield-checkmark' : 'remove-circle-outline'}
              size="lg"
              color={checkedAt ? 'success' : 'outline'}
            />
            <Column gap="none" grow>
              <Text variant="strong">{t(`browse.checks.${check}.title`)}</Text>
              {check === 'licence' && (
                <Text variant="small" selectable>
                  {fssaiExpiresOn
                    ? t('browse.trust.validUntil', {
                        fssaiNumber,
                        date: formatDate(fssaiExpiresOn),
                      })
                    : t('browse.trust.number', { fssaiNumber })}
                </Text>
              )}
              <Text variant="small" color={checkedAt ? 'success' : 'muted'}>
                {checkedAt
                  ? t('browse.trust.checkedOn', { date: formatDate(checkedAt) })
                  : t('browse.trust.notChecked')}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
