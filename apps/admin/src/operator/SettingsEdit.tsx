import { DELHI, formatPaise, limits, parseRupees, type Reply } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, TextInput } from 'react-admin';
import { EditPage } from '../parts/EditPage';
import { RupeesInput } from '../parts/inputs';
import { request } from '../server/request';

type Fields = Reply<typeof adminApi.getSettings>;
type Settings = Fields & { id: string };

/** react-admin turns an emptied input into null. */
function fromTyped({
  fee,
  servedCities,
  operatorName,
  grievanceContact,
  terms,
  termsInHindi,
}: Partial<Settings> & { fee: string }): Fields {
  return {
    platformFeePaise: parseRupees(fee) ?? 0,
    servedCities: servedCities ?? [],
    operatorName: operatorName ?? '',
    grievanceContact: grievanceContact ?? '',
    terms: terms ?? '',
    termsInHindi: termsInHindi ?? '',
  };
}

export function SettingsEdit(): ReactElement {
  return (
    <EditPage<Settings, { fee: string }, Fields>
      id="current"
      title="Settings"
      toTyped={({ platformFeePaise }) => ({ fee: formatPaise(platformFeePaise) })}
      fromTyped={fromTyped}
      send={(edit) => request(adminApi.updateSettings, edit)}
    >
      <RupeesInput
        source="fee"
        mostPaise={limits.platformFeePaise}
        label="Platform fee in rupees"
        helperText="Added to each order from the next checkout on."
      />
      <CheckboxGroupInput
        source="servedCities"
        choices={[{ id: DELHI, name: 'New Delhi' }]}
        helperText="Untick to stop new orders."
      />
      <TextInput
        source="operatorName"
        label="Operator's legal name"
        helperText="Shown on invoices, in Help and in the privacy notice."
      />
      <TextInput
        source="grievanceContact"
        multiline
        helperText="The officer's name, with a phone number or email address."
      />
      <TextInput
        source="terms"
        label="Terms of use"
        multiline
        maxRows={12}
        helperText="Linked at sign-in. Each line is a paragraph. The stores ask that they forbid abuse in chats and reviews."
      />
      <TextInput
        source="termsInHindi"
        label="Terms of use in Hindi"
        multiline
        maxRows={12}
        helperText="Without them, Hindi readers get the English."
      />
    </EditPage>
  );
}
