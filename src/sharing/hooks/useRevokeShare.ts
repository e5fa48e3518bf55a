import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useDialogs } from '../../hooks/useDialogs';
import { hasFailureReason } from '../models/ShareApiError';
import { deleteShareByCode } from '../repositories/shareRepository';
import { useAuthorizedCall, type RequestSignIn } from './useAuthorizedCall';

interface Revocation {
  confirmRevocation: (code: string) => Promise<void>;
  /** The code that is being revoked. */
  pendingCode: string | null;
}

export function useRevokeShare(requestSignIn: RequestSignIn): Revocation {
  const { shareApi } = useServices();
  const { confirmAction } = useDialogs();
  const runAuthorizedCall = useAuthorizedCall(requestSignIn);
  const deleteLocalShare = useDatabaseWrite(['shares'], deleteShareByCode);

  async function revokeShare(token: string, code: string): Promise<void> {
    await shareApi.revokeShare(token, code).catch(error => {
      // A 404 means that the code is revoked already.
      if (!hasFailureReason(error, 'notFound')) {
        throw error;
      }
    });
    await deleteLocalShare(code);
    showToast('Code revoked');
  }

  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (code: string) =>
      runAuthorizedCall(({ token }) => revokeShare(token, code)),
  });

  return {
    async confirmRevocation(code) {
      const isConfirmed = await confirmAction({
        title: `Revoke ${code}?`,
        message:
          'The code stops working for everyone. Copies that friends have saved stay with them.',
        confirmLabel: 'Revoke code',
        isDestructive: true,
      });
      if (isConfirmed) {
        await mutateAsync(code);
      }
    },
    pendingCode: isPending ? variables : null,
  };
}
