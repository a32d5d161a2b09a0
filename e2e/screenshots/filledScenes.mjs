import {
  addPhoto,
  captureTabs,
  DRIVER,
  holdTag,
  INSPECTOR,
  openEntity,
  openStartedRequest,
  OPERATOR,
} from './steps.mjs';

async function captureSignIn(phone) {
  await phone.fillField('signIn.username', DRIVER);
  await phone.takeScreenshot('sign-in-filled');
}

async function captureCrewTabs(phone) {
  await phone.waitForText('Saffron House Kitchen');
  await captureTabs(
    phone,
    ['Requests', 'Discharge', 'Profile', 'Summary'],
    'filled',
  );
  await phone.pressButton('statuses.discharged');
  await phone.takeScreenshot('ticket-discharged');
}

async function captureCleaning(phone) {
  await openStartedRequest(phone);
  await phone.takeScreenshot('request-filled');
  await phone.pressButton('nfc.scanTrapTag');
  await holdTag(phone, 'Copper Pot Canteen: Main kitchen');
  await phone.takeScreenshot('tag-scan-wrong-tag');
  await holdTag(phone, 'Lantern Noodle Bar: Dishwash area');
  await phone.fillField('cleaning.volume', '380');
  await addPhoto(phone, 'before');
  await phone.takeScreenshot('cleaning-filled');
  await phone.pressButton('photos.take.after');
  await phone.pressButton('camera.shutter');
  await phone.takeScreenshot('camera-filled');
  await phone.pressButton('common.done');
  await phone.pressButton('cleaning.skip');
  await phone.pressRadio('cleaning.skipReasons.closed');
  await phone.takeScreenshot('cleaning-skip-dialog');
  await phone.pressButton('common.cancel');

  await phone.callControl('network.setOffline', true);
  await phone.pressButton('cleaning.save');
  await phone.page.getByRole('alert').click();
  await phone.goBack();
  await phone.pressTab('tabs.Profile');
  await phone.pressButton('profile.sync');
  await phone.takeScreenshot('unsynced-offline');
}

async function capturePlant(phone) {
  await phone.waitForText('M 77150');
  await phone.takeScreenshot('gate-filled');
  await phone.fillField('gate.searchPlaceholder', 'm77150');
  await phone.waitForText('gate.showAllWaiting');
  await phone.takeScreenshot('gate-result');
  await phone.pressButton('statuses.pending');
  await phone.fillField('review.measured', '1000');
  await phone.selectOption('review.grade', 'B');
  await phone.pressButton('review.approve');
  await phone.takeScreenshot('review-note-required');
  await phone.fillField('review.measured', '');
  await phone.scrollToText('evidence.photoNotReceived');
  await phone.takeScreenshot('review-evidence');
  await phone.pressFirstButton('photos.open.before');
  await phone.takeScreenshot('photo-viewer-filled');
  await phone.goBack();
  await phone.pressFirstButton('Main kitchen');
  await phone.takeScreenshot('job-filled');
  await phone.goBack();
  await phone.goBack();

  await captureTabs(phone, ['Tickets'], 'filled');
  await phone.pressButton('statuses.approved');
  await phone.takeScreenshot('review-approved');
  await phone.pressButton('billing.title');
  await phone.takeScreenshot('billing-filled');
  await phone.goBack();
  await phone.goBack();
  await captureTabs(phone, ['Invoices'], 'filled');
  await phone.pressButton('statuses.issued');
  await phone.takeScreenshot('invoice-issued');
}

async function captureInspection(phone) {
  await phone.waitForText('entities.all');
  await captureTabs(phone, ['Reports', 'Map', 'Entities'], 'filled');
  await phone.pressButton('entities.openFilters');
  await phone.takeScreenshot('entities-filter-sheet');
  await phone.page.mouse.click(10, 10);
  await openEntity(phone, 'Saffron House Kitchen');
  await phone.takeScreenshot('entity-filled');
  await phone.pressFirstButton('statuses.fail');
  await phone.takeScreenshot('report-filled');
  await phone.goBack();

  await phone.pressButton('entity.startInspection');
  await phone.pressButton('inspection.allFine');
  await phone.pressRadio('inspection.questions.lidOk');
  await phone.fillField('inspection.fillLevel', '40');
  await phone.scrollToText('inspection.checklist');
  await phone.takeScreenshot('inspection-filled');
  await addPhoto(phone, 'general');
  await phone.pressRadio('statuses.fail');
  await phone.pressButton('inspection.submit');
  await phone.takeScreenshot('inspection-blocked');
  await phone.pressButton('inspection.followUpDate');
  await phone.takeScreenshot('inspection-calendar-sheet');
}

/** These scenes change nothing on the server, so they run once for each screen size and language. */
export const FILLED_SCENES = [
  {captureScene: captureSignIn},
  {username: 'ravi.nair', hasRejection: true, captureScene: captureCrewTabs},
  {username: DRIVER, hasRejection: true, captureScene: captureCleaning},
  {username: OPERATOR, captureScene: capturePlant},
  {username: INSPECTOR, captureScene: captureInspection},
];
