import type { Point } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinMap } from '@/components/addresses/PinMap';
import { PlaceSearch } from '@/components/addresses/PlaceSearch';
import { Button, Screen, StackHeader, Text } from '@/components/ui';
import { useStreetMap } from '@/hooks/addresses/useStreetMap';

interface Props {
  start: Point;
  onPlaced: (pin: Point) => void;
  /** Returns to the form with the pin where it was. */
  onBack: () => void;
}

export function ShopPinPicker({ start, onPlaced, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const [point, setPoint] = useState(start);
  const hasStreets = useStreetMap();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('approval.facts.pin')} onBack={onBack} />}
      footer={
        <>
          {hasStreets && (
            <Text variant="small" color="muted" align="center">
              {t('approval.area.moveHint')}
            </Text>
          )}
          <Button label={t('approval.area.placed')} onPress={() => onPlaced(point)} />
        </>
      }
    >
      <PlaceSearch onPick={setPoint}>
        <PinMap
          label={t('approval.facts.pin')}
          point={point}
          onMove={setPoint}
          onLocated={setPoint}
        />
      </PlaceSearch>
    </Screen>
  );
}
