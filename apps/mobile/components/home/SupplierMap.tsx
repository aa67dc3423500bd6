import { clearOf, groupNearby, type SupplierCard } from '@water/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaMap, type MapMarker } from '@/components/map';
import { Chip, Column } from '@/components/ui';
import { size, space } from '@/constants/theme';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { useShortScreen } from '@/hooks/screen/useShortScreen';
import { describeFloor } from '@/utils/orders';
import { SupplierTile } from './SupplierTile';

interface Props {
  doorstep: Doorstep;
  cards: SupplierCard[];
  /** Loads the next page, while there is one. */
  onMore: (() => void) | undefined;
}

export function SupplierMap({ doorstep, cards, onMore }: Props): ReactElement {
  const { t } = useTranslation();
  const [tappedId, setTappedId] = useState<string>();
  const [kmPerPoint, setKmPerPoint] = useState(0);
  // On a short screen a whole card would leave the map no room.
  const brief = useShortScreen();
  const shown = cards.find(({ id }) => id === tappedId) ?? cards[0];
  const pinKm = kmPerPoint * size.touch;
  // A pin that would cover the door stands beside it, until zooming in makes room.
  const pins = useMemo(
    () =>
      cards.map(({ id, name, lat, lon }) => ({
        id,
        name,
        ...clearOf(doorstep, { lat, lon }, pinKm),
      })),
    [cards, doorstep, pinKm],
  );
  const markers = useMemo(
    (): MapMarker[] => [
      { id: 'door', point: doorstep, kind: 'you', label: t('browse.map.door') },
      // Pins that would cover each other are one pin, and each tap on it shows its next supplier.
      ...groupNearby(pins, pinKm).map((group): MapMarker => {
        const [leader] = group;
        const place = group.findIndex(({ id }) => id === shown?.id) + 1;
        const next = group[place] ?? leader;
        const tally = place ? `${place}/${group.length}` : String(group.length);
        const text = group.length > 1 ? tally : undefined;
        return {
          id: leader.id,
          point: leader,
          kind: 'shop',
          text,
          label: text ? t('browse.map.shared', { tally, name: next.name }) : next.name,
          selected: place > 0,
          onPress: () => setTappedId(next.id),
        };
      }),
    ],
    [doorstep, pins, pinKm, shown, t],
  );
  return (
    <Column gap="none" grow>
      <AreaMap
        fill
        label={t('browse.map.suppliers')}
        markers={markers}
        fit={[doorstep, ...cards]}
        fitKey={cards.map(({ id }) => id).join()}
        onScale={setKmPerPoint}
      />
      {onMore && (
        <View style={styles.more}>
          <Chip icon="add" label={t('common.showMore')} onPress={onMore} />
        </View>
      )}
      <View style={styles.card}>
        {shown && <SupplierTile card={shown} brief={brief} floor={describeFloor(doorstep)} />}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  more: { position: 'absolute', top: space.sm, left: space.lg },
  card: { padding: space.md },
});
