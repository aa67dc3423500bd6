import { useStore } from '@tanstack/react-form';
import { limits, vettedFields, type Point, type Shop } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '@/components/ui';
import { typedNumber } from '@/utils/typed-fields';
import { DeliveryArea } from './DeliveryArea';
import { ShopPinPicker } from './ShopPinPicker';
import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';

const schema = vettedFields
  .pick({ lat: true, lon: true })
  .extend({ serviceRadiusKm: typedNumber(vettedFields.shape.serviceRadiusKm) });

export function AreaStep({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const [moving, setMoving] = useState(false);
  const form = useStepForm(shop, schema, {
    lat: shop.lat,
    lon: shop.lon,
    serviceRadiusKm: String(shop.serviceRadiusKm),
  });
  const { serviceRadiusKm, ...point } = useStore(form.store, ({ values }) => values);
  const radiusKm =
    schema.shape.serviceRadiusKm.safeParse(serviceRadiusKm).data ?? shop.serviceRadiusKm;
  const radiusHint = t('approval.area.radiusHint', {
    least: limits.minRadiusKm,
    most: limits.maxRadiusKm,
  });
  const move = ({ lat, lon }: Point): void => {
    form.setFieldValue('lat', lat);
    form.setFieldValue('lon', lon);
    setMoving(false);
  };

  if (moving)
    return <ShopPinPicker start={point} onPlaced={move} onBack={() => setMoving(false)} />;
  return (
    <StepScreen step="area" shop={shop} form={form}>
      <DeliveryArea centre={point} radiusKm={radiusKm} />
      <Button
        variant="outline"
        icon="location"
        label={t('approval.area.move')}
        onPress={() => setMoving(true)}
      />
      <Card>
        <form.AppField name="serviceRadiusKm">
          {(input) => (
            <input.Text
              label={t('approval.area.radius')}
              hint={radiusHint}
              invalid={radiusHint}
              inputMode="decimal"
            />
          )}
        </form.AppField>
      </Card>
    </StepScreen>
  );
}
