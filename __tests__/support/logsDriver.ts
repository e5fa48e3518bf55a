import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from './appDriver';
import { logBenchPresses } from './logBuilders';

/** Opens the Logs tab with one bench press session for each entry. */
export async function launchLogs(weightsByStart = {}, services = undefined) {
  const appServices = await launchApp({
    services,
    seed: transaction => logBenchPresses(transaction, weightsByStart),
  });
  await openTab('Logs');
  return appServices;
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
