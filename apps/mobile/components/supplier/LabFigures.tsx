import {
  daysBetween,
  HOUR,
  indianDay,
  labFaults,
  labLimits,
  labReportLastDay,
  type LabReport,
} from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { formatDate } from '@/utils/dates';
import { Measure } from './Measure';

/** The same for customers and for the shop: each figure beside its limit, and the report's age. */
export function LabFigures({
  report,
  checked,
}: {
  report: LabReport;
  checked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const today = indianDay(new Date(useNow(HOUR)));
  const { brand, lab, testedOn } = report;
  const faults = labFaults(report, today).map((fault) => t(`trust.lab.faults.${fault}`, labLimits));
  const source = [
    t('browse.trust.testedBy', { lab, date: formatDate(testedOn) }),
    !brand && t('trust.lab.noBrand'),
    checked
      ? t('trust.lab.badgeUntil', { date: formatDate(labReportLastDay(report)) })
      : t('browse.trust.ownWord'),
  ];
  return (
    <Card gap="sm" testID="lab-figures">
      <Text variant="strong">{brand ? t('trust.lab.of', { brand }) : t('browse.trust.lab')}</Text>
      <Row align="fill">
        <Measure value={String(report.tds)} label={t('trust.lab.tdsLimit', labLimits)} />
        <Measure value={String(report.ph)} label={t('trust.lab.phLimit', labLimits)} />
      </Row>
      {faults.length > 0 && (
        <Notice tone="warning" message={[...faults, t('trust.lab.noBadge')].join(' ')} />
      )}
      <Text variant="label">
        {t('trust.lab.age', { count: Math.max(0, daysBetween(testedOn, today)) })}
      </Text>
      <Text variant="small" color="muted">
        {source.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}
