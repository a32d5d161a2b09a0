import {expect, test} from 'vitest';
import {setUpTestApp} from '../support/app.js';
import {
  approveTicket,
  arrangeApprovedTicket,
  arrangeLoad,
  arrangeRequest,
  assignRequest,
  buildCleaning,
  buildSkip,
  buildTicket,
  createJpeg,
  dischargeTicket,
  postPhoto,
  postRecord,
} from '../support/scenarios.js';
import {getServiceRecord} from './support.js';

const testApp = await setUpTestApp();

async function uploadFirstPhoto(driver, job) {
  await postPhoto(driver, job.photos[0].id, await createJpeg()).expect(201);
}

/** Arranges a discharged ticket with 400 L from the request and 333 L from another business. */
async function arrangeSharedTicket() {
  const load = await arrangeLoad(testApp, {volumes: [400]});
  const {driver, operator, tanker} = load;
  const request = await assignRequest(testApp, driver, {
    entityValues: {name: 'Rival Diner'},
    trapValues: {label: 'Rival trap'},
  });
  const otherJob = await postRecord(
    driver,
    '/trap-jobs',
    buildCleaning({request, tanker}, {volumeL: 333, ackName: 'Rival chef'}),
  );
  await uploadFirstPhoto(driver, otherJob);
  const ticket = await postRecord(
    driver,
    '/tickets',
    buildTicket({jobs: [...load.jobs, otherJob], operator}),
  );
  await approveTicket({operator, ticket}, {note: 'Rival waste was watery'});
  await dischargeTicket({operator, ticket});
  return {...load, ticket};
}

test('shows the details of a cleaned trap', async () => {
  const scenario = await arrangeRequest(testApp);
  const cleaning = buildCleaning(scenario, {
    volumeL: 412.5,
    condition: 'damaged',
    selectionMethod: 'nfc',
    ackName: 'Mei Lin',
    notes: 'Cracked lid',
  });
  await postRecord(scenario.assistant, '/trap-jobs', cleaning);

  const {text} = await getServiceRecord(scenario);

  expect(text).toContain(
    'Volume 412.5 L Condition Damaged Identification Tag read Recorded by Alex Assistant Acknowledged by Mei Lin',
  );
  expect(text).toContain('Notes Cracked lid');
});

test('shows nothing of another business on the same ticket', async () => {
  const scenario = await arrangeSharedTicket();

  const {text, imageCount} = await getServiceRecord(scenario);

  expect(text).toContain(`Ticket ${scenario.ticket.number}`);
  expect(text).not.toMatch(/Rival|333 L|733 L/);
  expect(imageCount).toBe(0);
});

test('names no plant while the ticket is only approved', async () => {
  const scenario = await arrangeApprovedTicket(testApp);

  const {text} = await getServiceRecord(scenario);

  expect(text).toContain('DISPOSAL Not discharged yet');
  expect(text).not.toContain(scenario.ticket.plant.name);
});

test('names the plant once the waste is discharged', async () => {
  const scenario = await arrangeApprovedTicket(testApp);
  await dischargeTicket(scenario);

  const {text} = await getServiceRecord(scenario);

  expect(text).toContain(`DISPOSAL ${scenario.ticket.plant.name} Discharged`);
});

test('states that no trap was cleaned when every trap is skipped', async () => {
  const scenario = await arrangeRequest(testApp);
  const skip = buildSkip(scenario, {skipReason: 'Blocked by a van'});
  await postRecord(scenario.driver, '/trap-jobs', skip);

  const {text} = await getServiceRecord(scenario);

  expect(text).toContain('Service record No trap cleaned');
  expect(text).toContain('SKIPPED TRAP Trap 1 Reason Blocked by a van');
});

test('lists a trap that has no job as not recorded', async () => {
  const scenario = await arrangeLoad(testApp, {volumes: [400], trapCount: 2});

  const {text} = await getServiceRecord(scenario);

  expect(text).toContain('Traps cleaned 1 of 2');
  expect(text).toContain('Trap 2 Capacity 500 L Not recorded');
});

test('shows the original volume and the reason of a corrected job', async () => {
  const scenario = await arrangeLoad(testApp, {volumes: [400]});
  await postRecord(
    scenario.driver,
    `/trap-jobs/${scenario.jobs[0].id}/correct`,
    {volumeL: 40, reason: 'Extra zero'},
  );

  const {text} = await getServiceRecord(scenario);

  expect(text).toContain('40 L Corrected from 400 L');
  expect(text).toContain('Correction Extra zero');
});

test('embeds a received photo and marks one that is not received', async () => {
  const scenario = await arrangeLoad(testApp, {volumes: [400]});
  await uploadFirstPhoto(scenario.driver, scenario.jobs[0]);

  const {text, imageCount} = await getServiceRecord(scenario);

  expect(imageCount).toBe(1);
  expect(text).toContain('Photo not received yet After cleaning');
});

test.each([
  ['slashes', 'SR/2025/14', 'service-record-SR-2025-14'],
  ['quotes and a line break', 'A"; b=\r\nc', 'service-record-A-b-c'],
  ['accents', 'Peña 7', 'service-record-Pena-7'],
  ['Arabic script', 'طلب ١٢', 'service-record-12'],
  ['200 characters', 'x'.repeat(200), `service-record-${'x'.repeat(65)}`],
])(
  'sends an ASCII file name for a reference with %s',
  async (_, externalReference, expectedStem) => {
    const {driver, request} = await arrangeRequest(testApp, {
      requestValues: {externalReference},
    });

    const response = await driver.api.get(
      `/requests/${request.id}/service-record`,
    );

    expect(response.get('Content-Disposition')).toBe(
      `attachment; filename=${expectedStem}.pdf`,
    );
  },
);
