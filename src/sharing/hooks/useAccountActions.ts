import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useDialogs } from '../../hooks/useDialogs';
import type { Account } from '../models/account';
import { deleteSharesByOwner } from '../repositories/shareRepository';
import { useLocalSignOut } from './useAccount';
import { useAuthorizedCall } from './useAuthorizedCall';

interface AccountActions {
  signOut: (account: Account) => Promise<void>;
  confirmAccountDeletion: () => Promise<void>;
  isDeleting: boolean;
}

export function useAccountActions(openSignIn: () => void): AccountActions {
  const { shareApi } = useServices();
  const { confirmAction } = useDialogs();
  const signOutLocally = useLocalSignOut();
  const deleteLocalShares = useDatabaseWrite(['shares'], deleteSharesByOwner);
  // A deletion never resumes: the user could sign in to another account.
  const runAuthorizedCall = useAuthorizedCall(() => {
    openSignIn();
  });
  const deletion = useMutation({
    mutationFn: async ({ email, token }: Account) => {
      await shareApi.deleteAccount(token);
      await signOutLocally();
      await deleteLocalShares(email);
      showToast('Account deleted');
    },
  });

  return {
    async signOut({ token }) {
      await signOutLocally();
      showToast('Signed out');
      // Offline, the token stays on the server until it expires.
      await shareApi.signOut(token).catch(() => undefined);
    },
    async confirmAccountDeletion() {
      const isConfirmed = await confirmAction({
        title: 'Delete your account?',
        message:
          'Your published codes stop working, and your email address and shared photos are erased. Workouts and logs on this phone stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await runAuthorizedCall(deletion.mutateAsync);
      }
    },
    isDeleting: deletion.isPending,
  };
}
