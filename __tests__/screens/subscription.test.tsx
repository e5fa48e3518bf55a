import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { unavailableBilling } from '../../src/services/billing';
import {
  launchGeneratedDraft,
  launchGenerateSheet,
  listDraftExercises,
  THREE_MATCHES,
} from '../support/generatorDriver';
import {
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { openSettings } from '../support/settingsDriver';
import { createTestServices } from '../support/testServices';

async function launchPaywall(options = {}) {
  const services = await launchGenerateSheet({
    subscription: 'none',
    ...options,
  });
  await pressButton('Generate');
  return services;
}

describe('the paywall', () => {
  test('shows the price, the trial and the renewal terms', async () => {
    await launchPaywall();

    expect(
      screen.getByText('7 days free, then £3.99 a month'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/every month until you cancel/)).toBeOnTheScreen();
  });

  test('offers no second trial', async () => {
    await launchPaywall({ subscription: 'lapsed' });

    expect(
      screen.getByText('£3.99 a month until you cancel'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  test('returns to the sheet with its criteria after a purchase', async () => {
    await launchGenerateSheet({ subscription: 'none' });
    await pressControl('radio', 'CrossFit');
    await pressButton('Generate');

    await pressButton('Start free trial');

    expect(screen.getByRole('radio', { name: 'CrossFit' })).toBeChecked();
  });

  test.each([
    ['cancelled', 'The purchase wasn’t completed, so you’re not subscribed.'],
    [
      'error',
      'Couldn’t reach the store. Check your connection, then try again.',
    ],
  ])(
    'stays open with a message when the store answers "%s"',
    async (response, message) => {
      const { billing } = await launchPaywall();
      billing.store.setState({ response });

      await pressButton('Start free trial');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
    },
  );

  test('loads the plan again after a failure', async () => {
    const { billing } = await launchGenerateSheet({ subscription: 'none' });
    billing.store.setState({ response: 'error' });
    await pressButton('Generate');
    billing.store.setState({ response: 'success' });

    await pressButton('Try again');

    expect(screen.getByText('7-day free trial')).toBeOnTheScreen();
  });

  test('closes when Restore finds a subscription', async () => {
    const { billing } = await launchPaywall();
    billing.setSubscription('paid');

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });

  test('says when Restore finds nothing', async () => {
    await launchPaywall();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Your store account has no active subscription to restore.',
    );
  });

  test('links to the terms', async () => {
    await launchPaywall();

    await pressControl('link', 'Terms');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://repertoire.example/terms',
    );
  });

  test('says that the production billing is unavailable', async () => {
    await launchApp({
      services: createTestServices({ billing: unavailableBilling }),
    });
    await pressButton('Generate workout');

    await pressButton('Generate');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Subscriptions aren’t available yet.',
    );
  });
});

test.each([
  ['works at expiresAt plus 3 days', new Date(2027, 0, 18, 18), 'Generated'],
  [
    'shows the paywall 1 s later',
    new Date(2027, 0, 18, 18, 0, 1),
    'Repertoire Plus',
  ],
])('offline, Generate %s', async (_, time, expectedText) => {
  const services = await launchGenerateSheet({ subscription: 'trial' });
  services.billing.store.setState({ response: 'error' });
  services.clock.setTime(time);
  await relaunchApp(services);
  await pressButton('Generate workout');

  await pressButton('Generate');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('after the subscription has lapsed', () => {
  test.each(['Regenerate', 'Swap Box jump'])(
    '%s shows the paywall',
    async buttonName => {
      const { billing } = await launchGeneratedDraft({
        criteria: THREE_MATCHES,
      });
      billing.setSubscription('lapsed');

      await pressButton(buttonName);

      expect(
        screen.getByRole('button', { name: 'Subscribe' }),
      ).toBeOnTheScreen();
    },
  );

  test('a saved workout still opens', async () => {
    const services = await launchGeneratedDraft();
    const names = listDraftExercises();
    await pressButton('Save');
    services.billing.setSubscription('lapsed');

    await relaunchApp(services);
    await pressButton(/^Full-body HIIT/);

    expect(listDraftExercises()).toEqual(names);
  });
});

describe('Settings', () => {
  async function launchSettings(subscription) {
    const services = createTestServices();
    services.billing.setSubscription(subscription);
    return openSettings(services);
  }

  test('shows the status that was checked on launch', async () => {
    await launchSettings('trial');

    expect(screen.getByText('Free trial until 15 Jan')).toBeOnTheScreen();
  });

  test('Restore updates the status', async () => {
    const { billing } = await launchSettings('none');
    billing.setSubscription('paid');

    await pressButton('Restore subscription');

    expect(screen.getByText('Active until 7 Feb')).toBeOnTheScreen();
  });

  test('opens the paywall for a user without a subscription', async () => {
    await launchSettings('none');

    await pressButton(/^Repertoire Plus/);

    expect(screen.getByText('7-day free trial')).toBeOnTheScreen();
  });

  test('links to the store’s subscription page', async () => {
    await launchSettings('paid');

    await pressControl('link', 'Manage subscription');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });
});
