import { SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatCountdown } from '@/utils/dates';

interface Props {
  /** When another SMS code may be asked for, in milliseconds. */
  resendAt: number;
  busy: boolean;
  onPress: () => unknown;
}

export function ResendButton({ resendAt, busy, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const left = resendAt - useNow(SECOND);
  return (
    <Button
      compact
      variant="soft"
      label={left > 0 ? t('auth.resendIn', { time: formatCountdown(left) }) : t('auth.resend')}
      disabled={left > 0}
      busy={busy}
      onPress={onPress}
    />
  );
}
