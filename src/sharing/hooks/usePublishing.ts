import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import type { Account } from '../models/account';
import { hasFailureReason } from '../models/ShareApiError';
import { publishPayload } from '../operations/publishPayload';
import {
  deleteShareByCode,
  saveWorkoutShare,
} from '../repositories/shareRepository';
import { assertWithinLimits, createSnapshot } from '../utils/payloadFormat';
import { useAuthorizedCall, type RequestSignIn } from './useAuthorizedCall';
import { useCodeActions } from './useCodeActions';
import type { ShareContent } from './useShareContent';

interface Publishing {
  /** Publishes, then opens the system share sheet. */
  publishWorkout: () => Promise<unknown>;
  isPublishing: boolean;
  /** The failure of the latest connection check or attempt to publish. */
  error: Error | null;
}

/**
 * Calls the API on mount and on each return to the foreground, and forgets
 * `code` if it was revoked on another device.
 */
function useConnectionCheck(
  code: string | null,
  onSettled: (error: Error | null) => void,
): void {
  const { shareApi } = useServices();
  const deleteLocalShare = useDatabaseWrite(['shares'], deleteShareByCode);

  function checkConnection(): void {
    const request = code
      ? shareApi.fetchPayload(code).catch(error => {
          if (!hasFailureReason(error, 'notFound')) {
            throw error;
          }
          return deleteLocalShare(code);
        })
      : shareApi.checkHealth();
    request.then(() => onSettled(null), onSettled);
  }

  const handleMount = useEffectEvent(checkConnection);
  useEffect(() => handleMount(), []);
  useForegroundEffect(checkConnection);
}

export function usePublishing(
  { workoutId, payload, code: currentCode }: ShareContent,
  requestSignIn: RequestSignIn,
): Publishing {
  const services = useServices();
  const runAuthorized = useAuthorizedCall(requestSignIn);
  const saveShare = useDatabaseWrite(['shares'], saveWorkoutShare);
  const { sendCode } = useCodeActions();
  const [error, setError] = useState<Error | null>(null);
  useConnectionCheck(currentCode, setError);

  async function publishAndSave({ email, token }: Account): Promise<string> {
    const code = await publishPayload(services, token, payload);
    const snapshot = createSnapshot(payload);
    await saveShare({ workoutId, code, ownerEmail: email, snapshot });
    return code;
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: async () => {
      assertWithinLimits(payload);
      // Offline, this fails before the user is asked to sign in.
      await services.shareApi.checkHealth();
      return runAuthorized(publishAndSave);
    },
  });

  function publishWorkout(): Promise<unknown> {
    setError(null);
    return mutateAsync(undefined, {
      // Does not run if the user has left the screen.
      onSuccess(code) {
        if (code) {
          sendCode(payload.name, code).catch(showErrorToast);
        }
      },
    }).catch(setError);
  }

  return { publishWorkout, isPublishing: isPending, error };
}
