import { fireEvent, screen } from '@testing-library/react-native';
import {
  addAccount,
  addActiveSession,
  createPopulatedDevice,
} from '../backup/populatedDevice';
import { createDevice, exportZip, readDeviceState } from '../backup/testDevice';
import { flushUpdates, openTab, pressButton } from '../support/appDriver';
import { getUnitOption, openSettings } from '../support/settingsDriver';
import { createTestServices } from '../support/testServices';

let zipBytes;

beforeAll(async () => {
  const pendingZip = exportZip(await createPopulatedDevice());
  await jest.advanceTimersByTimeAsync(1000);
  zipBytes = await pendingZip;
});

async function pickBackup(services, bytes = zipBytes) {
  services.files.selectFile(bytes);
  await pressButton('Restore from backup');
}

async function restoreOnFreshInstall(services = createTestServices()) {
  await openSettings(services);
  await pickBackup(services);
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  return services;
}

async function confirmDeletion() {
  await pressButton('Delete all data');
  await pressButton('Delete all');
  await pressButton('Delete');
  await screen.findByText('All data deleted');
}

describe('export', () => {
  test('opens the system share with one ZIP file', async () => {
    const { files } = await openSettings();

    await pressButton('Export data');

    await screen.findByRole('heading', { name: 'Export ready' });
    expect(files.sharedFiles).toMatchObject([
      { fileName: 'repertoire-2027-01-08-1800.zip' },
    ]);
  });

  test('says so if the file cannot be written', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'shareZipFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export data');

    expect(
      await screen.findByRole('heading', { name: 'Couldn’t export' }),
    ).toBeOnTheScreen();
  });

  test('reports a missing photo', async () => {
    const device = await openSettings(await createPopulatedDevice());
    await device.photoStore.deletePhoto('sled.jpg');

    await pressButton('Export data');

    expect(
      await screen.findByText(/^1 photo couldn’t be found/),
    ).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('shows what the backup holds and what it replaces', async () => {
    await pickBackup(await openSettings());

    expect(
      await screen.findByLabelText('Logged sessions: 0 on phone, 2 in backup'),
    ).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    const device = await openSettings(await createDevice());
    const stateBefore = await readDeviceState(device);
    await pickBackup(device);

    await pressButton('Cancel');

    expect(await readDeviceState(device)).toEqual(stateBefore);
  });

  test('updates a tab that was already open', async () => {
    await restoreOnFreshInstall();

    await openTab('Workouts');

    expect(
      screen.getByRole('button', { name: 'Start Leg day' }),
    ).toBeOnTheScreen();
  });

  test('applies the backup’s settings', async () => {
    await restoreOnFreshInstall();

    expect(getUnitOption('lb')).toBeChecked();
  });

  test('schedules the backup’s reminders', async () => {
    const { notifications } = await restoreOnFreshInstall();

    expect(notifications.store.getState().scheduled).toMatchObject([
      { trigger: { type: 'daily', hour: 7, minute: 30 } },
    ]);
  });

  test('asks for the notification permission that the reminders need', async () => {
    const services = createTestServices();
    const { store } = services.notifications;
    store.setState({ permission: 'undetermined' });

    await restoreOnFreshInstall(services);

    expect(store.getState()).toMatchObject({
      permission: 'granted',
      scheduled: [{ trigger: { type: 'daily' } }],
    });
  });

  test('keeps its progress bar open on Android Back', async () => {
    const services = await openSettings();
    jest
      .spyOn(services.photoStore, 'writePhoto')
      .mockReturnValue(new Promise(() => undefined));
    await pickBackup(services);
    await pressButton('Restore');

    fireEvent(screen.getByTestId('modal'), 'requestClose');
    await flushUpdates();

    expect(
      screen.getByRole('progressbar', { name: 'Restoring your data' }),
    ).toBeOnTheScreen();
  });

  test('names the cause of a refusal and offers another file', async () => {
    await pickBackup(await openSettings(), zipBytes.slice(0, 100));

    expect(
      await screen.findByText(/^This file is incomplete/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Choose another file' }),
    ).toBeOnTheScreen();
  });

  test('is refused during a workout', async () => {
    const device = await openSettings(await createPopulatedDevice());
    await addActiveSession(device);

    await pickBackup(device);

    expect(screen.getByText(/^A workout is in progress/)).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  test('says what happens to published codes', async () => {
    await openSettings();

    await pressButton('Delete all data');

    expect(
      screen.getByText(/^Codes you published keep working/),
    ).toBeOnTheScreen();
  });

  test('offers an export, and returns from it with nothing deleted', async () => {
    const { files } = await openSettings(await createPopulatedDevice());
    await pressButton('Delete all data');

    await pressButton('Export first');
    await pressButton('Done');

    expect(files.sharedFiles).toHaveLength(1);
    expect(screen.getByLabelText('Workouts: 1 to delete')).toBeOnTheScreen();
  });

  test('changes nothing unless confirmed', async () => {
    const device = await openSettings(await createPopulatedDevice());
    const stateBefore = await readDeviceState(device);
    await pressButton('Delete all data');
    await pressButton('Delete all');

    await pressButton('Cancel');

    expect(await readDeviceState(device)).toEqual(stateBefore);
  });

  test('returns the screens to their first state', async () => {
    await openSettings(await createPopulatedDevice());

    await confirmDeletion();

    expect(getUnitOption('kg')).toBeChecked();
    await openTab('Workouts');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  test('signs the user out', async () => {
    const device = await createDevice();
    await addAccount(device);
    await openSettings(device);

    await confirmDeletion();

    expect(await device.tokenStorage.readToken()).toBeNull();
    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  test('cancels the reminders', async () => {
    const { notifications } = await openSettings(await createPopulatedDevice());
    expect(await notifications.listScheduledIds()).toHaveLength(1);

    await confirmDeletion();

    expect(await notifications.listScheduledIds()).toEqual([]);
  });
});
