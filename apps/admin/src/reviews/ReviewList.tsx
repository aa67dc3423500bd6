import { Rating, Stack, Typography } from '@mui/material';
import { adminApi, type ModeratedReview } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { Action, ReasonedAction } from '../parts/Action';
import { formatDay, formatReason } from '../parts/format';
import { onlyFilter, supplierFilter } from '../parts/inputs';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';
import { request } from '../server/request';

function Moderation({
  review: { id, moderation, reports },
}: {
  review: ModeratedReview;
}): ReactElement {
  return (
    <Stack
      direction="row"
      sx={{ gap: 1, whiteSpace: 'nowrap', flexWrap: { xs: 'wrap', lg: 'nowrap' } }}
    >
      {reports.length > 0 && (
        <Action
          label="Keep"
          explanation="The review stays as it is, and its reports are closed."
          done="Reports closed"
          run={() => request(adminApi.dismissReports, { id, upTo: reports.at(-1)?.at })}
        />
      )}
      {moderation === 'visible' && (
        <ReasonedAction
          label="Hide text"
          explanation="The words and their author’s name go out of sight. The stars still count."
          done="Text hidden"
          run={(values) => request(adminApi.hideReview, { id, ...values })}
        />
      )}
      {moderation !== 'void' && (
        <ReasonedAction
          label="Void"
          look="danger"
          explanation="The review goes, and its stars stop counting."
          done="Review voided"
          run={(values) => request(adminApi.voidReview, { id, ...values })}
        />
      )}
    </Stack>
  );
}

const filters = [supplierFilter, onlyFilter('reported', 'Reported only')];

export function ReviewList(): ReactElement {
  return (
    <Table<ModeratedReview>
      filters={filters}
      nothing="No review matches."
      columns={{
        Supplier: (row) => <Link to={`/suppliers/${row.supplierId}/show`}>{row.supplierName}</Link>,
        Review: (row) => (
          <>
            <Rating
              readOnly
              size="small"
              value={row.stars}
              sx={{ display: 'flex', color: row.stars <= 2 ? 'error.main' : 'primary.main' }}
            />
            <Typography variant="caption" color="textSecondary">
              {row.stars} of 5 · {row.authorName ?? 'A customer'} · {formatDay(row.createdAt)}
            </Typography>
            <Typography variant="body2">{row.text}</Typography>
            {row.reply && (
              <Typography variant="body2" color="textSecondary">
                Reply: {row.reply}
              </Typography>
            )}
          </>
        ),
        Reports: (row) => row.reports.map(({ reason }) => reason ?? 'No reason given').join(' · '),
        Status: (row) => (
          <>
            <Pill status={row.moderation} />
            {formatReason(row.moderationReason)}
          </>
        ),
        Actions: (row) => <Moderation review={row} />,
      }}
    />
  );
}
