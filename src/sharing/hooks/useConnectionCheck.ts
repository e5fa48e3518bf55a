import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { hasFailureReason } from '../models/ShareApiError';
import { deleteShareByCode } from '../repositories/shareRepository';

interface ConnectionCheck {
  error: Error | null;
  reset: () => void;
}

/**
 * Calls the API on mount and on each return to the foreground, and deletes the
 * stored `code` if it was revoked on another device.
 */
export function useConnectionCheck(code: string | null): ConnectionCheck {
  const { shareApi } = useServices();
  const deleteLocalShare = useDatabaseWrite(['shares'], deleteShareByCode);
  const { mutate, error, reset } = useMutation({
    mutationFn: async () => {
      if (!code) {
        return shareApi.checkHealth();
      }
      return shareApi.fetchPayload(code).catch(failure => {
        if (!hasFailureReason(failure, 'notFound')) {
          throw failure;
        }
        return deleteLocalShare(code);
      });
    },
  });
  useEffect(() => mutate(), [mutate]);
  useForegroundEffect(mutate);
  return { error, reset };
}
