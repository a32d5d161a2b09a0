import {DEMO_PASSWORD} from '../../dev/demoData/index.mjs';
import {captureTabs, OPERATOR} from './steps.mjs';

const OPERATOR_TABS = ['Gate', 'Tickets', 'Invoices'];

async function captureGateStates(phone) {
  await phone.fillField('gate.searchPlaceholder', 'K 30448');
  await phone.waitForText('gate.noMatchTitle');
  await phone.takeScreenshot('gate-no-match');
  await phone.pressButton('gate.tankerTag');
  await phone.takeScreenshot('gate-tag-sheet');
  await phone.pressButton('gate.enterByHand');
  await phone.pressButton('gate.scan');
  await phone.callControl('camera.holdCode', '999999');
  await phone.takeScreenshot('scanner-no-match');
  await phone.pressButton('common.close');
  await phone.callControl('permissions.setStatus', 'camera', 'blocked');
  await phone.pressButton('gate.scan');
  await phone.takeScreenshot('scanner-denied');
  await phone.goBack();
  await captureTabs(phone, ['Profile'], 'operator');
}

async function captureReviewStates(phone) {
  await phone.pressButton('statuses.stale');
  await phone.takeScreenshot('review-pending');
  await phone.pressButton('review.reject');
  await phone.pressButton('review.confirmReject');
  await phone.takeScreenshot('review-reject-dialog');
  await phone.pressButton('common.cancel');
  await phone.fillField('review.measured', '3,400');
  await phone.pressButton('review.approve');
  await phone.takeScreenshot('review-invalid');
  await phone.callControl('network.setOffline', true);
  await phone.takeScreenshot('review-offline');
  await phone.goBack();
  await phone.takeScreenshot('review-leave-dialog');
  await phone.pressButton('review.leave');
  await phone.pressButton('M 77150');
  await phone.takeScreenshot('review-error');
  await phone.goBack();
  await captureTabs(phone, OPERATOR_TABS, 'offline');
}

async function captureBillingStates(phone) {
  await phone.pressTab('tabs.Invoices');
  await phone.pressButton('common.today');
  await phone.takeScreenshot('invoices-calendar-sheet');
  await phone.pressButton('common.cancel');
  await phone.pressButton('statuses.void');
  await phone.takeScreenshot('invoice-void');
  await phone.goBack();
  await phone.pressButton('statuses.issued');
  await phone.pressButton('invoice.void');
  await phone.takeScreenshot('invoice-void-dialog');
  await phone.pressButton('common.cancel');
  await phone.goBack();

  await phone.pressTab('tabs.Tickets');
  await phone.pressFirstButton('statuses.discharged');
  await phone.takeScreenshot('review-discharged');
  await phone.callControl('network.addFault', {
    type: 'delay',
    delayMs: 3000,
    count: 2,
  });
  await phone.pressButton('billing.title');
  await phone.takeScreenshot('billing-loading');
  await phone.pressButton('review.correctTitle');
  await phone.takeScreenshot('correct-measurement');
  await phone.goBack();
  await phone.callControl('network.setOffline', true);
  await phone.takeScreenshot('billing-offline');
}

async function addEmptyPlant(server) {
  await server.importRows('companies', [
    {code: 'WEST', name: 'Westside Recycling Plant', type: 'plant'},
  ]);
  await server.importRows('users', [
    {
      username: 'west.operator',
      name: 'Ines Duarte',
      role: 'operator',
      companyCode: 'WEST',
      password: DEMO_PASSWORD,
    },
  ]);
}

export const OPERATOR_SCENES = [
  {username: OPERATOR, captureScene: captureGateStates},
  {username: OPERATOR, captureScene: captureReviewStates},
  {username: OPERATOR, captureScene: captureBillingStates},
  {
    username: OPERATOR,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'noResponse', url: /tickets|invoices/}),
    captureScene: phone => captureTabs(phone, OPERATOR_TABS, 'loading'),
  },
  {
    username: OPERATOR,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'serverError', url: /tickets|invoices/}),
    captureScene: phone => captureTabs(phone, OPERATOR_TABS, 'error'),
  },
  {
    username: 'west.operator',
    mutatesDatabase: true,
    arrangeServer: addEmptyPlant,
    captureScene: phone => captureTabs(phone, OPERATOR_TABS, 'empty'),
  },
];
