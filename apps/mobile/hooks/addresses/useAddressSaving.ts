import type { Address, addressInput } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';
import type { z } from 'zod';
import { toast } from '@/services/feedback/toast';
import { useCreateAddressMutation, useUpdateAddressMutation } from '@/store/api/addresses';
import { addressChosen } from '@/store/slices/chosen-address';
import { useAppDispatch } from '@/hooks/state/useStore';

type Fields = z.output<typeof addressInput>;

/** Updates `address`, or without one makes a new delivery address. Resolves with whether it did. */
export function useAddressSaving(
  address: Address | undefined,
): (fields: Fields) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const [create] = useCreateAddressMutation();
  const [update] = useUpdateAddressMutation();
  // Saving again after a lost reply makes no second address.
  const [draftId] = useState(() => randomUUID());
  return async (fields) => {
    const { data } = await (address
      ? update({ id: address.id, ...fields })
      : create({ draftId, ...fields }));
    if (!data) return false;
    if (!address) dispatch(addressChosen(data.id));
    toast.success(t('browse.address.savedToast'));
    return true;
  };
}
