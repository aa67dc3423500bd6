import { Alert, Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { limits, type Message } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { ReasonedAction } from '../parts/Action';
import { formatMoment, formatReason } from '../parts/format';
import { Loaded } from '../parts/Loaded';
import { Facts, Panel } from '../parts/Panel';
import { request } from '../server/request';
import { useReply } from '../server/use-reply';

async function readAll(id: string, cursor?: string): Promise<Message[]> {
  const page = await request(adminApi.readChat, { id, cursor, limit: limits.pageSize });
  return [...page.items, ...(page.nextCursor ? await readAll(id, page.nextCursor) : [])];
}

/** A mutation, so that nothing reads the chat but the admin's own press. */
function Reader({ id, children }: { id: string; children: ReactElement | false }): ReactElement {
  const {
    mutate,
    data: messages,
    error,
    isPending,
  } = useMutation({ mutationFn: () => readAll(id) });
  return (
    <>
      {error && <Alert severity="error">{error.message}</Alert>}
      {messages?.length === 0 && <Typography variant="body2">Nobody wrote anything.</Typography>}
      {messages && (
        <Facts
          rows={messages.map(({ at, senderName, party, text }) => [
            formatMoment(at),
            `${senderName} (${party}): ${text}`,
          ])}
        />
      )}
      <Typography variant="body2" color="textSecondary">
        Each reading goes in the audit log, under your name.
      </Typography>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        <Button variant="outlined" disabled={isPending} onClick={() => mutate()}>
          {messages ? 'Read it again' : 'Read the chat'}
        </Button>
        {children}
      </Stack>
    </>
  );
}

/** Absent while the chat is closed to admins, unless `always`. */
export function ChatPanel({ id, always }: { id: string; always?: boolean }): ReactElement | null {
  const { data, error } = useReply(adminApi.getChatStanding, { id });
  if (!always && !error && !data?.readable) return null;
  return (
    <Panel title="Chat">
      <Loaded error={error}>
        {data?.readable ? (
          <>
            {data.reports.length > 0 && (
              <Facts
                rows={data.reports.map(({ at, party, reason, handled }) => [
                  formatMoment(at),
                  `Reported by the ${party}${handled ? ' (handled)' : ''}: ${formatReason(reason)}`,
                ])}
              />
            )}
            <Reader id={id}>
              {data.reports.some(({ handled }) => !handled) && (
                <ReasonedAction
                  label="Mark as handled"
                  explanation="It leaves the queue of reported chats. Only admins read your reason."
                  done="Marked as handled"
                  run={({ reason }) => request(adminApi.closeChatReports, { id, reason })}
                />
              )}
            </Reader>
          </>
        ) : (
          data && (
            <Typography variant="body2">
              Closed to admins: no party has reported it or sent you this problem.
            </Typography>
          )
        )}
      </Loaded>
    </Panel>
  );
}
