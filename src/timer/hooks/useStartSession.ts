import { useServices } from '../../contexts/ServicesContext';
import { reportDeviceError } from './reportDeviceError';
import { useSessionActions } from './useSessionStore';

export function useStartSession(): (workoutId: string) => Promise<void> {
  const { notifications, speech } = useServices();
  const { startSession } = useSessionActions();

  async function requestPermissionOnce(): Promise<void> {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
    }
  }

  return async workoutId => {
    speech.prepareEngine().catch(reportDeviceError);
    // Asked first, so that the lead-in does not elapse during the prompt.
    await requestPermissionOnce().catch(reportDeviceError);
    await startSession(workoutId);
  };
}
