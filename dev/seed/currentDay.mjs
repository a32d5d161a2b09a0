import {EDGE_CASE_ENTITIES} from '../demoData/edgeCaseEntities.mjs';
import {FEATURED_ENTITIES} from '../demoData/featuredEntities.mjs';
import {addMinutes, floorToQuarterHour} from './clock.mjs';
import {
  calculateMeasuredVolume,
  generateDischargedLoad,
  generateRoute,
  planRequest,
} from './loads.mjs';

const OMAR = 'omar.haddad';
const JOSE = 'jose.ferreira';
const SAMUEL = 'samuel.okoro';
const IMRAN = 'imran.qureshi';

/** Each stop is an entity followed by its jobs, in the order of its traps. */
function planRequestsToday(clock, driverUsername, stops) {
  return stops.map(([entity, ...jobs]) =>
    planRequest({
      driverUsername,
      entity,
      jobs: jobs.map(({minutesAgo, ...job}, trapIndex) => ({
        ...job,
        trap: entity.traps[trapIndex],
        cleanedAt: clock.getEarlierTime(minutesAgo),
      })),
    }),
  );
}

function planEventsToday(clock, events) {
  return events.map(({minutesAgo, ...event}) => ({
    ...event,
    now: clock.getEarlierTime(minutesAgo),
  }));
}

function generateRouteYesterday(
  {random, clock, takeStops},
  driverUsername,
  hour,
) {
  return generateRoute(random, {
    driverUsername,
    stops: takeStops(4),
    startTime: clock.getTimeOnDay(-1, hour),
  });
}

function planBilledLoad(context) {
  const requests = generateRouteYesterday(context, OMAR, 14);
  const measuredL = calculateMeasuredVolume(requests, 99);
  const events = planEventsToday(context.clock, [
    {type: 'submitTicket', minutesAgo: 234},
    {type: 'approveTicket', minutesAgo: 228, measuredL, grade: 'B'},
    {type: 'dischargeTicket', minutesAgo: 212},
    {type: 'issueInvoice', minutesAgo: 210},
  ]);
  return {requests, events};
}

function planRebilledLoad(context) {
  const requests = generateRouteYesterday(context, IMRAN, 15);
  const measuredL = calculateMeasuredVolume(requests, 101);
  const events = planEventsToday(context.clock, [
    {type: 'submitTicket', minutesAgo: 225},
    {type: 'approveTicket', minutesAgo: 216, measuredL, grade: 'C'},
    {type: 'dischargeTicket', minutesAgo: 200},
    {type: 'issueInvoice', minutesAgo: 198},
    {type: 'voidInvoice', minutesAgo: 150, reason: 'Wrong grade entered'},
    {type: 'correctTicket', minutesAgo: 149, measuredL, grade: 'A'},
    {type: 'issueInvoice', minutesAgo: 148},
  ]);
  return {requests, events};
}

function planFlaggedLoad(context) {
  const requests = generateRouteYesterday(context, JOSE, 14);
  const events = planEventsToday(context.clock, [
    {type: 'submitTicket', minutesAgo: 190},
    {
      type: 'approveTicket',
      minutesAgo: 180,
      measuredL: calculateMeasuredVolume(requests, 84),
      grade: 'B',
      note: 'Meter read twice with the driver present.',
    },
    {type: 'dischargeTicket', minutesAgo: 165},
  ]);
  return {requests, events};
}

function planUnbilledLoad(context) {
  const requests = generateRouteYesterday(context, JOSE, 8);
  return generateDischargedLoad(context.random, requests, {isBilled: false});
}

function planStaleLoad({random, clock, takeStops}) {
  const submittedAt = addMinutes(clock.now, -26 * 60);
  const requests = generateRoute(random, {
    driverUsername: SAMUEL,
    stops: takeStops(5),
    startTime: addMinutes(submittedAt, -5 * 60),
  });
  return {requests, events: [{type: 'submitTicket', now: submittedAt}]};
}

