import {FEATURED_ENTITIES} from '../demoData/featuredEntities.mjs';
import {generateDischargedLoad, generateRoute} from './loads.mjs';

// Index 0 is yesterday, when Samuel's tanker already holds the stale load.
const DRIVERS_BY_DAY = [
  ['omar.haddad', 'imran.qureshi'],
  ['jose.ferreira', 'samuel.okoro'],
  ['omar.haddad', 'imran.qureshi'],
  ['jose.ferreira', 'samuel.okoro'],
  ['omar.haddad', 'imran.qureshi'],
];

function listRecentRoutes({clock, takeStops}) {
  return DRIVERS_BY_DAY.flatMap((driverUsernames, dayIndex) =>
    driverUsernames.map((driverUsername, driverIndex) => ({
      driverUsername,
      stops: takeStops(4),
      startTime: clock.getTimeOnDay(-dayIndex - 1, 7 + driverIndex),
    })),
  );
}

/** Returns the routes behind each featured trap's `cleanedDaysAgo`. */
function listFeaturedRoutes({clock}) {
  const entities = Object.values(FEATURED_ENTITIES);
  const cleaningAges = new Set(
    entities.flatMap(entity => entity.traps.map(trap => trap.cleanedDaysAgo)),
  );
  return [...cleaningAges].map(daysAgo => ({
    driverUsername: 'omar.haddad',
    stops: entities
      .map(entity => ({
        entity,
        traps: entity.traps.filter(trap => trap.cleanedDaysAgo === daysAgo),
      }))
      .filter(stop => stop.traps.length > 0),
    startTime: clock.getTimeOnDay(-daysAgo, 8),
  }));
}

/** Plans the loads that were discharged and billed before today. */
export function planHistory(context) {
  const {random} = context;
  return [...listFeaturedRoutes(context), ...listRecentRoutes(context)].map(
    route => generateDischargedLoad(random, generateRoute(random, route)),
  );
}
