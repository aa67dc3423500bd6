import {
  type DocumentKind,
  type Shop,
  type TrustCheck,
  trustChecks,
  indianDay,
  labFaults,
  labFaultWords,
} from '@water/core';
import { invalidInput, Refusal } from '../../platform/refusal';
import type { SupplierRow } from '../suppliers/tables';
import type { Paper } from './documents';

type Checks = SupplierRow['checks'];
type Profile = Pick<SupplierRow, 'addressLine' | 'carePhone' | 'fssaiNumber' | 'labReport'>;

/** The fields that each badge vouches for. It needs the first, and lasts until any of them changes. */
const vouchedFields = {
  licence: ['fssaiNumber', 'fssaiExpiresOn'],
  lab_report: ['labReport'],
  address: ['addressLine', 'lat', 'lon'],
  upi: ['upiId'],
} as const satisfies Record<TrustCheck, (keyof SupplierRow)[]>;

/** What a supplier must still give before an admin can look at it. */
export function missingFrom(profile: Profile, papers: Paper[]): Shop['missing'] {
  const lacks = (kind: DocumentKind): boolean => !papers.some((paper) => paper.kind === kind);
  const gaps: Record<Shop['missing'][number], boolean> = {
    addressLine: !profile.addressLine,
    carePhone: !profile.carePhone,
    fssaiNumber: !profile.fssaiNumber,
    licencePhoto: lacks('licence'),
    labReportPhoto: profile.labReport !== null && lacks('lab_report'),
  };
  return (Object.keys(gaps) as Shop['missing']).filter((gap) => gaps[gap]);
}

export function requireComplete(profile: Profile, papers: Paper[]): void {
  const missing = missingFrom(profile, papers);
  if (missing.length === 0) return;
  throw new Refusal('profile_incomplete', `Still needed: ${missing.join(', ')}`, { missing });
}

/** The badges that an admin's ticks give. */
export function tick(supplier: SupplierRow, ticked: TrustCheck[], now: Date): Checks {
  const empty = ticked.find((check) => supplier[vouchedFields[check][0]] === null);
  if (empty) throw invalidInput('checks', `has ${empty}, but the supplier gave none to check`);
  const report = ticked.includes('lab_report') && supplier.labReport;
  const [fault] = report ? labFaults(report, indianDay(now)) : [];
  if (fault) throw invalidInput('checks', `has lab_report, but ${labFaultWords[fault]}`);
  return Object.fromEntries(ticked.map((check) => [check, now.toISOString()]));
}

/** The badges that outlive a change to these fields and photos. */
export function checksAfter(checks: Checks, changed: object, photos: DocumentKind[] = []): Checks {
  const kept = trustChecks.filter(
    (check) =>
      check in checks &&
      !photos.some((kind) => kind === check) &&
      !vouchedFields[check].some((name) => name in changed),
  );
  return Object.fromEntries(kept.map((check) => [check, checks[check]]));
}
