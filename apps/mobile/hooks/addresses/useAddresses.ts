import { addressSchema, type Address } from '@water/core';
import { z } from 'zod';
import { useListAddressesQuery } from '@/store/api/addresses';
import { addressChosen } from '@/store/slices/chosen-address';
import { useSavedCopy } from '@/hooks/state/useSavedCopy';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

const addressesSchema = z.array(addressSchema);

interface Addresses {
  /** Newest first; the saved copy while offline; undefined until either is known. */
  addresses: Address[] | undefined;
  /** The newest, if none was chosen or the chosen one has been deleted. */
  chosen: Address | undefined;
  choose: (id: string | null) => void;
  error: unknown;
  refetch: () => unknown;
}

export function useAddresses(): Addresses {
  const dispatch = useAppDispatch();
  const { data, error, refetch } = useListAddressesQuery();
  const addresses = useSavedCopy('addresses', addressesSchema, data?.items);
  const chosenId = useAppSelector((state) => state.chosenAddress.id);
  return {
    addresses,
    chosen: addresses?.find(({ id }) => id === chosenId) ?? addresses?.[0],
    choose: (id) => void dispatch(addressChosen(id)),
    error,
    refetch,
  };
}
