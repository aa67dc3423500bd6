import {
  awaitsAnswer,
  type ProblemOutcome,
  type ProblemStatus,
  type ProblemSummary,
} from '@water/core';

export type Side = 'customer' | 'supplier';
export type Standing = Exclude<ProblemStatus, 'closed'> | ProblemOutcome;

/** Its status or, once closed, how it ended. */
export function standingOf({ status, outcome }: ProblemSummary): Standing {
  return outcome ?? (status as Exclude<ProblemStatus, 'closed'>);
}

export function isTurnOf(side: Side, problem: ProblemSummary): boolean {
  return side === 'supplier' ? awaitsAnswer(problem) : problem.status === 'answered';
}

export function problemHref(side: Side, orderId: string): string {
  return side === 'customer' ? `/order/${orderId}/problem` : `/shop/problem/${orderId}`;
}

/** Low enough to ask whether something needs putting right. */
export function isPoorRating(stars: number): boolean {
  return stars <= 2;
}
