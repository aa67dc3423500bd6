import type { Point } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaMap } from '@/components/map';
import { Button, Chip, Text } from '@/components/ui';
import { color, space } from '@/constants/theme';
import { useStreetMap } from '@/hooks/addresses/useStreetMap';
import { toast } from '@/services/feedback/toast';
import { findPosition } from '@/services/location/position';

interface Props {
  label: string;
  point: Point;
  onMove: (point: Point) => void;
  onLocated: (point: Point) => void;
}

/** A map that moves under a pin. With no streets to aim by, it leads with the exact ways to place it. */
export function PinMap({ label, point, onMove, onLocated }: Props): ReactElement {
  const { t } = useTranslation();
  const hasStreets = useStreetMap();
  const [locating, setLocating] = useState(false);
  const locate = async (): Promise<void> => {
    setLocating(true);
    const found = await findPosition({ exact: true });
    setLocating(false);
    if (typeof found === 'string') toast.info(t(`browse.pin.${found}`));
    else onLocated(found);
  };
  const control = {
    icon: 'locate',
    label: t(locating ? 'browse.pin.locating' : 'browse.where.usePosition'),
    disabled: locating,
    onPress: (): void => void locate(),
  } as const;
  return (
    <>
      {!hasStreets && (
        <View style={styles.lead}>
          <Button compact variant="soft" {...control} />
          <Text variant="small" color="muted">
            {t('browse.pin.noStreets')}
          </Text>
        </View>
      )}
      <AreaMap fill label={label} pin={{ point, onMove }} />
      {hasStreets && (
        <View style={styles.floating}>
          <Chip {...control} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lead: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: color.card,
  },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
});
