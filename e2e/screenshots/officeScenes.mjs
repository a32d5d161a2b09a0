import {captureTabs, OPERATOR} from './steps.mjs';

const DRIVER = 'jose.ferreira';

async function captureWithdrawnRequest(phone, server) {
  await phone.pressButton('Nomad Cloud Kitchen');
  await phone.pressButton('request.start');
  await phone.pressButton('Main kitchen');
  await phone.fillField('cleaning.volume', '350');
  await server.runSql(
    `update requests set status = 'cancelled', closed_at = now()
     from entities where entities.id = entity_id and name = 'Nomad Cloud Kitchen' and closed_at is null`,
  );
  await phone.page.reload();
  await phone.pressTab('requests.tabs.inProgress');
  await phone.pressButton('statuses.cancelled');
  await phone.takeScreenshot('request-cancelled-with-draft');
  await phone.goBack();

  await phone.callControl('permissions.setStatus', 'notifications', 'blocked');
  await captureTabs(phone, ['Profile'], 'notifications-denied');
  await phone.pressButton('profile.sync');
  await server.runSql('delete from sessions');
  await phone.pressButton('sync.syncNow');
  await phone.takeScreenshot('sign-in-session-ended');
}

async function capturePlantChoice(phone) {
  await phone.pressTab('tabs.Discharge');
  await phone.pressButton('discharge.submit');
  await phone.takeScreenshot('discharge-invalid');
}

async function captureMissingTariff(phone) {
  await phone.pressTab('tabs.Tickets');
  await phone.pressButton('statuses.discharged');
  await phone.pressButton('billing.title');
  await phone.takeScreenshot('billing-no-tariff');
}

/** States that a change in the back office causes. They follow the scene that adds a second plant. */
export const OFFICE_SCENES = [
  {username: DRIVER, captureScene: captureWithdrawnRequest},
  {
    username: DRIVER,
    arrangeServer: server =>
      server.runSql(
        "update trap_jobs set ticket_id = null from tankers where tankers.id = tanker_id and plate = 'K 51906'",
      ),
    captureScene: capturePlantChoice,
  },
  {
    username: OPERATOR,
    arrangeServer: server =>
      server.runSql(
        "update tariffs set valid_from = valid_from + interval '10 years'",
      ),
    captureScene: captureMissingTariff,
  },
].map(scene => ({...scene, mutatesDatabase: true}));
