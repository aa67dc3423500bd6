import { Alert, Button } from '@mui/material';
import { type TrustCheck, trustChecks } from '@water/core';
import { adminApi, type SupplierFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, LinkBase, required, TextInput, useRedirect } from 'react-admin';
import { Action, ReasonedAction } from '../parts/Action';
import { PhoneInput } from '../parts/inputs';
import { request } from '../server/request';
import { nextStepAfterErasure } from './lost-owner';
import { asRequested, whyNoLabBadge } from './vetted-facts';

const checklist: Record<TrustCheck, string> = {
  licence: 'The licence photo is readable and matches the name and number',
  lab_report: 'The lab report matches the brand, date and figures given',
  address: 'The address and pin are where the business is',
  upi: "The UPI id is the business's own",
};

function Approval({
  file,
  label,
  done,
  changes,
}: {
  file: SupplierFile;
  label: string;
  done: string;
  changes?: boolean;
}): ReactElement {
  const { id, revision, labReport, upiId } = changes ? asRequested(file) : file;
  const labFault = labReport && whyNoLabBadge(labReport);
  const given = trustChecks.filter(
    (check) => (check !== 'lab_report' || (labReport && !labFault)) && (check !== 'upi' || upiId),
  );
  return (
    <Action<{ checks: TrustCheck[]; reason?: string | null }>
      label={label}
      look="main"
      explanation={`Tick only what you have checked yourself. Customers see each tick as a badge with today's date. ${changes ? 'A badge for something that changes goes unless you tick it again.' : 'It will have no other badges.'}`}
      done={done}
      defaults={{ checks: [] }}
      run={({ checks, reason }) =>
        request(changes ? adminApi.approveChanges : adminApi.approveSupplier, {
          id,
          revision,
          checks: checks ?? [],
          reason,
        })
      }
    >
      {labFault && <Alert severity="warning">The lab report cannot be ticked: {labFault}.</Alert>}
      <CheckboxGroupInput
        source="checks"
        label="Checklist"
        row={false}
        choices={given.map((check) => ({ id: check, name: checklist[check] }))}
      />
      <TextInput
        source="reason"
        label="Reason (optional)"
        helperText="The supplier reads it"
        multiline
      />
    </Action>
  );
}

export function SupplierActions({ file }: { file: SupplierFile }): ReactElement {
  const { id, status, revision } = file;
  const redirect = useRedirect();
  return (
    <>
      {status === 'draft' && (
        <>
          <Button variant="outlined" component={LinkBase} to={`/suppliers/${id}`}>
            Correct the draft
          </Button>
          <Action
            label="Delete the draft"
            look="danger"
            explanation="Its details, papers, products and invitations go, and anyone who has joined it becomes a customer again. This cannot be undone."
            done="Draft deleted"
            run={() => request(adminApi.deleteDraft, { id }).then(() => redirect('/suppliers'))}
          />
        </>
      )}
      {!file.owner && (
        <Action<{ ownerPhone: string }>
          label="Invite an owner"
          look={file.invitedOwnerPhone ? undefined : 'main'}
          explanation="This replaces any earlier invitation, and lasts 7 days."
          done="Invited"
          defaults={{ ownerPhone: file.invitedOwnerPhone ?? '' }}
          run={(values) => request(adminApi.inviteOwner, { id, ...values })}
        >
          <PhoneInput source="ownerPhone" label="Owner's mobile number" />
        </Action>
      )}
      {status === 'approved' && file.upiId && (
        <Action
          label={file.upiLinkWorks ? 'UPI link fails' : 'UPI link works'}
          explanation={
            file.upiLinkWorks
              ? 'Customers will be shown the QR code first again.'
              : `UPI apps refuse payment links to personal ids and small merchants. Tick this only once "Open a UPI app" has paid ${file.upiId} from a phone. Customers are then offered the link before the QR code.`
          }
          done="Saved"
          run={() =>
            request(adminApi.setUpiLink, { id, revision: file.revision, works: !file.upiLinkWorks })
          }
        />
      )}
      {file.owner && (
        <Action<{ ownerPhone: string; reason: string }>
          label="Change the owner"
          explanation="For a sale, or an owner who has lost their number. Check who is asking: the present owner becomes a customer at once, and the new one has 7 days to accept. UPI payments go to the same id until the new owner changes it."
          done="New owner invited"
          defaults={{ ownerPhone: '', reason: '' }}
          run={(values) => request(adminApi.handOverSupplier, { id, ...values })}
        >
          <PhoneInput source="ownerPhone" label="New owner's mobile number" />
          <TextInput
            source="reason"
            helperText="The supplier reads it"
            validate={required()}
            multiline
          />
        </Action>
      )}
      {status === 'approved' && (
        <ReasonedAction
          label="Suspend"
          look="danger"
          explanation="Customers stop seeing it at once and its placed orders are rejected. Accepted orders can finish. The supplier reads your reason."
          done="Suspended"
          run={(values) => request(adminApi.suspendSupplier, { id, ...values })}
        />
      )}
      {status === 'pending' && (
        <>
          <ReasonedAction
            label="Reject"
            look="danger"
            explanation="The owner reads your reason, and can correct it and submit again."
            done="Rejected"
            run={(values) => request(adminApi.rejectSupplier, { id, revision, ...values })}
          />
          <Approval file={file} label="Approve" done="Approved" />
        </>
      )}
      {file.hasRequestedChanges && (
        <>
          <ReasonedAction
            label="Refuse the changes"
            look="danger"
            explanation="The approved values stay live. The owner reads your reason."
            done="Changes refused"
            run={(values) => request(adminApi.rejectChanges, { id, revision, ...values })}
          />
          <Approval file={file} label="Approve the changes" done="Changes approved" changes />
        </>
      )}
      {status === 'suspended' && !nextStepAfterErasure(file) && (
        <Approval file={file} label="Reinstate" done="Reinstated" />
      )}
    </>
  );
}
