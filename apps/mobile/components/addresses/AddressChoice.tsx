import type { Address } from '@water/core';
import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui';
import { describeFloor } from '@/utils/orders';

interface Props {
  label: string;
  addresses: Address[];
  value: string | undefined;
  onChange: (id: string) => void;
}

export function AddressChoice({ addresses, ...group }: Props): ReactElement {
  const options = addresses.map((address) => ({
    value: address.id,
    label: address.label,
    description: `${address.line}\n${describeFloor(address)}`,
  }));
  return <ChoiceGroup options={options} {...group} />;
}
