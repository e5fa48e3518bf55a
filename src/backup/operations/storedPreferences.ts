import { STORED_EXERCISE_DRAFT } from '../../exercises/models/exerciseDraft';
import { STORED_CRITERIA } from '../../generator/models/criteria';
import { createStoredValueQuery } from '../../hooks/useStoredValue';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import type { Services } from '../../services/services';
import {
  DEFAULT_SETTINGS,
  STORED_SETTINGS,
} from '../../settings/models/settings';
import type { Preferences } from '../models/backup';

/** Includes default settings: another device's locale may have other ones. */
export async function readPreferences({
  keyValueStorage: storage,
  locale,
}: Pick<Services, 'keyValueStorage' | 'locale'>): Promise<Preferences> {
  const settingsQuery = createStoredValueQuery(storage, STORED_SETTINGS);
  const criteriaQuery = createStoredValueQuery(storage, STORED_CRITERIA);
  const storedSettings = await settingsQuery.queryFn();
  return {
    settings: storedSettings ?? DEFAULT_SETTINGS[locale.measurementSystem],
    generatorCriteria: await criteriaQuery.queryFn(),
  };
}

/**
 * Null `preferences` removes them. The exercise form's draft is always removed,
 * since it can name an exercise or a photo that no longer exists.
 */
export async function replacePreferences(
  storage: KeyValueStorage,
  preferences: Preferences | null,
): Promise<void> {
  const valuesByKey = {
    [STORED_EXERCISE_DRAFT.key]: null,
    [STORED_SETTINGS.key]: preferences?.settings,
    [STORED_CRITERIA.key]: preferences?.generatorCriteria,
  };
  for (const [key, value] of Object.entries(valuesByKey)) {
    if (value) {
      await storage.setItem(key, JSON.stringify(value));
    } else {
      await storage.removeItem(key);
    }
  }
}
