import { Button, Stack } from '@mui/material';
import { parseIndianDate, toIndianDate } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { AutocompleteInput, Form, ReferenceInput, useNavigate, useNotify } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { IndianDateInput, notBefore } from '../parts/inputs';
import { requestFile } from '../server/request';
import { pathOf, type View } from './view';

type Typed = Partial<Record<keyof View, string | null>>;

const viewOf = ({ from, to, supplierId }: Typed): View => ({
  from: parseIndianDate(from ?? '') ?? '',
  to: parseIndianDate(to ?? '') ?? '',
  supplierId: supplierId || undefined,
});

async function download({ supplierId, ...period }: View): Promise<void> {
  const file = await (supplierId
    ? requestFile(adminApi.downloadStatementInvoices, { id: supplierId, ...period })
    : requestFile(adminApi.downloadStatements, period));
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: `${supplierId ? 'invoices' : 'statements'}-${period.from}-to-${period.to}.csv`,
  }).click();
  URL.revokeObjectURL(href);
}

function Controls({ show }: { show(typed: Typed): void }): ReactElement {
  const { handleSubmit } = useFormContext<Typed>();
  const notify = useNotify();
  const showAndDownload = handleSubmit((typed) => {
    show(typed);
    return download(viewOf(typed)).catch((error: Error) =>
      notify(error.message, { type: 'error' }),
    );
  });
  const width = { width: 140, minWidth: 0 };
  return (
    <Stack direction="row" sx={{ columnGap: 1, mb: 1, alignItems: 'start', flexWrap: 'wrap' }}>
      <IndianDateInput source="from" label="From" sx={width} />
      <IndianDateInput source="to" label="To" sx={width} alsoValidate={notBefore('from')} />
      <ReferenceInput source="supplierId" reference="suppliers">
        <AutocompleteInput
          label="Supplier"
          optionText="name"
          sx={{ width: 288 }}
          onChange={() => void handleSubmit(show)()}
        />
      </ReferenceInput>
      <Button type="submit" variant="outlined" sx={{ mt: 1 }}>
        Show
      </Button>
      <Button variant="outlined" sx={{ mt: 1 }} onClick={() => void showAndDownload()}>
        Download CSV
      </Button>
    </Stack>
  );
}

/** The page and the file both follow what is typed here, so they cannot differ. */
export function ViewForm(view: View): ReactElement {
  const navigate = useNavigate();
  function show(typed: Typed): void {
    const path = pathOf(viewOf(typed));
    navigate(path, { replace: path === pathOf(view) });
  }
  return (
    <Form
      defaultValues={{ ...view, from: toIndianDate(view.from), to: toIndianDate(view.to) }}
      onSubmit={show}
    >
      <Controls show={show} />
    </Form>
  );
}
