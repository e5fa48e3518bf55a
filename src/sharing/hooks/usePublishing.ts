import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import type { Account } from '../models/account';
import { publishPayload } from '../operations/publishPayload';
import { saveWorkoutShare } from '../repositories/shareRepository';
import { assertWithinLimits, createSnapshot } from '../utils/payloadFormat';
import { useAuthorizedCall, type RequestSignIn } from './useAuthorizedCall';
import { useCodeActions } from './useCodeActions';
import { useConnectionCheck } from './useConnectionCheck';
import type { ShareContent } from './useShareContent';

interface Publishing {
  /** Publishes, then opens the system share sheet. */
  publishWorkout: () => Promise<void>;
  isPublishing: boolean;
  /** The failure of the latest connection check or attempt to publish. */
  error: Error | null;
}

export function usePublishing(
  { workoutId, payload, code: currentCode }: ShareContent,
  requestSignIn: RequestSignIn,
): Publishing {
  const services = useServices();
  const runAuthorizedCall = useAuthorizedCall(requestSignIn);
  const saveShare = useDatabaseWrite(['shares'], saveWorkoutShare);
  const { sendCode } = useCodeActions();
  const connectionCheck = useConnectionCheck(currentCode);

  async function publishAndSaveShare({
    email,
    token,
  }: Account): Promise<string> {
    const code = await publishPayload(services, token, payload);
    const snapshot = createSnapshot(payload);
    await saveShare({ workoutId, code, ownerEmail: email, snapshot });
    return code;
  }

  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async () => {
      assertWithinLimits(payload);
      // Offline, this fails before the user is asked to sign in.
      await services.shareApi.checkHealth();
      return runAuthorizedCall(publishAndSaveShare);
    },
  });

  function sendNewCode(code: string | null): void {
    if (code) {
      sendCode(payload.name, code).catch(showErrorToast);
    }
  }

  async function publishWorkout(): Promise<void> {
    connectionCheck.reset();
    // `error` reports a failure. onSuccess is skipped once the screen has closed.
    await mutateAsync(undefined, { onSuccess: sendNewCode }).catch(() => null);
  }

  return {
    publishWorkout,
    isPublishing: isPending,
    error: error ?? connectionCheck.error,
  };
}
