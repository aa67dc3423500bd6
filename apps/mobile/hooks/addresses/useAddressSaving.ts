import { addressInput, type Address } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import type { z } from 'zod';
import { useEditSave, type Described } from '@/hooks/screen/useEditSave';
import { useAppDispatch } from '@/hooks/state/useStore';
import { toast } from '@/services/feedback/toast';
import { useCreateAddressMutation, useUpdateAddressMutation } from '@/store/api/addresses';
import { addressChosen } from '@/store/slices/chosen-address';
import { describeFloor } from '@/utils/orders';

type Fields = z.output<typeof addressInput>;

function describeAddress(address: Partial<Address>): Described {
  const {
    label = '',
    line = '',
    landmark,
    pincode,
    floor = 0,
    hasLift = false,
    lat,
    lon,
  } = address;
  return {
    [t('browse.address.label')]: label,
    [t('browse.address.line')]: line,
    [t('browse.address.landmark')]: landmark ?? '–',
    [t('door.receiverLabel')]: address.receiverName ?? '–',
    [t('door.noteLabel')]: address.note ?? '–',
    [t('browse.border.pincode')]: pincode ?? '–',
    [t('browse.door.floor')]: describeFloor({ floor, hasLift }),
    [t('browse.pin.set')]: `${lat?.toFixed(5)}, ${lon?.toFixed(5)}`,
  };
}

/**
 * Updates `address`, or without one saves a new one, which is then delivered to unless it was added
 * for later, from the address book. Resolves with whether it saved.
 */
export function useAddressSaving(
  address: Address | undefined,
): (fields: Fields) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { forLater } = useLocalSearchParams<{ forLater?: string }>();
  const [create] = useCreateAddressMutation();
  const [update] = useUpdateAddressMutation();
  // Saving again after a lost reply makes no second address.
  const [draftId] = useState(() => randomUUID());
  const saveEdits = useEditSave<Fields, Partial<Address>>(address ?? {}, describeAddress);
  return async (fields) => {
    const data = address
      ? await saveEdits(addressInput.parse(fields), (edit) => update({ id: address.id, ...edit }))
      : (await create({ draftId, ...fields })).data;
    if (!data) return false;
    if (!address && (!forLater || data.isDefault)) dispatch(addressChosen(data.id));
    toast.success(t('browse.address.savedToast'));
    return true;
  };
}
