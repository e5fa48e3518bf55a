import { screen } from '@testing-library/react-native';
import { launchApp, openTab } from './appDriver';
import { createTestServices } from './testServices';

export async function openSettings(services = createTestServices()) {
  await launchApp({ services });
  await openTab('Settings');
  return services;
}

export function getUnitOption(name) {
  return screen.getByRole('radio', { name });
}
