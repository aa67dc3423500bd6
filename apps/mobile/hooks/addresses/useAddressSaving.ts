import { addressInput, type Address } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import type { z } from 'zod';
import { useAppDispatch } from '@/hooks/state/useStore';
import { toast } from '@/services/feedback/toast';
import { useCreateAddressMutation, useUpdateAddressMutation } from '@/store/api/addresses';
import { addressChosen } from '@/store/slices/chosen-address';
import { changedFields } from '@/utils/typed-fields';

type Fields = z.output<typeof addressInput>;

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
  const [opened] = useState(address);
  // Once sent, a field is always sent: its first value may have arrived and since been typed back.
  const [sent, setSent] = useState<Partial<Fields>>({});
  const edit = (before: Address, fields: Fields): ReturnType<typeof update> => {
    const changes = changedFields(addressInput.parse({ ...before, ...sent }), fields);
    const all = { ...sent, ...changes };
    setSent(all);
    return update({ id: before.id, ...all });
  };
  return async (typed) => {
    const fields = addressInput.parse(typed);
    const { data } = await (opened ? edit(opened, fields) : create({ draftId, ...fields }));
    if (!data) return false;
    if (!opened && (!forLater || data.isDefault)) dispatch(addressChosen(data.id));
    toast.success(t('browse.address.savedToast'));
    return true;
  };
}
