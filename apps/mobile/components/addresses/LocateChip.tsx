import type { Point } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';
import { space } from '@/constants/theme';
import { findPosition } from '@/services/location/position';
import { toast } from '@/services/feedback/toast';

/** Floats over a pin's map, and finds where the phone is. */
export function LocateChip({ onFound }: { onFound: (position: Point) => void }): ReactElement {
  const { t } = useTranslation();
  const [locating, setLocating] = useState(false);
  const locate = async (): Promise<void> => {
    setLocating(true);
    const found = await findPosition({ exact: true });
    setLocating(false);
    if (typeof found === 'string') toast.info(t(`browse.pin.${found}`));
    else onFound(found);
  };
  return (
    <View style={styles.locate}>
      <Chip
        icon="locate"
        label={t(locating ? 'browse.pin.locating' : 'browse.where.usePosition')}
        disabled={locating}
        onPress={() => void locate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  locate: { position: 'absolute', right: space.lg, bottom: space.lg },
});
