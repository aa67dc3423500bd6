import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Endpoint, Input, Reply } from '@water/core';
import { useLogoutIfAccessDenied } from 'react-admin';
import { request } from './request';

/** Reads an endpoint that is not a resource. Refresh, and every action, reads it again. */
export function useReply<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
  refetchInterval?: number,
): UseQueryResult<Reply<E>> {
  const signOutIfEnded = useLogoutIfAccessDenied();
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () =>
      request(endpoint, input).catch(async (error: unknown) => {
        await signOutIfEnded(error);
        throw error;
      }),
    refetchInterval,
  });
}
