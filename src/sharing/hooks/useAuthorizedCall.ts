import { useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import type { Account } from '../models/account';
import { hasFailureReason } from '../models/ShareApiError';
import { createAccountQuery, useLocalSignOut } from './useAccount';

/**
 * Opens the sign-in screen. If it returns a promise that resolves when the
 * screen closes, the interrupted call resumes.
 */
export type RequestSignIn = () => unknown;

type AuthorizedCall = <Result>(
  operation: (account: Account) => Promise<Result>,
) => Promise<Result | null>;

/**
 * Returns a function that runs `operation` signed in. A 401 signs out and asks
 * again. The result is null if the user does not sign in.
 */
export function useAuthorizedCall(
  requestSignIn: RequestSignIn,
): AuthorizedCall {
  const accountQuery = createAccountQuery(useServices());
  const queryClient = useQueryClient();
  const signOutLocally = useLocalSignOut();

  const runAuthorizedCall: AuthorizedCall = async operation => {
    if (!(await queryClient.fetchQuery(accountQuery))) {
      await requestSignIn();
    }
    const account = await queryClient.fetchQuery(accountQuery);
    if (!account) {
      return null;
    }
    try {
      return await operation(account);
    } catch (error) {
      if (!hasFailureReason(error, 'unauthorized')) {
        throw error;
      }
      await signOutLocally();
      showErrorToast(error);
      return runAuthorizedCall(operation);
    }
  };
  return runAuthorizedCall;
}
