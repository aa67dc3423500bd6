import { addMonths } from './dates';

/** What packaged drinking water must meet, and for how long a test of it speaks. */
export const labLimits = { tds: 500, leastPh: 6, mostPh: 8.5, months: 6 } as const;

export type LabFault = 'old' | 'tds' | 'ph';

/** The last day on which a report can carry a badge. */
export function labReportLastDay({ testedOn }: { testedOn: string }): string {
  return addMonths(testedOn, labLimits.months);
}

/** Why a report cannot carry a badge on the day `today`. */
export function labFaults(
  report: { testedOn: string; tds: number; ph: number },
  today: string,
): LabFault[] {
  const faults: Record<LabFault, boolean> = {
    tds: report.tds > labLimits.tds,
    ph: report.ph < labLimits.leastPh || report.ph > labLimits.mostPh,
    old: today > labReportLastDay(report),
  };
  return (Object.keys(faults) as LabFault[]).filter((fault) => faults[fault]);
}

/** For the server's refusals and the back office. */
export const labFaultWords: Record<LabFault, string> = {
  tds: `its TDS is over ${labLimits.tds}`,
  ph: `its pH is outside ${labLimits.leastPh} to ${labLimits.mostPh}`,
  old: `it is over ${labLimits.months} months old`,
};
