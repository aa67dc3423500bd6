import type { Point } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaMap } from '@/components/map';

export function DeliveryArea({
  centre: { lat, lon },
  radiusKm,
}: {
  centre: Point;
  radiusKm: number;
}): ReactElement {
  const { t } = useTranslation();
  const point = { lat, lon };
  return (
    <AreaMap
      still
      label={t('approval.area.summary', { km: radiusKm })}
      markers={[{ id: 'shop', kind: 'shop', point, label: t('approval.facts.pin') }]}
      circle={{ centre: point, radiusKm }}
      fitKey={`${lat} ${lon} ${radiusKm}`}
    />
  );
}
