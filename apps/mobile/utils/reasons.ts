import { ERASED_MARK } from '@water/core';
import { t } from 'i18next';

/** What someone typed as a reason, or that erasure has taken it. */
export function describeReason(reason: string): string {
  return reason === ERASED_MARK ? t('common.reasonErased') : reason;
}
