import { distanceKm, isUnderWay, type Order } from '@water/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaMap, type MapMarker } from '@/components/map';
import { cardSurface } from '@/constants/theme';
import { useTracking } from '@/hooks/live/useTracking';
import { useShortScreen } from '@/hooks/screen/useShortScreen';
import { ArrivalLine } from './ArrivalLine';

interface Props {
  order: Order;
}

function TripMap({ order }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, status, supplierName, addressSnapshot: door } = order;
  const tracking = useTracking(id);
  const isShort = useShortScreen();
  const { origin, driver, route } = tracking ?? {};

  const markers = useMemo(() => {
    const places = [
      ['shop', origin, supplierName],
      ['home', door, t('live.map.door')],
      ['driver', driver, t('common.roles.driver')],
    ] as const;
    return places.flatMap(([kind, point, label]): MapMarker[] =>
      point ? [{ id: kind, kind, point, label }] : [],
    );
  }, [origin, door, driver, supplierName, t]);
  // Framing again only when the distance halves or doubles lets the marker be seen to travel.
  const scale = driver && door && Math.ceil(Math.log2(Math.max(distanceKm(driver, door), 1)));

  return (
    <View style={styles.card} testID="live-map">
      {tracking?.etaMinutes && !order.arrivedAt && !order.setbackAt ? (
        <ArrivalLine
          minutes={tracking.etaMinutes}
          stopsAhead={tracking.stopsAhead}
          started={status === 'out_for_delivery' && !order.awaitsStart}
          seenAt={tracking.seenAt}
        />
      ) : null}
      <AreaMap
        label={t('live.map.label')}
        markers={markers}
        route={route}
        fitKey={`${markers.length} ${scale}`}
        still
        short={isShort}
      />
    </View>
  );
}

/** The shop, the door and the moving driver, with the ETA. Nothing before acceptance or once closed. */
export function LiveDeliveryMap({ order }: Props): ReactElement | null {
  if (!isUnderWay(order)) return null;
  // A replaced driver's last position must not stay on the map.
  return <TripMap key={`${order.id} ${order.driverId}`} order={order} />;
}

const styles = StyleSheet.create({ card: cardSurface });
