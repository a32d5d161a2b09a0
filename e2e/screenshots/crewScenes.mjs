import {DEMO_PASSWORD} from '../../dev/demoData/index.mjs';
import {
  captureTabs,
  DRIVER,
  fillCleaningForm,
  openStartedRequest,
} from './steps.mjs';

const CREW_TABS = ['Requests', 'Discharge', 'Summary'];

async function captureSignInStates(phone) {
  await phone.pressButton('signIn.submit');
  await phone.takeScreenshot('sign-in-invalid');
  await phone.fillField('signIn.username', 'hana.yusuf');
  await phone.fillField('signIn.password', DEMO_PASSWORD);
  await phone.pressButton('signIn.submit');
  await phone.waitForText('errors.mobile_access_disabled');
  await phone.takeScreenshot('sign-in-not-enabled');
  await phone.callControl('network.setOffline', true);
  await phone.pressButton('signIn.submit');
  await phone.takeScreenshot('sign-in-offline');
  await phone.pressButton('English');
  await phone.takeScreenshot('sign-in-language-sheet');
  await phone.pressRadio('العربية');
  await phone.takeScreenshot('sign-in-restart-needed');
}

async function captureEmptyStates(phone) {
  await phone.waitForText('requests.empty.assigned.title');
  await captureTabs(phone, CREW_TABS, 'empty');
  await phone.pressButton('sync.synced');
  await phone.takeScreenshot('unsynced-empty');
}

async function captureMissingTanker(phone) {
  await captureTabs(phone, ['Discharge', 'Requests'], 'no-tanker');
  await phone.pressButton('statuses.assigned');
  await phone.takeScreenshot('request-no-tanker');
}

async function captureNfcStates(phone) {
  for (const availability of ['disabled', 'unsupported', 'available']) {
    await phone.callControl('nfc.setAvailability', availability);
    await phone.pressButton('nfc.scanTrapTag');
    await phone.takeScreenshot(`tag-scan-${availability}`);
    await phone.pressButton('nfc.chooseFromList');
  }
  await phone.pressButton('nfc.scanTrapTag');
  await phone.callControl('nfc.failRead', 'timeout');
  await phone.takeScreenshot('tag-scan-timeout');
}

async function captureFormStates(phone) {
  await phone.callControl('permissions.setStatus', 'location', 'blocked');
  await phone.callControl('permissions.setStatus', 'camera', 'blocked');
  await openStartedRequest(phone);
  await phone.pressButton('Dishwash area');
  await phone.takeScreenshot('cleaning-empty');
  await phone.fillField('cleaning.volume', '700');
  await phone.pressButton('cleaning.save');
  await phone.takeScreenshot('cleaning-invalid');
  await phone.scrollToText('location.blocked');
  await phone.takeScreenshot('cleaning-location-denied');
  await phone.pressButton('photos.take.before');
  await phone.takeScreenshot('camera-denied');
  await phone.goBack();

  await phone.callControl('permissions.setStatus', 'camera', 'granted');
  await fillCleaningForm(phone, '560');
  await phone.pressButton('cleaning.save');
  await phone.takeScreenshot('cleaning-over-capacity-dialog');
  await phone.pressButton('common.cancel');
  await phone.pressButton('photos.open.after');
  await phone.pressButton('photos.delete');
  await phone.takeScreenshot('photo-viewer-delete-dialog');
  await phone.pressButton('common.cancel');
  await phone.goBack();
  await phone.callControl('storage.setWritesFailing', true);
  await phone.fillField('cleaning.volume', '380');
  await phone.pressButton('cleaning.save');
  await phone.takeScreenshot('cleaning-disk-full');
  await phone.pressButton('drafts.discard');
  await phone.takeScreenshot('cleaning-discard-dialog');
}

