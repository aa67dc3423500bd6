import type { Point } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '@/components/ui';
import { useSurroundings } from '@/hooks/addresses/usePlaces';

export function PinPreview({ pin, onMove }: { pin: Point; onMove: () => void }): ReactElement {
  const { t } = useTranslation();
  const { nearest } = useSurroundings(pin);
  return (
    <Card>
      <ListRow
        icon="location"
        title={t('browse.pin.set')}
        subtitle={nearest && t('browse.where.near', { place: nearest.name })}
        trailing={<Button compact variant="soft" label={t('browse.pin.move')} onPress={onMove} />}
      />
    </Card>
  );
}
