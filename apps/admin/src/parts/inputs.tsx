import { field, formatPaise, parseIndianDate, parseRupees } from '@water/core';
import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  BooleanInput,
  NumberInput,
  type NumberInputProps,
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
export function RupeesInput({
  leastPaise = 0,
  mostPaise = Number(field.paise.maxValue),
  ...props
}: TextInputProps & { leastPaise?: number; mostPaise?: number }): ReactElement {
  const inRange = (text: string): string | undefined => {
    const paise = parseRupees(text) ?? 0;
    if (paise < leastPaise) return `It must be at least ${formatPaise(leastPaise)}`;
    return paise > mostPaise ? `It must be at most ${formatPaise(mostPaise)}` : undefined;
  };
  return (
    <TextInput
      {...props}
      slotProps={{ htmlInput: { inputMode: 'decimal' } }}
      validate={[...rupees, inRange]}
    />
  );
}

export function CountInput({
  most,
  optional,
  ...props
}: NumberInputProps & { most: number; optional?: boolean }): ReactElement {
  const inRange = (count?: number | null): string | undefined =>
    typeof count !== 'number' || (Number.isInteger(count) && count >= 1 && count <= most)
      ? undefined
      : `Type a whole number from 1 to ${most}`;
  return <NumberInput {...props} validate={optional ? inRange : [required(), inRange]} />;
}

export function PhoneInput(props: TextInputProps): ReactElement {
  return <TextInput type="tel" {...props} validate={required()} />;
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

/** For a date that must not come before the one typed in another input. */
export const notBefore =
  (source: string): Validator =>
  (text: string, values: Record<string, string>) =>
    (parseIndianDate(text) ?? '') < (parseIndianDate(values[source] ?? '') ?? '')
      ? 'It must not be before the first day'
      : undefined;

export const supplierFilter = (
  <ReferenceInput key="supplierId" source="supplierId" reference="suppliers" alwaysOn>
    <AutocompleteInput label="Supplier" optionText="name" sx={{ minWidth: 240 }} />
  </ReferenceInput>
);

/** A switch that narrows the list when on. Off, it asks for everything, not for the opposite. */
export const onlyFilter = (source: string, label: string): ReactElement => (
  <BooleanInput
    key={source}
    source={source}
    label={label}
    alwaysOn
    parse={(on) => on || undefined}
  />
);
