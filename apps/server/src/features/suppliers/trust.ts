import { type SupplierCard, type TrustCheck, trustChecks } from '@water/core';
import type { SupplierRow } from './tables';

export function ratingOf(starCounts: number[]): Pick<SupplierCard, 'ratingAvg' | 'ratingCount'> {
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingAvg: ratingCount && stars / ratingCount, ratingCount };
}

export function badgesOf(checks: SupplierRow['checks']): TrustCheck[] {
  return trustChecks.filter((check) => check in checks);
}
