import {captureTabs, INSPECTOR, openEntity} from './steps.mjs';

async function captureListStates(phone) {
  await phone.pressButton('entities.openFilters');
  await phone.selectOption('entities.sortBy', 'nearest');
  await phone.pressButton('Show');
  await phone.takeScreenshot('entities-location-denied');
  await phone.pressTab('tabs.Map');
  await phone.callControl('maps.setTilesFailing', true);
  await phone.pressButton('map.showMyPosition');
  await phone.takeScreenshot('map-no-tiles-location-denied');
  await phone.fillField('entities.searchPlaceholder', 'zzz');
  await captureTabs(phone, ['Map', 'Entities'], 'no-match');
  await phone.pressButton('nfc.scanTrapTag');
  await phone.callControl('nfc.holdTag', '04FFFFFFFFFFFF');
  await phone.takeScreenshot('entities-unknown-tag');
}

async function captureSelectedPin(phone) {
  await phone.pressTab('tabs.Map');
  await phone.pressButton('map.showMyPosition');
  await phone.takeScreenshot('map-my-position');
  await phone.page.mouse.dblclick(240, 390);
  await phone.page
    .getByTestId('cluster-map')
    .getByRole('button', {name: 'Saffron House Kitchen'})
    .click();
  await phone.takeScreenshot('map-selected-pin');
}

async function captureOfflineInspection(phone) {
  await openEntity(phone, 'Olive Court Grill');
  await phone.pressTab('entity.cleanings');
  await phone.scrollToText('share.serviceRecord');
  await phone.takeScreenshot('entity-cleanings');
  await phone.goBack();

  await phone.callControl('network.setOffline', true);
  await openEntity(phone, 'Midnight Karak Corner');
  await phone.takeScreenshot('entity-no-traps-offline');
  await phone.pressTab('entity.cleanings');
  await phone.takeScreenshot('entity-cleanings-offline');
  await phone.pressButton('entity.startInspection');
  await phone.pressButton('inspection.submit');
  await phone.takeScreenshot('inspection-invalid');
  await phone.pressButton('inspection.allFine');
  await phone.goBack();
  await phone.goBack();

  await openEntity(phone, 'Saffron House Kitchen');
  await phone.pressButton('entity.startInspection');
  await phone.pressButton('inspection.allFine');
  await phone.fillField('inspection.fillLevel', '10');
  await phone.pressRadio('statuses.pass');
  await phone.pressButton('inspection.submit');
  await phone.takeScreenshot('report-offline');
  await phone.goBack();
  await phone.goBack();
  await phone.pressButton('common.clearSearch');
  await captureTabs(phone, ['Entities', 'Reports'], 'offline');
}

export const INSPECTOR_SCENES = [
  {
    username: INSPECTOR,
    arrangeDevice: controls =>
      controls.permissions.setStatus('location', 'blocked'),
    captureScene: captureListStates,
  },
  {username: INSPECTOR, captureScene: captureSelectedPin},
  {username: INSPECTOR, captureScene: captureOfflineInspection},
  {
    username: INSPECTOR,
    arrangeDevice: controls => controls.maps.setAvailable(false),
    captureScene: phone => captureTabs(phone, ['Map'], 'unavailable'),
  },
  {
    username: INSPECTOR,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'noResponse', url: '/traps'}),
    captureScene: phone => captureTabs(phone, ['Entities'], 'loading'),
  },
  {
    username: INSPECTOR,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'lostResponse', url: '/traps'}),
    captureScene: phone => captureTabs(phone, ['Entities'], 'error'),
  },
  {
    username: INSPECTOR,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'noResponse', url: '/entities'}),
    captureScene: phone => captureTabs(phone, ['Reports'], 'loading'),
  },
  {
    username: INSPECTOR,
    arrangeDevice: controls =>
      controls.network.addFault({type: 'serverError', url: '/entities'}),
    captureScene: phone => captureTabs(phone, ['Reports'], 'error'),
  },
  {
    username: INSPECTOR,
    mutatesDatabase: true,
    arrangeServer: server => server.runSql('truncate entities cascade'),
    captureScene: phone => captureTabs(phone, ['Entities', 'Reports'], 'empty'),
  },
];