/** The rejection leaves 1,200 L on Omar's tanker. */
function planRejectedLoad({clock}) {
  const {harbourFry, oliveCourt, lantern} = FEATURED_ENTITIES;
  const requests = planRequestsToday(clock, OMAR, [
    [harbourFry, {minutesAgo: 166, volumeL: 300}],
    [oliveCourt, {minutesAgo: 121, volumeL: 480, username: 'ravi.nair'}],
    [lantern, {minutesAgo: 49, volumeL: 420}],
  ]);
  const events = planEventsToday(clock, [
    {type: 'submitTicket', minutesAgo: 24},
    {type: 'rejectTicket', minutesAgo: 18, reason: 'Solid waste in the load'},
  ]);
  return {requests, events};
}

function planApprovedLoad({clock}) {
  const {skyline} = FEATURED_ENTITIES;
  const requests = planRequestsToday(clock, JOSE, [
    [
      skyline,
      {minutesAgo: 80, skipReason: 'Trap blocked by a delivery'},
      {minutesAgo: 55, volumeL: 1850},
    ],
  ]);
  const events = planEventsToday(clock, [
    {type: 'submitTicket', minutesAgo: 20},
    {type: 'approveTicket', minutesAgo: 8, measuredL: 1820, grade: 'A'},
  ]);
  return {requests, events};
}

/** A pending ticket whose jobs show every evidence flag and a missing photo. */
function planResubmittedLoad({clock}) {
  const {grandMeridian, baitAlMandi, creperie} = FEATURED_ENTITIES;
  const requests = planRequestsToday(clock, IMRAN, [
    [
      grandMeridian,
      {minutesAgo: 160, volumeL: 2760},
      {minutesAgo: 140, volumeL: 64, selectionMethod: 'list'},
    ],
    [
      baitAlMandi,
      {
        minutesAgo: 105,
        volumeL: 1120,
        condition: 'overflowing',
        notes: 'Backed up into the floor drain. Pumped the inlet line too.',
      },
    ],
    [
      creperie,
      {
        minutesAgo: 38,
        volumeL: 212.5,
        selectionMethod: 'list',
        distanceM: 640,
        missingPhotoKind: 'after',
      },
    ],
  ]);
  const events = planEventsToday(clock, [
    {type: 'submitTicket', minutesAgo: 78},
    {
      type: 'rejectTicket',
      minutesAgo: 72,
      reason: 'Declared volume is far below the meter reading',
    },
    {
      type: 'correctJob',
      minutesAgo: 68,
      job: requests[0].jobs[1],
      volumeL: 640,
      reason: 'Typed 64 instead of 640',
    },
    {type: 'submitTicket', minutesAgo: 14},
  ]);
  return {requests, events};
}

export function planCurrentLoads(context) {
  return [
    planBilledLoad(context),
    planRebilledLoad(context),
    planFlaggedLoad(context),
    planUnbilledLoad(context),
    planStaleLoad(context),
    planRejectedLoad(context),
    planApprovedLoad(context),
    planResubmittedLoad(context),
  ];
}

export function planAssignedRequests({clock, takeStops}) {
  const {saffron, blueDhow, cedar, marinaHall} = FEATURED_ENTITIES;
  const takeEntity = () => takeStops(1)[0].entity;
  return [
    [OMAR, saffron, floorToQuarterHour(addMinutes(clock.now, -35))],
    [OMAR, blueDhow, clock.getLaterTime(120)],
    [OMAR, cedar, clock.getLaterTime(240)],
    [OMAR, marinaHall, clock.getTimeOnDay(1, 7.5)],
    [JOSE, EDGE_CASE_ENTITIES.noCoordinates, clock.getLaterTime(60)],
    [JOSE, EDGE_CASE_ENTITIES.neverCleaned, clock.getLaterTime(150)],
    [JOSE, EDGE_CASE_ENTITIES.noAddress, clock.getTimeOnDay(3, 9)],
    [IMRAN, takeEntity(), clock.getLaterTime(90)],
    [SAMUEL, takeEntity(), clock.getTimeOnDay(1, 8)],
    ['tariq.aziz', takeEntity(), clock.getLaterTime(60)],
  ].map(([driverUsername, entity, scheduledAt]) =>
    planRequest({driverUsername, entity, scheduledAt}),
  );
}
