import {isInWater} from '../../dev/demoData/town.mjs';
import {createClock} from '../../dev/seed/clock.mjs';
import {createPlan} from '../../dev/seed/plan.mjs';

const MIDNIGHT = new Date('2027-01-08T00:00+04:00');

function createPlanAt(localTime) {
  const now = new Date(`2027-01-08T${localTime}+04:00`);
  return {now, ...createPlan(createClock({now, timeZone: 'Asia/Dubai'}))};
}

test('plans the same data twice for the same time', () => {
  expect(createPlanAt('09:41')).toEqual(createPlanAt('09:41'));
});

test('positions no business in the water', () => {
  const {entities} = createPlanAt('09:41');

  const positions = entities.flatMap(entity => entity.gridPosition ?? []);

  expect(positions.filter(isInWater)).toEqual([]);
});

describe.each(['00:01', '09:41', '23:59'])('seeded at %s', localTime => {
  test('issues three invoices on the current day', () => {
    const events = createPlanAt(localTime).loads.flatMap(load => load.events);

    const invoiceEvents = events.filter(
      event => event.type === 'issueInvoice' && event.now >= MIDNIGHT,
    );

    expect(invoiceEvents).toHaveLength(3);
  });

  test('records nothing in the future', () => {
    const {now, loads, requests, inspections} = createPlanAt(localTime);

    const latestTimeMs = Math.max(
      ...loads.flatMap(load => load.events.map(event => event.now)),
      ...requests.flatMap(request => request.jobs.map(job => job.cleanedAt)),
      ...inspections.map(inspection => inspection.inspectedAt),
    );

    expect(latestTimeMs).toBeLessThanOrEqual(now.getTime());
  });
});
