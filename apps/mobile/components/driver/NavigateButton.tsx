import type { Point } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui';
import { toast } from '@/services/feedback/toast';

/** Hands the door's pin, and nothing else of the customer, to the phone's own maps app. */
export function NavigateButton({ door }: { door: Point }): ReactElement {
  const { t } = useTranslation();
  const pin = `${door.lat},${door.lon}`;
  const link =
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${pin}` : `geo:${pin}?q=${pin}`;
  return (
    <Button
      variant="soft"
      icon="navigate"
      label={t('round.navigate')}
      onPress={() => Linking.openURL(link).catch(() => toast.error(t('round.noMapsApp')))}
    />
  );
}
