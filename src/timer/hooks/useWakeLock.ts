import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { reportDeviceError } from './reportDeviceError';

export function useWakeLock(): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    keepAwake.acquireLock().catch(reportDeviceError);
    return () => {
      keepAwake.releaseLock().catch(reportDeviceError);
    };
  }, [keepAwake]);
}
