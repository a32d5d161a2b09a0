import {DEMO_TAGS} from '../../dev/demoData/index.mjs';

export const DRIVER = 'omar.haddad';
export const OPERATOR = 'nadia.karim';
export const INSPECTOR = 'layla.mansour';

export function holdTag(phone, tagLabel) {
  return phone.callControl(
    'nfc.holdTag',
    DEMO_TAGS.find(tag => tag.label === tagLabel).tagId,
  );
}

export async function addPhoto(phone, kind) {
  await phone.pressButton(`photos.take.${kind}`);
  await phone.pressButton('camera.shutter');
  await phone.pressButton('common.done');
}

export async function openStartedRequest(phone) {
  await phone.pressTab('requests.tabs.inProgress');
  await phone.pressButton('Lantern Noodle Bar');
}

export async function fillCleaningForm(phone, volumeText) {
  await phone.fillField('cleaning.volume', volumeText);
  await addPhoto(phone, 'before');
  await addPhoto(phone, 'after');
  await phone.fillField('cleaning.customerName', 'Mei Tan');
}

export async function openEntity(phone, name) {
  await phone.fillField('entities.searchPlaceholder', name);
  await phone.pressButton(name);
}

/** Opens each tab in turn and saves it as `<tab>-<stateName>`. */
export async function captureTabs(phone, tabNames, stateName) {
  for (const tabName of tabNames) {
    await phone.pressTab(`tabs.${tabName}`);
    await phone.takeScreenshot(`${tabName.toLowerCase()}-${stateName}`);
  }
}
