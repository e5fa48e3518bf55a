import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Share } from 'react-native';
import { textSharing } from '../../src/services/textSharing';
import { tokenStorage } from '../../src/services/tokenStorage';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));
jest.mock('expo-secure-store');

test('writes, reads and deletes the token under one secure key', async () => {
  await tokenStorage.writeToken('token');
  await tokenStorage.readToken();
  await tokenStorage.deleteToken();

  expect(setItemAsync).toHaveBeenCalledWith('sharingToken', 'token');
  expect(getItemAsync).toHaveBeenCalledWith('sharingToken');
  expect(deleteItemAsync).toHaveBeenCalledWith('sharingToken');
});

test('reads the clipboard', async () => {
  getStringAsync.mockResolvedValue('K7P2QX');

  expect(await textSharing.readClipboard()).toBe('K7P2QX');
});

test('writes the clipboard', async () => {
  await textSharing.writeClipboard('K7P2QX');

  expect(setStringAsync).toHaveBeenCalledWith('K7P2QX');
});

test('shares text as the message, which both platforms send', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await textSharing.shareText('Import code: K7P2QX');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Import code: K7P2QX' });
});
