import { screen } from '@testing-library/react-native';
import {
  DEFAULT_CRITERIA,
  STORED_CRITERIA,
} from '../../src/generator/models/criteria';
import { launchApp, pressButton } from './appDriver';
import { createTestServices } from './testServices';

/** Matches only Jump rope, Double-under and Box jump. */
export const THREE_MATCHES = { equipment: ['jump-rope', 'box'] };

/** Launches the app and opens the Generate sheet with `criteria` remembered. */
export async function launchGenerateSheet({
  subscription = 'trial',
  criteria = {},
  seed = undefined,
} = {}) {
  const services = createTestServices();
  services.billing.setSubscription(subscription);
  await services.keyValueStorage.setItem(
    STORED_CRITERIA.key,
    JSON.stringify({ ...DEFAULT_CRITERIA, ...criteria }),
  );
  await launchApp({ services, seed });
  await pressButton('Generate workout');
  return services;
}

export async function launchGeneratedDraft(options = {}) {
  const services = await launchGenerateSheet(options);
  await pressButton('Generate');
  return services;
}

/** The names of the draft's exercises, in order. */
export function listDraftExercises() {
  return screen
    .getAllByRole('button', { name: /^Swap / })
    .map(button => button.props.accessibilityLabel.replace('Swap ', ''));
}
