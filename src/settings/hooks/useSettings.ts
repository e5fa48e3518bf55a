import { useServices } from '../../contexts/ServicesContext';
import {
  useStoredValue,
  useStoredValueWriter,
} from '../../hooks/useStoredValue';
import {
  DEFAULT_SETTINGS,
  STORED_SETTINGS,
  type Settings,
} from '../models/settings';

/** Settings are loaded before the first screen renders. */
export function useSettings(): Settings {
  const { locale } = useServices();
  const storedSettings = useStoredValue(STORED_SETTINGS);
  return storedSettings ?? DEFAULT_SETTINGS[locale.measurementSystem];
}

export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  const settings = useSettings();
  const writeSettings = useStoredValueWriter(STORED_SETTINGS);
  return changes => writeSettings({ ...settings, ...changes });
}
