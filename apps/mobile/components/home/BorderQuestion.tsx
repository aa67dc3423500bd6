import { field } from '@water/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, TextField } from '@/components/ui';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { useAppDispatch } from '@/hooks/state/useStore';
import { pincodeGiven } from '@/store/slices/browsing';

/** For a door so near Delhi's border that only its PIN code tells which side it is on. */
export function BorderQuestion({ doorstep }: { doorstep: Doorstep }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { address, lat, lon } = doorstep;
  const [text, setText] = useState(doorstep.pincode ?? '');
  const [left, setLeft] = useState(false);
  const type = (typed: string): void => {
    setText(typed);
    const { data: pincode } = field.pincode.safeParse(typed);
    if (pincode) dispatch(pincodeGiven({ lat, lon, pincode }));
  };
  const isWrong = left && text !== '' && !field.pincode.safeParse(text).success;
  return (
    <Notice icon="map" title={t('browse.border.title')} message={t('browse.border.why')}>
      {address ? (
        <Button
          compact
          variant="outline"
          label={t('browse.address.edit')}
          onPress={() => router.push(`/addresses/${address.id}`)}
        />
      ) : (
        <TextField
          label={t('browse.border.pincode')}
          value={text}
          onChangeText={type}
          onBlur={() => setLeft(true)}
          error={isWrong ? t('browse.border.badPincode') : undefined}
          inputMode="numeric"
          autoComplete="postal-code"
        />
      )}
    </Notice>
  );
}
