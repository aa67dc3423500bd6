import { Alert, Box, Card, CardActionArea, Stack, Typography } from '@mui/material';
import { MINUTE, type Reply } from '@water/core';
import { adminApi, MOST_COUNTED } from '@water/core/admin';
import { lazy, type ReactElement, Suspense } from 'react';
import { Link, LinkBase, Title } from 'react-admin';
import { Vitals } from './operator/Vitals';
import { filtered } from './parts/links';
import { Loaded } from './parts/Loaded';
import { useReply } from './server/use-reply';
import { color } from './theme';

// The chart library is large, and what waits should not wait for it.
const Growth = lazy(async () => ({ default: (await import('./growth/Growth')).Growth }));

function Queues({ data }: { data: Reply<typeof adminApi.getAttention> }): ReactElement {
  const settings = useReply(adminApi.getSettings).data;
  const queues: [label: string, count: number, to: string][] = [
    ['Problems to decide', data.problems, filtered('problems', { status: 'with_admin' })],
    ['Reported chats', data.orders.chat, filtered('orders', { concern: 'chat' })],
    ['Suppliers to review', data.approvals, filtered('suppliers', { waiting: true })],
    ['Requests to sell', data.joinRequests, '/applicants'],
    ['Licences to check again', data.licenceChecks, '/licences'],
    ['Reported reviews', data.reportedReviews, filtered('reviews', { reported: true })],
    ['Locked orders', data.orders.locked, filtered('orders', { concern: 'locked' })],
    ['Orders open for 3 hours', data.orders.stalled, filtered('orders', { concern: 'stalled' })],
    ['Open refunds', data.orders.refund, filtered('orders', { concern: 'refund' })],
    ['Unconfirmed payment claims', data.orders.claim, filtered('orders', { concern: 'claim' })],
    ['Delivered, no cash recorded', data.orders.unpaid, filtered('orders', { concern: 'unpaid' })],
    ['Code typed far from the door', data.orders.far, filtered('orders', { concern: 'far' })],
    ['Deletion requests', data.deletions, filtered('deletions', { status: 'pending' })],
  ];
  return (
    <Stack spacing={2}>
      <Typography variant="h5" component="h1">
        {queues.some(([, count]) => count > 0) ? 'Waiting for you' : 'Nothing is waiting for you'}
      </Typography>
      {data.deletionsNearDeadline > 0 && (
        <Alert severity="error">
          <Link to="/deletions">
            Deletion requests near their deadline: {data.deletionsNearDeadline}
          </Link>
        </Alert>
      )}
      {settings && !settings.terms && !settings.termsInHindi && (
        <Alert severity="warning">
          Sign-in links to terms of use, and there are none.{' '}
          <Link to="/settings">Add your terms.</Link>
        </Alert>
      )}
      {settings && !(settings.operatorName && settings.grievanceContact) && (
        <Alert severity="warning">
          Customers cannot yet see who runs this marketplace.{' '}
          <Link to="/settings">Add your name and grievance contact.</Link>
        </Alert>
      )}
      <Vitals />
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          gridTemplateColumns: 'repeat(auto-fill, minmax(min(220px, 45%), 1fr))',
        }}
      >
        {queues.map(([label, count, to]) => (
          <Card
            key={label}
            sx={{ borderTop: 4, borderColor: count > 0 ? color.action : 'transparent' }}
          >
            <CardActionArea component={LinkBase} to={to} sx={{ p: 2, height: '100%' }}>
              <Typography
                variant="h4"
                component="p"
                color={count > 0 ? 'primary' : 'textSecondary'}
                sx={{ fontWeight: 700 }}
              >
                {count === MOST_COUNTED ? `${count}+` : count}
              </Typography>
              <Typography color="textPrimary">{label}</Typography>
            </CardActionArea>
          </Card>
        ))}
      </Box>
    </Stack>
  );
}

export function Attention(): ReactElement {
  const { data, error } = useReply(adminApi.getAttention, undefined, MINUTE);
  return (
    <>
      <Title title="Dashboard" />
      <Loaded error={error}>{data && <Queues data={data} />}</Loaded>
      <Suspense>{data && <Growth />}</Suspense>
    </>
  );
}
