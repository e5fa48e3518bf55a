import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { openTestDatabase } from './testDatabase';
import { createTestServices } from './testServices';

/** Runs pending promises, and the timers and animations due within `durationMs`. */
export async function flushUpdates(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The database of `services`, for arranging and inspecting stored data. */
export async function getDatabase(services) {
  return openTestDatabase(await services.openSqlConnection());
}

/** Renders <App>. `seed(transaction, services)` stores data before the launch. */
export async function launchApp({
  services = createTestServices(),
  seed = undefined,
} = {}) {
  if (seed) {
    const database = await getDatabase(services);
    await database.runTransaction(transaction => seed(transaction, services));
  }
  render(<App services={services} />);
  await flushUpdates();
  await flushUpdates();
  return services;
}

/** Kills the app and launches it again on the same phone. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp({ services });
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
  await flushUpdates();
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function openTab(name) {
  await pressControl('tab', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** SQLite then rejects every write, as it does when the disk is full. */
export async function setDatabaseReadOnly(services, isReadOnly) {
  const connection = await services.openSqlConnection();
  await connection.executeScript(`PRAGMA query_only = ${isReadOnly}`);
}

/** Opens a wheel field, selects the option with each given label, and confirms. */
export async function pickFromWheels(fieldName, optionsByWheel) {
  await pressButton(fieldName);
  for (const [wheelLabel, optionLabel] of Object.entries(optionsByWheel)) {
    const wheel = screen.getByLabelText(wheelLabel);
    const index = wheel.props.items.findIndex(
      item => item.label === optionLabel,
    );
    fireEvent(wheel, 'valueChange', undefined, index);
  }
  await pressButton('Done');
}