async function captureQueueStates(phone, server) {
  await phone.pressButton('Cedar Bakery');
  await phone.takeScreenshot('request-assigned');
  await phone.callControl('network.setOffline', true);
  await phone.pressButton('Last cleaned');
  await phone.takeScreenshot('request-start-dialog');
  await phone.pressButton('request.confirmStart');
  await fillCleaningForm(phone, '180');
  await phone.pressButton('cleaning.save');
  await phone.takeScreenshot('requests-saved-toast');
  await openStartedRequest(phone);
  await phone.pressButton('Dishwash area');
  await fillCleaningForm(phone, '380');
  await phone.pressButton('cleaning.save');
  await phone.pressButton('Basement interceptor');
  await phone.pressButton('cleaning.skip');
  await phone.pressRadio('cleaning.skipReasons.noAccess');
  await phone.pressButton('cleaning.confirmSkip');
  await phone.page.getByText('Trap skipped').click();
  await phone.pressTab('requests.tabs.doneToday');
  await phone.pressButton('Lantern Noodle Bar');
  await phone.takeScreenshot('request-collected-offline');
  await phone.goBack();
  await captureTabs(phone, [...CREW_TABS, 'Profile'], 'offline');
  await phone.pressButton('profile.signOut');
  await phone.takeScreenshot('profile-sign-out-dialog');
  await phone.pressButton('common.cancel');

  const [request] = await server.runSql(
    "select external_reference from requests join entities on entities.id = entity_id where name = 'Cedar Bakery' and status = 'assigned'",
  );

  await server.admin.post(`/requests/${request.external_reference}/cancel`);
  await phone.callControl('network.addFault', {
    type: 'noResponse',
    url: '/photos',
  });
  await phone.pressButton('profile.sync');
  await phone.callControl('network.setOffline', false);
  await phone.waitForText('Record sent');
  await phone.page.getByRole('alert').click();
  await phone.takeScreenshot('unsynced-filled');
  await phone.pressButton('sync.viewRecord');
  await phone.takeScreenshot('unsynced-record-refused');
  await phone.pressButton('common.discard');
  await phone.takeScreenshot('unsynced-record-discard-dialog');
  await phone.pressButton('common.cancel');
  await phone.goBack();
  await phone.goBack();

  await phone.pressTab('tabs.Discharge');
  await phone.pressFirstButton('Correct volume');
  await phone.takeScreenshot('discharge-correct-dialog');
  await phone.pressButton('common.cancel');
  await phone.pressButton('discharge.submit');
  await phone.takeScreenshot('discharge-refused-job-dialog');
  await phone.pressButton('discharge.submitAnyway');
  await phone.waitForText('ticket.showAtGate');
  await phone.takeScreenshot('ticket-pending');
  await phone.goBack();
  await phone.takeScreenshot('discharge-open-ticket');
  await phone.pressTab('tabs.Profile');
  await phone.pressButton('profile.signOut');
  await phone.pressButton('profile.confirmSignOut');
  await phone.takeScreenshot('sign-in-unsynced');
}

async function captureRejectedTicket(phone) {
  await phone.waitForText('was rejected');
  await phone.takeScreenshot('requests-rejection-notification');
  await phone.page
    .getByText('was rejected')
    .first()
    .waitFor({state: 'detached'});
  await phone.pressTab('tabs.Summary');
  await phone.pressButton('statuses.rejected');
  await phone.takeScreenshot('ticket-rejected');
}

async function captureApprovedTicket(phone) {
  await phone.pressTab('tabs.Discharge');
  await phone.pressButton('statuses.approved');
  await phone.takeScreenshot('ticket-approved');
  await phone.goBack();
  await phone.pressTab('tabs.Requests');
  await phone.pressButton('Nomad Cloud Kitchen');
  await phone.takeScreenshot('request-no-coordinates');
  await phone.goBack();
  await phone.pressTab('requests.tabs.doneToday');
  await phone.pressButton('statuses.collected');
  await phone.takeScreenshot('request-collected');
}

export const CREW_SCENES = [
  {captureScene: captureSignInStates},
  {
    arrangeDevice: controls => controls.storage.setReadsFailing(true),
    captureScene: phone => phone.takeScreenshot('launch-storage-error'),
  },
  {username: 'daniel.mensah', captureScene: captureEmptyStates},
  {username: 'tariq.aziz', captureScene: captureMissingTanker},
  {
    username: 'paolo.reyes',
    captureScene: phone => captureTabs(phone, ['Requests'], 'no-driver'),
  },
  {
    username: DRIVER,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'noResponse', url: '/requests'}),
    captureScene: phone => captureTabs(phone, CREW_TABS, 'loading'),
  },
  {
    username: DRIVER,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'serverError', url: '/auth/me'}),
    captureScene: phone => captureTabs(phone, CREW_TABS, 'error'),
  },
  {username: DRIVER, captureScene: captureRejectedTicket},
  {username: 'jose.ferreira', captureScene: captureNfcStates},
  {username: 'jose.ferreira', captureScene: captureApprovedTicket},
  {username: DRIVER, hasRejection: true, captureScene: captureFormStates},
  {
    username: DRIVER,
    hasRejection: true,
    mutatesDatabase: true,
    captureScene: captureQueueStates,
  },
];
