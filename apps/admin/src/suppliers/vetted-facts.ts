import {
  daysBetween,
  indianDay,
  labFaults,
  labFaultWords,
  labLimits,
  type LabReport,
} from '@water/core';
import type { SupplierFile } from '@water/core/admin';
import { formatDay } from '../parts/format';

/** Empty for a report that can be ticked. */
export function whyNoLabBadge(report: LabReport): string {
  return labFaults(report, indianDay(new Date()))
    .map((fault) => labFaultWords[fault])
    .join(', and ');
}

function describeReport({ brand, lab, testedOn, tds, ph }: LabReport): string {
  const age = daysBetween(testedOn, indianDay(new Date()));
  return `${brand ?? 'No brand named'}, by ${lab}, ${formatDay(testedOn)} (${age} ${age === 1 ? 'day' : 'days'} old): TDS ${tds} (limit ${labLimits.tds}), pH ${ph} (limit ${labLimits.leastPh} to ${labLimits.mostPh})`;
}

/** What an admin vets, in words. */
export function vettedFacts(file: SupplierFile): Record<string, string> {
  const { labReport: report } = file;
  return {
    Name: file.name,
    Location: `${file.lat}, ${file.lon}`,
    Radius: `${file.serviceRadiusKm} km`,
    'FSSAI number': file.fssaiNumber ?? 'Not given',
    'Licence valid until': formatDay(file.fssaiExpiresOn) || 'No expiry given',
    'Lab report': report ? describeReport(report) : 'None',
    'UPI id': file.upiId ?? 'None',
  };
}

/** The supplier as it would be with its requested changes. */
export const asRequested = (file: SupplierFile): SupplierFile => ({
  ...file,
  ...file.requestedChanges,
});
