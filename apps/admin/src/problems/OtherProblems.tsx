import { Typography } from '@mui/material';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatDay, inWords } from '../parts/format';
import { filtered } from '../parts/links';
import { Loaded } from '../parts/Loaded';
import { Facts, Panel } from '../parts/Panel';
import { useReply } from '../server/use-reply';
import { kindNames } from './ProblemList';

const SHOWN = 6;

interface Props {
  whose: 'supplier' | 'driver' | 'customer';
  partyId: string;
  /** The order whose problem is on the page. */
  except: string;
}

export function OtherProblems({ whose, partyId, except }: Props): ReactElement {
  const filter = { [`${whose}Id`]: partyId };
  const { data, error } = useReply(adminApi.listProblems, { ...filter, limit: SHOWN });
  const others = data?.items.filter(({ id }) => id !== except);
  return (
    <Panel title={`The ${whose}’s other problems`}>
      <Loaded error={error}>
        {others?.length === 0 ? (
          <Typography variant="body2">None.</Typography>
        ) : (
          others && (
            <Facts
              rows={others.map(({ id, kind, status, outcome, reportedAt, text }) => [
                formatDay(reportedAt),
                <span key={id}>
                  <Link to={`/problems/${id}/show`}>{kindNames[kind]}</Link>
                  {[' ', inWords(outcome ?? status), text].filter(Boolean).join(' · ')}
                </span>,
              ])}
            />
          )
        )}
      </Loaded>
      {data?.nextCursor && <Link to={filtered('problems', filter)}>See them all</Link>}
    </Panel>
  );
}
