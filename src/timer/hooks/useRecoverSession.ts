import { useServices } from '../../contexts/ServicesContext';
import { reportDeviceError } from './reportDeviceError';
import { cancelBackupNotifications } from './useBackupNotifications';
import { useSessionDialogs } from './useSessionDialogs';
import { useSessionActions } from './useSessionStore';

/** The function resolves to false if the last launch left no session unfinished. */
export function useRecoverSession(): () => Promise<boolean> {
  const { notifications, speech } = useServices();
  const { restoreSession } = useSessionActions();
  const { showRecoveryDialog } = useSessionDialogs();

  return async () => {
    const session = await restoreSession();
    if (!session) {
      return false;
    }
    cancelBackupNotifications(notifications).catch(reportDeviceError);
    speech.prepareEngine().catch(reportDeviceError);
    await showRecoveryDialog(session);
    return true;
  };
}
