import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { getUnitOption, openSettings } from '../support/settingsDriver';
import { createTestServices } from '../support/testServices';

describe('preferences', () => {
  test('takes the first units from the locale', async () => {
    const locale = { measurementSystem: 'uk', firstWeekday: 1 };
    await openSettings(createTestServices({ locale }));

    expect(getUnitOption('kg')).toBeChecked();
    expect(getUnitOption('mi')).toBeChecked();
  });

  test('keeps changes after a restart', async () => {
    const services = await openSettings();
    await pressControl('radio', 'lb');
    await pressControl('radio', 'mi');
    await pressControl('switch', 'Voice call-outs');

    await relaunchApp(services);
    await openTab('Settings');

    expect(getUnitOption('lb')).toBeChecked();
    expect(getUnitOption('mi')).toBeChecked();
    expect(
      screen.getByRole('switch', { name: 'Voice call-outs' }),
    ).not.toBeChecked();
  });
});

describe('about', () => {
  test.each([
    ['Privacy policy', 'https://repertoire.example/privacy'],
    ['Terms of use', 'https://repertoire.example/terms'],
  ])('%s opens its address from the app config', async (name, url) => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSettings();

    await pressControl('link', name);

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  test('explains what leaves the phone', async () => {
    await openSettings();

    await pressButton('What leaves your phone');

    expect(
      screen.getByRole('heading', { name: 'When you share a workout' }),
    ).toBeOnTheScreen();
  });
});
