import { distanceKm, type Place, type Point } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaMap } from '@/components/map';
import { Button, Column, Screen, StackHeader, Text } from '@/components/ui';
import { useNearestPlace } from '@/hooks/addresses/usePlaces';
import { useSearchSuppliersInfiniteQuery } from '@/store/api/suppliers';
import { LocateChip } from './LocateChip';
import { PlaceSearch } from './PlaceSearch';

/** A searched place still names a pin that was nudged this far from it. */
const SAME_PLACE_KM = 0.5;

interface Props {
  start: Point;
  onConfirm: (pin: Point, area: Place | undefined) => void;
  /** Without it, Back leaves the screen. */
  onBack?: () => void;
}

export function PinPicker({ start, onConfirm, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState(start);
  const [searched, setSearched] = useState<Place>();
  const [typing, setTyping] = useState(false);
  const nearest = useNearestPlace(pin);
  const area = searched && distanceKm(searched, pin) < SAME_PLACE_KM ? searched : nearest;

  const goTo = (place: Place): void => {
    setSearched(place);
    setPin({ lat: place.lat, lon: place.lon });
  };
  const footer = (
    <>
      <Column gap="none" aria-live="polite">
        <Text variant="strong" numberOfLines={1}>
          {area ? t('browse.where.near', { place: area.name }) : t('browse.pin.set')}
        </Text>
        <Coverage pin={pin} />
      </Column>
      <Button label={t('browse.pin.confirm')} onPress={() => onConfirm(pin, area)} />
    </>
  );
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('browse.pin.title')} backTo="/addresses" onBack={onBack} />}
      footer={!typing && footer}
    >
      <PlaceSearch onPick={goTo} onTyping={setTyping}>
        <AreaMap fill label={t('browse.pin.title')} pin={{ point: pin, onMove: setPin }} />
        <LocateChip onFound={setPin} />
      </PlaceSearch>
    </Screen>
  );
}

/** Says before an address is written out that nobody would deliver to it. */
function Coverage({ pin }: { pin: Point }): ReactElement {
  const { t } = useTranslation();
  const page = useSearchSuppliersInfiniteQuery({ ...pin, limit: 1 }).currentData?.pages[0];
  const cause = page?.served ? 'nobody' : 'unserved';
  const uncovered = page?.items.length === 0;
  return (
    <Text variant="small" color={uncovered ? 'warning' : 'muted'}>
      {t(uncovered ? `browse.nowhere.${cause}.title` : 'browse.pin.hint')}
    </Text>
  );
}
