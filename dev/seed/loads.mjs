import {addMinutes, floorToQuarterHour} from './clock.mjs';

/**
 * A request without jobs is still assigned.
 *
 * @typedef {{driverUsername: string, entity: object, traps: object[], scheduledAt: Date, jobs: object[]}} PlannedRequest
 *
 * The requests that fill one tanker, and what then happens at the plant. Each
 * event's `type` names a handler in recordPlantEvents.mjs.
 *
 * @typedef {{requests: PlannedRequest[], events: {type: string, now: Date}[]}} PlannedLoad
 */

const MINUTES_PER_TRAP = 14;
const MINUTES_PER_REQUEST = 55;

function roundToTenLitres(volumeL) {
  return Math.round(volumeL / 10) * 10;
}

/** Plans a request that is scheduled shortly before its first job. */
export function planRequest({
  driverUsername,
  entity,
  traps = entity.traps,
  jobs = [],
  scheduledAt = floorToQuarterHour(addMinutes(jobs[0].cleanedAt, -15)),
}) {
  return {driverUsername, entity, traps, jobs, scheduledAt};
}

function generateJob(random, trap, cleanedAt) {
  const volumeL = roundToTenLitres(
    (trap.capacityL * random.getInteger(65, 95)) / 100,
  );
  const damage = random.getBoolean(6)
    ? {condition: 'damaged', notes: 'Lid seal is split. Told the kitchen.'}
    : {};
  return {trap, cleanedAt, volumeL, ...damage};
}

/** Plans one completed request per stop, with the first job at `startTime`. */
export function generateRoute(random, {driverUsername, stops, startTime}) {
  return stops.map(({entity, traps = entity.traps}, stopIndex) => {
    const offsetMinutes =
      stopIndex * MINUTES_PER_REQUEST + random.getInteger(0, 9);
    const jobs = traps.map((trap, trapIndex) =>
      generateJob(
        random,
        trap,
        addMinutes(startTime, offsetMinutes + trapIndex * MINUTES_PER_TRAP),
      ),
    );
    return planRequest({driverUsername, entity, traps, jobs});
  });
}

/** Returns the meter reading that is `percentage` of the declared volume. */
export function calculateMeasuredVolume(requests, percentage) {
  const declaredL = requests
    .flatMap(request => request.jobs)
    .reduce((totalL, job) => totalL + (job.volumeL ?? 0), 0);
  return roundToTenLitres((declaredL * percentage) / 100);
}

/** Plans a load that is discharged, and by default billed, 70 minutes after its last job. */
export function generateDischargedLoad(
  random,
  requests,
  {isBilled = true} = {},
) {
  const arrivalTime = addMinutes(requests.at(-1).jobs.at(-1).cleanedAt, 40);
  const events = [
    {type: 'submitTicket', now: arrivalTime},
    {
      type: 'approveTicket',
      now: addMinutes(arrivalTime, random.getInteger(4, 12)),
      measuredL: calculateMeasuredVolume(requests, random.getInteger(96, 103)),
      grade: random.pickItem(['A', 'A', 'B', 'B', 'B', 'C']),
    },
    {type: 'dischargeTicket', now: addMinutes(arrivalTime, 28)},
  ];
  if (isBilled) {
    events.push({type: 'issueInvoice', now: addMinutes(arrivalTime, 30)});
  }
  return {requests, events};
}
