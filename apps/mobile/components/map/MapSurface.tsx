import { distanceKm, type Point } from '@water/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import useLatestCallback from 'use-latest-callback';
import { Icon, Text } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';
import {
  frameKeyOf,
  frameOf,
  GLIDE_MS,
  isSameSpot,
  lookKeyOf,
  lookOf,
  type MapMarker,
  type MapScene,
} from './scene';

/** Room around the framed points, so that markers at the edge show whole. */
const MARGIN = 1.3;

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lon: longitude });

function regionOf(scene: MapScene): Region {
  const [low, high] = frameOf(scene);
  return {
    latitude: (low.lat + high.lat) / 2,
    longitude: (low.lon + high.lon) / 2,
    latitudeDelta: (high.lat - low.lat) * MARGIN,
    longitudeDelta: (high.lon - low.lon) * MARGIN,
  };
}

function kmAcross({ latitude: lat, longitudeDelta }: Region): number {
  return distanceKm({ lat, lon: 0 }, { lat, lon: longitudeDelta });
}

/** Follows `point`, gliding to each new value. */
function useGlide({ lat, lon }: Point): LatLng {
  const [position] = useState(() => new Animated.ValueXY({ x: lon, y: lat }));
  const [shown, setShown] = useState(toLatLng({ lat, lon }));
  useEffect(() => {
    const listener = position.addListener(({ x, y }) => setShown({ latitude: y, longitude: x }));
    const toValue = { x: lon, y: lat };
    const glide = Animated.timing(position, {
      toValue,
      duration: GLIDE_MS,
      useNativeDriver: false,
    });
    glide.start();
    return () => {
      glide.stop();
      position.removeListener(listener);
    };
  }, [position, lat, lon]);
  return shown;
}

function Badge({ marker }: { marker: MapMarker }): ReactElement {
  const { icon, fill, ink } = lookOf(marker);
  // Google redraws a tracked marker on every frame, so tracking stops once it has been drawn.
  const look = lookKeyOf(marker);
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    setDrawn(undefined);
    const timer = setTimeout(() => setDrawn(look), GLIDE_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      coordinate={useGlide(marker.point)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.label}
      title={marker.onPress ? undefined : marker.label}
      tracksViewChanges={drawn !== look}
      zIndex={fill === 'action' ? 1 : 0}
      onPress={marker.onPress}
    >
      <View style={[styles.badge, { backgroundColor: color[fill] }]}>
        {marker.text ? (
          <Text variant="label" allowFontScaling={false} style={{ color: color[ink] }}>
            {marker.text}
          </Text>
        ) : (
          <Icon name={icon} color={ink} />
        )}
      </View>
    </Marker>
  );
}

export function MapSurface(scene: MapScene): ReactElement {
  const { markers = [], circle, route, still, pin, onScale } = scene;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(scene));
  const centre = useRef(toPoint(initialRegion));
  const [ready, setReady] = useState(false);
  const [kmShown, setKmShown] = useState(() => kmAcross(initialRegion));
  const [width, setWidth] = useState<number>();
  useEffect(() => {
    if (width) onScale?.(kmShown / width);
  }, [onScale, kmShown, width]);

  const frame = useLatestCallback(() => {
    if (!pin) map.current?.animateToRegion(regionOf(scene));
    else if (!isSameSpot(pin.point, centre.current)) {
      map.current?.animateCamera({ center: toLatLng(pin.point) });
    }
  });
  const frameKey = frameKeyOf(scene);
  useEffect(() => {
    if (ready) frame();
  }, [frame, ready, frameKey, pin?.point.lat, pin?.point.lon]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => pin?.onMove(toPoint(nativeEvent.coordinate))}
      onRegionChangeComplete={(region, { isGesture }) => {
        centre.current = toPoint(region);
        setKmShown(kmAcross(region));
        if (isGesture) pin?.onMove(centre.current);
      }}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.centre)}
          radius={circle.radiusKm * 1000}
          strokeColor={color.brandLight}
          strokeWidth={size.border}
          fillColor={color.reach}
        />
      )}
      {route && route.length > 1 && (
        <Polyline
          coordinates={route.map(toLatLng)}
          strokeColor={color.brand}
          strokeWidth={space.xs}
        />
      )}
      {markers.map((marker) => (
        <Badge key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: color.card,
  },
});
