import type { Place } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill, Text } from '@/components/ui';

interface Props {
  places: Place[];
  onPick: (place: Place) => void;
}

/** What the text plainly means, then the guesses under a question. */
export function PlaceMatches({ places, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const guesses = places.filter(({ guess }) => guess);
  const sure = places.filter(({ guess }) => !guess);
  const rowOf = (place: Place): ReactElement => {
    const { name, near, pincode, lat, served } = place;
    const facts = [near && t('browse.where.near', { place: near }), pincode !== name && pincode];
    return (
      <ListRow
        key={[name, pincode, lat].join()}
        icon={place.guess ? 'help-circle-outline' : 'location-outline'}
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        status={served === false && <Pill tone="warning" label={t('browse.place.unserved')} />}
        onPress={() => onPick(place)}
      />
    );
  };
  return (
    <>
      {sure.map(rowOf)}
      {guesses.length > 0 && (
        <Text variant="label" color="muted" aria-live="polite">
          {t(sure.length > 0 ? 'browse.place.others' : 'browse.place.guesses')}
        </Text>
      )}
      {guesses.map(rowOf)}
    </>
  );
}
