import { Alert, Autocomplete, TextField } from '@mui/material';
import { api, limits, type Point } from '@water/core';
import { adminApi, type SupplierFile } from '@water/core/admin';
import { type ReactElement, useState } from 'react';
import { Create, maxValue, minValue, NumberInput, required, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { type Area, AreaMap } from '../parts/AreaMap';
import { EditPage } from '../parts/EditPage';
import { InputRow, PageForm } from '../parts/Forms';
import { PhoneInput } from '../parts/inputs';
import { newDraftId } from '../server/draft-id';
import { request } from '../server/request';
import { useReply } from '../server/use-reply';
import { OutsideWarning } from './OutsideWarning';

function PinInputs(): ReactElement {
  const { setValue } = useFormContext<Area>();
  const { lat, lon, serviceRadiusKm } = useWatch<Area>();
  const [typed, setTyped] = useState('');
  const places = useReply(api.findPlaces, { q: typed }).data?.items ?? [];
  function pick(point: Point): void {
    for (const axis of ['lat', 'lon'] as const)
      setValue(axis, point[axis], { shouldDirty: true, shouldValidate: true });
  }
  return (
    <>
      <Autocomplete
        fullWidth
        options={places}
        filterOptions={(all) => all}
        getOptionKey={(place) => `${place.name}${place.lat}`}
        getOptionLabel={(place) =>
          [...new Set([place.name, place.pincode, place.served === false && 'outside Delhi'])]
            .filter(Boolean)
            .join(', ')
        }
        onInputChange={(_, text) => setTyped(text.slice(0, limits.placeQuery))}
        onChange={(_, place) => place && pick(place)}
        renderInput={(input) => (
          <TextField
            {...input}
            label="Find a locality"
            helperText="Then click the map where the shop is."
          />
        )}
      />
      <AreaMap
        area={lat && lon ? { lat, lon, serviceRadiusKm: serviceRadiusKm ?? 0 } : undefined}
        onPick={pick}
      />
      {lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? (
        <OutsideWarning lat={lat} lon={lon} />
      ) : null}
      <InputRow>
        <NumberInput source="lat" label="Latitude" validate={required()} />
        <NumberInput source="lon" label="Longitude" validate={required()} />
        <NumberInput
          source="serviceRadiusKm"
          label="Radius in km"
          defaultValue={3}
          validate={[required(), minValue(limits.minRadiusKm), maxValue(limits.maxRadiusKm)]}
        />
      </InputRow>
    </>
  );
}

/** Where the form was opened from a request to sell. */
function RequestedAddress(): ReactElement | undefined {
  const address = useWatch<{ requestedAddress?: string }>().requestedAddress;
  return address ? <Alert severity="info">The address that they gave: {address}</Alert> : undefined;
}

export function SupplierCreate(): ReactElement {
  const [draftId] = useState(newDraftId);
  return (
    <Create redirect="show" transform={(typed: object) => ({ ...typed, draftId })}>
      <PageForm saveLabel="Create and invite the owner">
        <TextInput source="name" label="Business name" validate={required()} />
        <PhoneInput
          source="ownerPhone"
          label="Owner's mobile number"
          helperText="The invitation is announced by SMS, shows in the app, and lasts 7 days."
        />
        <RequestedAddress />
        <PinInputs />
      </PageForm>
    </Create>
  );
}

type Site = Area & { name: string };

export function DraftEdit(): ReactElement {
  return (
    <EditPage<SupplierFile, object, Site>
      leaveTo="/suppliers"
      toTyped={() => ({})}
      fromTyped={({ name, lat, lon, serviceRadiusKm }) => ({ name, lat, lon, serviceRadiusKm })}
      send={(edit, { id }) => request(adminApi.correctDraft, { ...edit, id })}
    >
      <TextInput source="name" label="Business name" validate={required()} />
      <PinInputs />
    </EditPage>
  );
}
