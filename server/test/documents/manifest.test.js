import {beforeAll, describe, expect, test} from 'vitest';
import {
  companies,
  tickets,
  trapJobs,
  users,
} from '../../src/db/schema/index.js';
import {setUpTestApp} from '../support/app.js';
import {updateRow} from '../support/factories.js';
import {
  arrangeApprovedTicket,
  arrangeTicket,
  dischargeTicket,
  postRecord,
  rejectTicket,
} from '../support/scenarios.js';
import {getManifest, scanQrCode} from './support.js';

const testApp = await setUpTestApp();
const {db} = testApp;

function correctFirstJob({driver, jobs}, volumeL) {
  return postRecord(driver, `/trap-jobs/${jobs[0].id}/correct`, {
    volumeL,
    reason: 'Typing error',
  });
}

test.each([
  ['a pending', arrangeTicket],
  ['an approved', arrangeApprovedTicket],
])(
  'encodes the number of %s ticket in the QR code',
  async (_, arrangeScenario) => {
    const scenario = await arrangeScenario(testApp);

    const {pdf} = await getManifest(scenario);

    expect(await scanQrCode(pdf)).toBe(scenario.ticket.number);
  },
);

test('states that a pending ticket is neither measured nor discharged', async () => {
  const scenario = await arrangeTicket(testApp);

  const {text} = await getManifest(scenario);

  expect(text).toContain(`Pending Ticket ${scenario.ticket.number}`);
  expect(text).toContain('Measured volume Not measured');
  expect(text).toContain('Time of discharge Not discharged');
});

test('names the collector with its permit, address, phone and tanker', async () => {
  const scenario = await arrangeTicket(testApp, {
    tankerValues: {plate: 'DXB 48213'},
  });
  await updateRow(db, companies, scenario.driver.companyId, {
    name: 'Blue Tankers',
    permitNo: 'WC-0412',
    address: '14 Depot Road',
    phone: '+971 4 555 0142',
  });

  const {text} = await getManifest(scenario);

  expect(text).toContain(
    'Blue Tankers Permit WC-0412 Address 14 Depot Road Phone +971 4 555 0142 Tanker DXB 48213',
  );
});

test('names the driver and the assistant who recorded a job', async () => {
  const scenario = await arrangeTicket(testApp);
  const {driver, assistant, jobs} = scenario;
  await updateRow(db, trapJobs, jobs[0].id, {performedBy: assistant.id});

  const {text} = await getManifest(scenario);

  expect(text).toContain(
    `Driver ${driver.name} Collected by ${assistant.name}`,
  );
});

test('lists a job with its business, trap, local time, acknowledgement and volume', async () => {
  const scenario = await arrangeTicket(testApp, {
    volumes: [1200.5],
    entityValues: {name: 'Golden Wok', licenceNo: 'FB-1', address: '3 Quay St'},
  });
  await updateRow(db, trapJobs, scenario.jobs[0].id, {
    ackName: 'Mei Lin',
    cleanedAt: new Date('2025-03-01T21:30:00Z'),
  });

  const {text} = await getManifest(scenario);

  expect(text).toContain(
    'Golden Wok Licence FB-1 3 Quay St Trap 1 Capacity 1,500 L 2 Mar 2025 01:30 Mei Lin 1,200.5 L',
  );
});

test('states the measurement and time of a discharged ticket', async () => {
  const scenario = await arrangeApprovedTicket(testApp, {
    measurement: {measuredL: 1140, grade: 'A'},
  });
  await dischargeTicket(scenario);
  await updateRow(db, tickets, scenario.ticket.id, {
    dischargedAt: new Date('2025-03-02T10:05:00Z'),
  });

  const {text} = await getManifest(scenario);

  expect(text).toContain('Measured volume 1,140 L -5% against declared');
  expect(text).toContain('Grade A');
  expect(text).toContain('Time of discharge 2 Mar 2025, 14:05');
});

test('names the plant and the operator of an approved ticket', async () => {
  const scenario = await arrangeApprovedTicket(testApp);
  await updateRow(db, users, scenario.operator.id, {name: 'Priya Nair'});

  const {text} = await getManifest(scenario);

  expect(text).toContain(`RECEIVING PLANT ${scenario.ticket.plant.name}`);
  expect(text).toContain('Operator Priya Nair');
});

test.each([
  [1000, /Flagged for a discrepancy .* Meter checked/],
  [1200, /Operator’s note Meter checked/],
])(
  'shows the approval note when %d L of 1,200 L is measured',
  async (measuredL, expected) => {
    const scenario = await arrangeApprovedTicket(testApp, {
      measurement: {measuredL, note: 'Meter checked'},
    });

    const {text} = await getManifest(scenario);

    expect(text).toMatch(expected);
  },
);

test('states the reason for a rejected ticket', async () => {
  const scenario = await arrangeTicket(testApp);
  await rejectTicket(scenario, 'Contains motor oil');

  const {text} = await getManifest(scenario);

  expect(text).toContain('not proof of discharge. Contains motor oil');
});

test('keeps the declared volume on a rejected ticket after its job is corrected', async () => {
  const scenario = await arrangeTicket(testApp, {volumes: [1200]});
  await rejectTicket(scenario);
  await correctFirstJob(scenario, 120);

  const {text} = await getManifest(scenario);

  expect(text).toContain('1,200 L Total declared 1,200 L');
});

describe('with 40 jobs', () => {
  let manifest;
  let ticketNumber;

  beforeAll(async () => {
    const scenario = await arrangeTicket(testApp, {
      volumes: Array(40).fill(100.1),
    });
    manifest = await getManifest(scenario);
    ticketNumber = scenario.ticket.number;
  });

  test('lists every job once, in order of cleaning', () => {
    const expected = Array.from(
      {length: 40},
      (_, index) => `Trap ${index + 1}`,
    );

    expect(manifest.text.match(/Trap \d+/g)).toEqual(expected);
  });

  test('repeats the table header and ticket number on each numbered page', () => {
    const pageCount = manifest.pages.length;

    expect(pageCount).toBeGreaterThan(1);
    manifest.pages.forEach(({text}, index) => {
      expect(text).toContain('Business Trap Cleaned Acknowledged by Volume');
      expect(text).toContain(`Ticket ${ticketNumber}`);
      expect(text).toContain(`Page ${index + 1} of ${pageCount}`);
    });
  });

  test('keeps the lines of each row on one page', () => {
    const completeRows = manifest.pages.flatMap(({text}) =>
      text.match(/Harbour Grill Licence \S+ Trap \d+ Capacity/g),
    );

    expect(completeRows).toHaveLength(40);
  });
});
