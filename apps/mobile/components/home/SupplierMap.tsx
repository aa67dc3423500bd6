import type { SupplierCard } from '@water/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaMap, type MapMarker } from '@/components/map';
import { Chip, Column } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Doorstep } from '@/hooks/useDoorstep';
import { useShortScreen } from '@/hooks/useShortScreen';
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
  // On a short screen a whole card would leave the map no room.
  const brief = useShortScreen();
  const shown = cards.find(({ id }) => id === tappedId) ?? cards[0];
  const markers = useMemo(
    (): MapMarker[] => [
      { id: 'door', point: doorstep, kind: 'you', label: t('browse.map.door') },
      ...cards.map(({ id, name, lat, lon }) => ({
        id,
        point: { lat, lon },
        kind: 'shop' as const,
        label: name,
        selected: id === shown?.id,
        onPress: () => setTappedId(id),
      })),
    ],
    [doorstep, cards, shown, t],
  );
  return (
    <Column gap="none" grow>
      <AreaMap fill label={t('browse.map.suppliers')} markers={markers} />
      {onMore && (
        <View style={styles.more}>
          <Chip icon="add" label={t('common.showMore')} onPress={onMore} />
        </View>
      )}
      <View style={styles.card}>{shown && <SupplierTile card={shown} brief={brief} />}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  more: { position: 'absolute', top: space.sm, left: space.lg },
  card: { padding: space.md },
});
