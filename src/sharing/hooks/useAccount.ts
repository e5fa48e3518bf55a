import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { Services } from '../../services/services';
import { throwSaveError } from '../../utils/UserFacingError';
import type { Account } from '../models/account';

const ACCOUNT_QUERY_KEY = ['account'];
const EMAIL_STORAGE_KEY = 'accountEmail';

/** On iOS the token outlives an uninstall, and the email address does not. */
async function readAccount({
  keyValueStorage,
  tokenStorage,
}: Services): Promise<Account | null> {
  const email = await keyValueStorage.getItem(EMAIL_STORAGE_KEY);
  if (!email) {
    await tokenStorage.deleteToken();
    return null;
  }
  const token = await tokenStorage.readToken();
  return token ? { email, token } : null;
}

/** An unreadable token counts as signed out, since signing in replaces it. */
export function createAccountQuery(services: Services): {
  queryKey: QueryKey;
  queryFn: () => Promise<Account | null>;
} {
  return {
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => readAccount(services).catch(() => null),
  };
}

/** Returns undefined while loading, and null when signed out. */
export function useAccount(): Account | null | undefined {
  return useQuery(createAccountQuery(useServices())).data;
}

export function useSignIn(): (email: string, code: string) => Promise<void> {
  const { shareApi, keyValueStorage, tokenStorage } = useServices();
  const queryClient = useQueryClient();
  return async (email, code) => {
    const token = await shareApi.verifySignInCode(email, code);
    await tokenStorage.writeToken(token).catch(throwSaveError);
    await keyValueStorage
      .setItem(EMAIL_STORAGE_KEY, email)
      .catch(throwSaveError);
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, { email, token });
  };
}

/** Removes the account from this device without a network call. */
export function useLocalSignOut(): () => Promise<void> {
  const { keyValueStorage, tokenStorage } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await keyValueStorage.removeItem(EMAIL_STORAGE_KEY);
    await tokenStorage.deleteToken();
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, null);
  };
}
