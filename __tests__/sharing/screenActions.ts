import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/fakeShareApi';
import { ShareApiError } from '../../src/sharing/models/ShareApiError';
import { enterText, flushUpdates, pressButton } from '../support/appDriver';
import { EMAIL } from './sharingSupport';

export async function requestSignInCode(email = EMAIL) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
}

export async function completeSignIn(email = EMAIL) {
  await requestSignInCode(email);
  await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
  await flushUpdates();
}

export function failNextCall({ shareApi }, methodName, reason) {
  jest
    .spyOn(shareApi, methodName)
    .mockRejectedValueOnce(new ShareApiError(reason));
}
