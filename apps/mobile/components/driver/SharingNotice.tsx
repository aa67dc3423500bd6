import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, Notice, Pill } from '@/components/ui';
import { useObservable } from '@/hooks/state/useObservable';
import { useOnline } from '@/hooks/live/useOnline';
import { restartSharing, sharing } from '@/services/location/sharing';

/** Says that location is being shared, or why it is not and how to mend that. */
export function SharingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const state = useObservable(sharing);
  const online = useOnline();
  if (state === 'off') return null;
  if (!online && (state === 'on' || state === 'simulated'))
    return <Pill icon="time" label={t('live.sharing.waiting')} testID="sharing" />;
  if (state === 'on' || state === 'starting' || state === 'simulated') {
    const tone = state === 'starting' ? 'neutral' : 'success';
    return <Pill icon="navigate" tone={tone} label={t(`live.sharing.${state}`)} testID="sharing" />;
  }
  const inSettings = state === 'blocked' && Platform.OS !== 'web';
  return (
    <Notice
      tone="warning"
      title={t('live.sharing.trouble')}
      message={t(`live.sharing.${state}`)}
      testID="sharing"
    >
      <Button
        compact
        variant="solid"
        label={t(inSettings ? 'live.sharing.openSettings' : 'common.retry')}
        onPress={() => (inSettings ? Linking.openSettings() : restartSharing())}
      />
    </Notice>
  );
}
