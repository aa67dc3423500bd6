import {
  DAY,
  indianDay,
  OUTSIDE,
  type DocumentKind,
  type Shop,
  type SupplierStatus,
  type TrustCheck,
} from '@water/core';
import { t } from 'i18next';
import { formatDate } from './dates';

const WARNING_DAYS = 30;

export type Standing = SupplierStatus | 'expiring' | 'lapsed' | 'ownerErased' | 'outside';

export function standingOf(shop: Shop, now: number): Standing {
  const { status, cityCode, licenceLapsed, fssaiExpiresOn } = shop;
  if (cityCode === OUTSIDE && (status === 'draft' || status === 'approved')) return 'outside';
  if (status === 'suspended' && shop.ownerErased) return 'ownerErased';
  if (status !== 'approved') return status;
  if (licenceLapsed) return 'lapsed';
  const warnUntil = indianDay(new Date(now + WARNING_DAYS * DAY));
  return fssaiExpiresOn && fssaiExpiresOn <= warnUntil ? 'expiring' : status;
}

/** The supplier as it will be if its waiting changes are approved. */
export function asRequested(shop: Shop): Shop {
  return { ...shop, ...shop.requestedChanges };
}

const FACTS = [
  'name',
  'pin',
  'serviceRadiusKm',
  'fssaiNumber',
  'fssaiExpiresOn',
  'labReport',
  'upiId',
] as const;
type Fact = (typeof FACTS)[number];

export function describeFacts(shop: Shop): Record<Fact, string> {
  const { labReport: report, fssaiExpiresOn: expiry } = shop;
  return {
    name: shop.name,
    pin: `${shop.lat.toFixed(5)}, ${shop.lon.toFixed(5)}`,
    serviceRadiusKm: t('approval.km', { km: shop.serviceRadiusKm }),
    fssaiNumber: shop.fssaiNumber ?? t('approval.none'),
    fssaiExpiresOn: expiry ? formatDate(expiry) : t('approval.noExpiry'),
    labReport: report
      ? [report.brand, t('approval.labSummary', { ...report, date: formatDate(report.testedOn) })]
          .filter(Boolean)
          .join(' · ')
      : t('approval.none'),
    upiId: shop.upiId ?? t('approval.none'),
  };
}

export function listChanges(shop: Shop): { fact: Fact; before: string; after: string }[] {
  const [before, after] = [describeFacts(shop), describeFacts(asRequested(shop))];
  return FACTS.filter((fact) => before[fact] !== after[fact]).map((fact) => ({
    fact,
    before: before[fact],
    after: after[fact],
  }));
}

export const approvalSteps = ['details', 'area', 'licence', 'lab'] as const;
export type ApprovalStep = (typeof approvalSteps)[number];

interface StepParts {
  needs: Shop['missing'];
  facts: Fact[];
  paper?: DocumentKind;
  check?: TrustCheck;
}

const PARTS: Record<ApprovalStep, StepParts> = {
  details: { needs: ['addressLine', 'carePhone'], facts: ['name', 'upiId'] },
  area: { needs: [], facts: ['pin', 'serviceRadiusKm'], check: 'address' },
  licence: {
    needs: ['fssaiNumber', 'licencePhoto'],
    facts: ['fssaiNumber', 'fssaiExpiresOn'],
    paper: 'licence',
    check: 'licence',
  },
  lab: {
    needs: ['labReportPhoto'],
    facts: ['labReport'],
    paper: 'lab_report',
    check: 'lab_report',
  },
};

export interface StepProgress {
  step: ApprovalStep;
  state: 'needed' | 'waiting' | 'checked' | 'optional' | 'done';
  missing: Shop['missing'];
}

export function progressOf(shop: Shop): StepProgress[] {
  const changed = listChanges(shop).map(({ fact }) => fact);
  return approvalSteps.map((step) => {
    const { needs, facts, paper, check } = PARTS[step];
    const missing = needs.filter((need) => shop.missing.includes(need));
    const newPhoto = shop.documents.some(
      ({ kind, stage }) => kind === paper && stage === 'requested',
    );
    const state = (): StepProgress['state'] => {
      if (missing.length > 0) return 'needed';
      if (newPhoto || facts.some((fact) => changed.includes(fact))) return 'waiting';
      if (check && shop.checks.includes(check)) return 'checked';
      return step === 'lab' && !shop.labReport ? 'optional' : 'done';
    };
    return { step, state: state(), missing };
  });
}
