import { DELHI, formatPaise, limits, parseRupees, type Reply } from '@water/core';
import type { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, TextInput } from 'react-admin';
import { EditPage, PageForm } from '../parts/Forms';
import { RupeesInput } from '../parts/inputs';

type Settings = Reply<typeof adminApi.getSettings> & { id: string };

/** react-admin turns an emptied input into null. */
function fromTyped({
  fee,
  servedCities,
  operatorName,
  grievanceContact,
}: Partial<Settings> & { fee: string }): object {
  return {
    platformFeePaise: parseRupees(fee),
    servedCities: servedCities ?? [],
    operatorName: operatorName ?? '',
    grievanceContact: grievanceContact ?? '',
  };
}

function SettingsForm({ settings }: { settings: Settings }): ReactElement {
  return (
    <PageForm defaultValues={{ fee: formatPaise(settings.platformFeePaise) }}>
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
    </PageForm>
  );
}

export function SettingsEdit(): ReactElement {
  return (
    <EditPage<Settings>
      id="current"
      title="Settings"
      redirect={false}
      transform={fromTyped}
      form={(settings) => <SettingsForm settings={settings} />}
    />
  );
}
