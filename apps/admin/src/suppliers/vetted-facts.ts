import type { SupplierFile } from '@water/core/admin';
import { formatDay } from '../parts/format';

/** What an admin vets, in words. */
export function vettedFacts(file: SupplierFile): Record<string, string> {
  const { labReport: report } = file;
  return {
    Name: file.name,
    Location: `${file.lat}, ${file.lon}`,
    Radius: `${file.serviceRadiusKm} km`,
    'FSSAI number': file.fssaiNumber ?? 'Not given',
    'Licence valid until': formatDay(file.fssaiExpiresOn) || 'No expiry given',
    'Lab report': report
      ? `${report.lab}, ${formatDay(report.testedOn)}: TDS ${report.tds}, pH ${report.ph}`
      : 'None',
    'UPI id': file.upiId ?? 'None',
  };
}

/** The supplier as it would be with its requested changes. */
export const asRequested = (file: SupplierFile): SupplierFile => ({
  ...file,
  ...file.requestedChanges,
});
