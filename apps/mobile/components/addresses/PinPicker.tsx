import { distanceKm, type Place, type Point } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameSpot } from '@/components/map/scene';
import { Button, Column, Screen, StackHeader, Text } from '@/components/ui';
import { useSurroundings } from '@/hooks/addresses/usePlaces';
import { useStreetMap } from '@/hooks/addresses/useStreetMap';
import { useSearchSuppliersInfiniteQuery } from '@/store/api/suppliers';
import { PinMap } from './PinMap';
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
  /** Where the phone or a pasted position put the pin, which is better than an area's middle. */
  const [exact, setExact] = useState<Point>();
  const hasStreets = useStreetMap();
  const { nearest, nearBorder } = useSurroundings(pin);
  // Across the border, the searched place would misname a pin however near it is.
  const reachKm = nearBorder ? 0 : SAME_PLACE_KM;
  const area = searched && distanceKm(searched, pin) <= reachKm ? searched : nearest;
  const isExact = exact !== undefined && isSameSpot(exact, pin);
  const hint = hasStreets ? 'hint' : isExact ? 'exact' : 'rough';

  const pinExactly = (point: Point): void => {
    setSearched(undefined);
    setExact(point);
    setPin(point);
  };
  const goTo = (place: Place): void => {
    const point = { lat: place.lat, lon: place.lon };
    const isPasted = place.pincode === null && !/\p{L}/u.test(place.name);
    if (isPasted) return pinExactly(point);
    setSearched(place);
    setPin(point);
  };
  const footer = (
    <>
      <Column gap="none" aria-live="polite">
        <Text variant="strong" numberOfLines={1}>
          {area ? t('browse.where.near', { place: area.name }) : t('browse.pin.set')}
        </Text>
        <Coverage pin={pin} outside={area?.served === false} hint={t(`browse.pin.${hint}`)} />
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
        <PinMap label={t('browse.pin.title')} point={pin} onMove={setPin} onLocated={pinExactly} />
      </PlaceSearch>
    </Screen>
  );
}

interface CoverageProps {
  pin: Point;
  /** The pin is on a place that is known to be outside Delhi. */
  outside: boolean;
  hint: string;
}

/** Says before an address is written out that nobody would deliver to it. */
function Coverage({ pin, outside, hint }: CoverageProps): ReactElement {
  const { t } = useTranslation();
  const page = useSearchSuppliersInfiniteQuery({ ...pin, limit: 1 }).currentData?.pages[0];
  const warning = (): string | undefined => {
    if (page?.nearBorder && !outside) return t('browse.border.askedNext');
    if (outside || page?.served === false) return t('browse.nowhere.unserved.title');
    return page?.items.length === 0 ? t('browse.nowhere.nobody.title') : undefined;
  };
  return (
    <Text variant="small" color={warning() ? 'warning' : 'muted'}>
      {warning() ?? hint}
    </Text>
  );
}
