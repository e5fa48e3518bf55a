import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { Account } from '../models/account';
import type { PublishedShare } from '../models/apiContract';
import { useAuthorizedCall } from './useAuthorizedCall';

/** The account's active codes, newest first. The result is null after a 401. */
export function usePublishedShares(
  account: Account,
  openSignIn: () => void,
): UseQueryResult<PublishedShare[] | null> {
  const { shareApi } = useServices();
  // The call need not resume: signing in changes the query's key.
  const runAuthorizedCall = useAuthorizedCall(() => {
    openSignIn();
  });
  return useQuery({
    queryKey: ['publishedShares', account],
    queryFn: () => runAuthorizedCall(({ token }) => shareApi.listShares(token)),
    meta: { entities: ['shares'] },
    gcTime: 0,
  });
}
