import { useStore } from '@tanstack/react-form';
import {
  addressInput,
  distanceKm,
  field,
  limits,
  type Address,
  type Place,
  type Point,
} from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CONNAUGHT_PLACE } from '@/components/map/scene';
import { Card, ChoiceGroup, Screen, StackHeader, useAppForm } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import { useAddressSaving } from '@/hooks/addresses/useAddressSaving';
import { useSurroundings } from '@/hooks/addresses/usePlaces';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { useAppSelector } from '@/hooks/state/useStore';
import { parseNumber, typed } from '@/utils/typed-fields';
import { PinPicker } from './PinPicker';
import { PinPreview } from './PinPreview';

const formSchema = addressInput.extend({
  floor: typed(parseNumber, field.floor),
  landmark: field.textUpTo(limits.line),
  receiverName: field.textUpTo(limits.name),
  note: field.textUpTo(limits.line),
  pincode: z.union([field.pincode, z.literal('').transform(() => null)]),
});
const SAME_DOOR_KM = 0.3;
const COMMON_LABELS = ['home', 'work', 'parents'] as const;

/** Two steps: the pin on a full-screen map, then the details. A saved address opens on the second. */
export function AddressEditor({ address }: { address: Address | undefined }): ReactElement {
  const { t } = useTranslation();
  const { place, position, door } = useAppSelector((state) => state.browsing);
  const { addresses } = useAddresses();
  const [step, setStep] = useState<'firstPin' | 'details' | 'movingPin'>(
    address ? 'details' : 'firstPin',
  );
  const [area, setArea] = useState<Place>();
  const [defaultValues] = useState(() => ({
    label: address?.label ?? (addresses?.length ? '' : t('browse.address.labels.home')),
    line: address?.line ?? '',
    landmark: address?.landmark ?? '',
    receiverName: address?.receiverName ?? '',
    note: address?.note ?? '',
    pincode: address?.pincode ?? '',
    // A new address asks for its floor, unless one was already set to see prices.
    floor: String(address?.floor ?? (door.floor || '')),
    hasLift: (address ?? door).hasLift,
    lat: (address ?? place ?? position ?? CONNAUGHT_PLACE).lat,
    lon: (address ?? place ?? position ?? CONNAUGHT_PLACE).lon,
  }));
  const [pin, setPin] = useState<Point>({ lat: defaultValues.lat, lon: defaultValues.lon });
  const { nearBorder } = useSurroundings(pin);
  const suggestion = lineFor(area);
  const save = useAddressSaving(address);
  const goBack = useGoBack('/addresses');
  const form = useAppForm({
    defaultValues,
    validators: {
      // An area's name alone leads no driver to a door.
      onSubmit: formSchema.extend({
        line: addressInput.shape.line.refine((line) => line !== suggestion),
        pincode: nearBorder ? field.pincode : formSchema.shape.pincode,
      }),
    },
    onSubmit: async ({ value }) => {
      if (!(await save(formSchema.parse(value)))) return;
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(useStore(form.store, (state) => !state.isDefaultValue));

  const takePin = (moved: Point, nearest: Place | undefined): void => {
    // The place that the customer picked keeps its name, though another may lie as near.
    const named = place && distanceKm(place, moved) < SAME_DOOR_KM ? place : nearest;
    // The PIN code was another door's.
    if (distanceKm(pin, moved) > SAME_DOOR_KM) form.setFieldValue('pincode', '');
    setPin(moved);
    form.setFieldValue('lat', moved.lat);
    form.setFieldValue('lon', moved.lon);
    // What the customer wrote is theirs; only a suggestion is replaced.
    if (form.getFieldValue('line') === suggestion) form.setFieldValue('line', lineFor(named));
    if (form.getFieldValue('label') === (area?.name ?? '')) {
      form.setFieldValue('label', named?.name ?? '');
    }
    setArea(named);
    setStep('details');
  };
  if (step !== 'details') {
    const keepPin = step === 'movingPin' ? () => setStep('details') : undefined;
    return <PinPicker start={pin} onConfirm={takePin} onBack={keepPin} />;
  }

  const title = t(address ? 'browse.address.edit' : 'browse.address.add');
  const labels = COMMON_LABELS.map((name) => t(`browse.address.labels.${name}`));
  return (
    <Screen
      header={<StackHeader title={title} backTo="/addresses" />}
      footer={
        <form.AppForm>
          <form.Submit label={t('browse.address.save')} />
        </form.AppForm>
      }
    >
      <PinPreview pin={pin} onMove={() => setStep('movingPin')} />
      <Card>
        <form.AppField name="line">
          {(it) => (
            <it.Text
              multiline
              label={t('browse.address.line')}
              hint={t('browse.address.lineHint')}
              invalid={
                it.state.value.trim() === suggestion ? t('browse.address.needsHouse') : undefined
              }
              autoComplete="street-address"
            />
          )}
        </form.AppField>
        {nearBorder && (
          <form.AppField name="pincode">
            {(it) => (
              <it.Text
                label={t('browse.border.pincode')}
                hint={t('browse.border.why')}
                invalid={t('browse.border.badPincode')}
                inputMode="numeric"
                autoComplete="postal-code"
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="floor">
          {(it) => (
            <it.Text
              label={t('browse.door.floor')}
              hint={t('browse.door.floorHint')}
              invalid={t('browse.address.badFloor', { limit: limits.floor })}
              inputMode="numeric"
            />
          )}
        </form.AppField>
        <form.AppField name="hasLift">
          {(it) => <it.Toggle title={t('browse.door.lift')} subtitle={t('browse.door.liftHint')} />}
        </form.AppField>
        <form.AppField name="landmark">
          {(it) => <it.Text label={t('browse.address.landmark')} />}
        </form.AppField>
        <form.AppField name="label">
          {(it) => (
            <>
              <it.Text label={t('browse.address.label')} />
              <ChoiceGroup
                variant="chips"
                label={t('browse.address.commonLabels')}
                options={labels.map((label) => ({ value: label, label }))}
                value={it.state.value}
                onChange={it.handleChange}
              />
            </>
          )}
        </form.AppField>
      </Card>
      <Card>
        <form.AppField name="receiverName">
          {(it) => <it.Text label={t('door.receiverLabel')} />}
        </form.AppField>
        <form.AppField name="note">
          {(it) => <it.Text multiline label={t('door.noteLabel')} hint={t('door.noteHint')} />}
        </form.AppField>
      </Card>
    </Screen>
  );
}

function lineFor(area: Place | undefined): string {
  return [...new Set([area?.name, area?.pincode])].filter(Boolean).join(' ');
}
