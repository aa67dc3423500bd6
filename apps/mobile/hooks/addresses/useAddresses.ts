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
  /** The default, if none was chosen or the chosen one has been deleted. */
  chosen: Address | undefined;
  chosenIsGone: boolean;
  choose: (id: string | null) => void;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function useAddresses(): Addresses {
  const dispatch = useAppDispatch();
  const { data, error, isFetching, refetch } = useListAddressesQuery();
  const addresses = useSavedCopy('addresses', addressesSchema, data?.items);
  const chosenId = useAppSelector((state) => state.chosenAddress.id);
  const picked = addresses?.find(({ id }) => id === chosenId);
  return {
    addresses,
    chosen: picked ?? addresses?.find(({ isDefault }) => isDefault) ?? addresses?.[0],
    chosenIsGone: chosenId !== null && addresses !== undefined && !picked,
    choose: (id) => void dispatch(addressChosen(id)),
    error,
    isFetching,
    refetch,
  };
}
