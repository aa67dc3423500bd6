import { labLimits, trustChecks, type SupplierPage } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, type IconName, Row, Sheet, Text, TitleRow } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { formatRate } from '@/utils/suppliers';
import { TrustDetails } from './TrustDetails';

/** Sits on top of the products, a line to a fact. A tap shows each in full. */
export function Trust({ supplier }: { supplier: SupplierPage }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { checks, checkDates, fssaiNumber, labReport, trackRecord, acceptsUpi } = supplier;
  const figures = {
    licence: t('browse.trust.number', { fssaiNumber }),
    lab_report:
      labReport &&
      [
        labReport.brand,
        t('browse.trust.figures', { ...labLimits, most: labLimits.tds, ...labReport }),
      ]
        .filter(Boolean)
        .join(' · '),
    address: null,
    upi: null,
  };
  const shown = trustChecks.filter((check) => check !== 'upi' || acceptsUpi);
  const unchecked = shown.filter((check) => !checks.includes(check));
  return (
    <>
      <Card gap="xs" testID="trust" onPress={() => setOpen(true)}>
        <Row>
          <Text variant="strong" color="brand" grow>
            {t('browse.trust.title')}
          </Text>
          <Icon name="chevron-forward" color="outline" />
        </Row>
        {checkDates
          .filter(({ check }) => shown.includes(check))
          .map(({ check, checkedAt }) => (
            <Fact
              key={check}
              icon="shield-checkmark"
              vouched
              text={t(`browse.checks.${check}.title`)}
              aside={formatDate(checkedAt)}
              detail={figures[check]}
            />
          ))}
        {trackRecord && (
          <Fact
            icon="bicycle"
            text={t('browse.trust.delivered', {
              rate: formatRate(trackRecord.completionRate),
              orders: trackRecord.orders,
            })}
          />
        )}
        {trackRecord && trackRecord.problemRate > 0 && (
          <Fact
            icon="flag-outline"
            text={t('problems.record.line', { rate: formatRate(trackRecord.problemRate) })}
          />
        )}
        {unchecked.length > 0 && (
          <Fact
            icon="remove-circle-outline"
            text={t('browse.trust.unchecked', {
              checks: unchecked.map((check) => t(`browse.checks.${check}.badge`)).join(', '),
            })}
          />
        )}
      </Card>
      <Sheet open={open} title={t('browse.trust.title')} onClose={() => setOpen(false)}>
        <TrustDetails supplier={supplier} />
      </Sheet>
    </>
  );
}

interface FactProps {
  icon: IconName;
  /** An admin ticked it. */
  vouched?: boolean;
  text: string;
  aside?: string;
  detail?: string | null;
}

function Fact({ icon, vouched, text, aside, detail }: FactProps): ReactElement {
  const quiet = (words: string | null | undefined): ReactElement | null =>
    words ? (
      <Text variant="caption" color="muted">
        {words}
      </Text>
    ) : null;
  return (
    <Row align="start">
      <Icon name={icon} color={vouched ? 'success' : 'muted'} />
      <Column gap="none" grow>
        <TitleRow aside={quiet(aside)}>
          <Text variant={vouched ? 'label' : 'small'}>{text}</Text>
        </TitleRow>
        {quiet(detail)}
      </Column>
    </Row>
  );
}
