import { SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import { usePhoneTime } from '@/hooks/state/useNow';
import { formatCountdown } from '@/utils/dates';

interface Props {
  /** When another SMS code may be asked for, in milliseconds. */
  resendAt: number;
  busy: boolean;
  onPress: () => unknown;
}

export function ResendButton({ resendAt, busy, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const left = resendAt - usePhoneTime(SECOND);
  return left > 0 ? (
    <Text role="timer" variant="label" color="muted" align="center">
      {t('auth.resendIn', { time: formatCountdown(left) })}
    </Text>
  ) : (
    <Button compact variant="soft" label={t('auth.resend')} busy={busy} onPress={onPress} />
  );
}
