import { parseIndianDate, parseRupees } from '@water/core';
import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  ReferenceInput,
  required,
  TextInput,
  type TextInputProps,
  type Validator,
} from 'react-admin';

const readableBy = (parse: (text: string) => unknown, message: string): Validator[] => [
  required(),
  (value: string) => (parse(value) === null ? message : undefined),
];
const rupees = readableBy(parseRupees, 'Type an amount such as 40, 40.50 or 1,200');
const date = readableBy(parseIndianDate, 'Type a date such as 31/03/2027');

/** Holds the text as typed; the form turns it into paise when it saves. */
export function RupeesInput(props: TextInputProps): ReactElement {
  return <TextInput {...props} validate={rupees} />;
}

/** Holds the text as typed; the form turns it into a day when it saves. */
export function IndianDateInput({
  alsoValidate,
  ...props
}: TextInputProps & { alsoValidate?: Validator }): ReactElement {
  return (
    <TextInput
      placeholder="DD/MM/YYYY"
      {...props}
      validate={alsoValidate ? [...date, alsoValidate] : date}
    />
  );
}

export const supplierFilter = (
  <ReferenceInput key="supplierId" source="supplierId" reference="suppliers" alwaysOn>
    <AutocompleteInput label="Supplier" optionText="name" sx={{ minWidth: 240 }} />
  </ReferenceInput>
);
