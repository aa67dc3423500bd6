import type { Point } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocateChip } from '@/components/addresses/LocateChip';
import { PlaceSearch } from '@/components/addresses/PlaceSearch';
import { AreaMap } from '@/components/map';
import { Button, Screen, StackHeader, Text } from '@/components/ui';

interface Props {
  start: Point;
  onPlaced: (pin: Point) => void;
  /** Returns to the form with the pin where it was. */
  onBack: () => void;
}

export function ShopPinPicker({ start, onPlaced, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const [point, setPoint] = useState(start);
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('approval.facts.pin')} onBack={onBack} />}
      footer={
        <>
          <Text variant="small" color="muted" align="center">
            {t('approval.area.moveHint')}
          </Text>
          <Button label={t('approval.area.placed')} onPress={() => onPlaced(point)} />
        </>
      }
    >
      <PlaceSearch onPick={setPoint}>
        <AreaMap fill label={t('approval.area.moveHint')} pin={{ point, onMove: setPoint }} />
        <LocateChip onFound={setPoint} />
      </PlaceSearch>
    </Screen>
  );
}
