import { fireEvent, screen } from '@testing-library/react-native';
import payload from '../fixtures/sharePayloadV1.json';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  relaunchApp,
} from '../support/appDriver';
import { openSettings } from '../support/settingsDriver';
import { createTestServices } from '../support/testServices';
import {
  completeSignIn,
  failNextCall,
  requestSignInCode,
} from './screenActions';
import { EMAIL, publishFromSender, storeAccount } from './sharingSupport';

let services;

beforeEach(() => {
  services = createTestServices();
});

test('deletes a token that outlived an uninstall', async () => {
  await services.tokenStorage.writeToken('old token');

  await openSettings(services);

  expect(await services.tokenStorage.readToken()).toBeNull();
});

describe('signing in', () => {
  beforeEach(async () => {
    await openSettings(services);
    await pressButton(/^Sign in/);
  });

  test('returns to Settings with the normalised address', async () => {
    await completeSignIn(' Ada@Example.com ');

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test('requests one code on a double tap', async () => {
    const requestCode = jest.spyOn(services.shareApi, 'requestSignInCode');
    await enterText('Email address', EMAIL);
    const button = screen.getByRole('button', { name: 'Email me a code' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(requestCode).toHaveBeenCalledTimes(1);
  });

  test('lasts across a restart', async () => {
    await completeSignIn();

    await relaunchApp(services);
    await openTab('Settings');

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test('accepts the pasted email', async () => {
    await services.textSharing.writeClipboard(
      'Your Repertoire sign-in code is 123456.',
    );
    await requestSignInCode();

    await pressButton('Paste');

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  test('explains an invalid address', async () => {
    await requestSignInCode('ada@');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('explains that the email could not be sent', async () => {
    failNextCall(services, 'requestSignInCode', 'mailFailed');

    await requestSignInCode();

    expect(screen.getByText(/Couldn’t send the email/)).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    await requestSignInCode();

    await enterText('Sign-in code', '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('resends the code after 30 s', async () => {
    await requestSignInCode();
    const requestCode = jest.spyOn(services.shareApi, 'requestSignInCode');
    services.clock.advanceSeconds(30);
    await flushUpdates(1000);

    await pressButton('Resend code');

    expect(requestCode.mock.calls).toEqual([[EMAIL]]);
    expect(screen.getByText(/resend in 30 s/)).toBeOnTheScreen();
  });
});

describe('signed in, with a code from another device', () => {
  let token;

  beforeEach(async () => {
    token = await storeAccount(services);
    await publishFromSender(services, payload, EMAIL);
    await openSettings(services);
  });

  test('Sign out invalidates the token on the server', async () => {
    await pressButton('Sign out');

    await expect(services.shareApi.listShares(token)).rejects.toMatchObject({
      reason: 'unauthorized',
    });
  });

  test('Sign out deletes the token offline', async () => {
    failNextCall(services, 'signOut', 'offline');

    await pressButton('Sign out');

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('Delete account removes the code', async () => {
    await pressButton('Delete account');
    await pressButton('Delete');

    await expect(services.shareApi.fetchPayload('K7P2Q2')).rejects.toThrow(
      'Code not found',
    );
  });

  test('Delete account signs out', async () => {
    await pressButton('Delete account');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  test('Delete account does not resume after a new sign-in', async () => {
    await services.shareApi.signOut(token);
    await pressButton('Delete account');
    await pressButton('Delete');

    await completeSignIn();

    expect(await services.shareApi.fetchPayload('K7P2Q2')).toEqual(payload);
  });

  test('Published codes shows the day and time of publishing', async () => {
    const createdAt = new Date(2020, 2, 5, 14, 30).getTime();
    jest
      .spyOn(services.shareApi, 'listShares')
      .mockResolvedValue([
        { code: 'K7P2Q2', workoutName: 'Leg day', createdAt },
      ]);

    await pressButton('Published codes');

    expect(
      await screen.findByText('Published 5 Mar 2020, 14:30'),
    ).toBeOnTheScreen();
  });

  test('Published codes revokes the code', async () => {
    await pressButton('Published codes');

    await pressButton('Revoke K7P2Q2');
    await pressButton('Revoke code');

    expect(await screen.findByText('No published codes')).toBeOnTheScreen();
  });

  test('Published codes loads after Retry', async () => {
    failNextCall(services, 'listShares', 'offline');
    await pressButton('Published codes');

    await pressButton('Retry');

    expect(await screen.findByText('Leg day')).toBeOnTheScreen();
  });

  test('Published codes loads after a 401 and a new sign-in', async () => {
    await services.shareApi.signOut(token);
    await pressButton('Published codes');

    await completeSignIn();

    expect(await screen.findByText('Leg day')).toBeOnTheScreen();
  });
});
