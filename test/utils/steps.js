import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, pressRadio, selectOption} from './interactions';

export async function startRequest(entityName) {
  await pressButton(entityName);
  await pressButton('Start');
  await screen.findByText('In progress');
}

/** Starts an assigned request and chooses a trap from its list. */
export async function openCleaningForm(entityName, trapLabel) {
  await startRequest(entityName);
  await pressButton(trapLabel);
}

export async function takePhoto(kind) {
  await pressButton(`Take ${kind} photo`);
  await pressButton('Shutter');
  await pressButton('Done');
}

export async function fillCleaningForm({
  volumeText = '400',
  ackName = 'Mei Lin',
} = {}) {
  await fillField('Volume collected', volumeText);
  await takePhoto('before');
  await takePhoto('after');
  await fillField('Customer’s name', ackName);
}

export async function saveCleaning(values) {
  await fillCleaningForm(values);
  await pressButton('Save cleaning');
  await screen.findByText('Cleaning saved');
}

export async function fillMeasurement(measuredText, grade) {
  await fillField('Measured', measuredText);
  await selectOption('Waste grade', `Grade ${grade}`);
}

export async function openInspectionForm(entityName) {
  await pressButton(entityName);
  await pressButton('Start inspection');
}

export async function fillInspectionForm(result) {
  await pressButton('All fine');
  await fillField('Fill level', '10');
  await pressRadio(result);
}

/** Resolves with the items of an API list once it has `count` of them. */
export function waitForItems(client, path, count = 1) {
  return waitFor(async () => {
    const items = await client.listItems(path);
    expect(items).toHaveLength(count);
    return items;
  });
}

/** Resolves with the name and the format signature of the one file given to the share sheet. */
export async function waitForSharedFile({externalApps}) {
  await waitFor(() => expect(externalApps.getSharedPdfs()).toHaveLength(1));
  const [{fileName, bytes}] = externalApps.getSharedPdfs();
  return {fileName, signature: Buffer.from(bytes).toString('ascii', 0, 4)};
}

export function waitForNotifications({notifications}, count = 1) {
  return waitFor(() => {
    const shownNotifications = notifications.getShownNotifications();
    expect(shownNotifications).toHaveLength(count);
    return shownNotifications;
  });
}
