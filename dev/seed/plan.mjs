import {EDGE_CASE_ENTITIES} from '../demoData/edgeCaseEntities.mjs';
import {FEATURED_ENTITIES} from '../demoData/featuredEntities.mjs';
import {planAssignedRequests, planCurrentLoads} from './currentDay.mjs';
import {generateEntities} from './entities.mjs';
import {planHistory} from './history.mjs';
import {planInspections} from './inspections.mjs';
import {createRandom} from './random.mjs';

const RANDOM_SEED = 48213;

/** Returns everything that the seed records, as plain data that depends only on `clock`. */
export function createPlan(clock) {
  const random = createRandom(RANDOM_SEED);
  const generatedEntities = generateEntities(random);
  const unusedStops = generatedEntities.map(entity => ({entity}));
  const context = {
    random,
    clock,
    takeStops: count => unusedStops.splice(0, count),
  };

  const loads = [...planHistory(context), ...planCurrentLoads(context)];
  const requests = [
    ...loads.flatMap(load => load.requests),
    ...planAssignedRequests(context),
  ].map((request, index) => ({
    ...request,
    externalReference: `WO-${24001 + index}`,
  }));

  return {
    entities: [
      ...Object.values(FEATURED_ENTITIES),
      ...Object.values(EDGE_CASE_ENTITIES),
      ...generatedEntities,
    ],
    requests,
    loads,
    inspections: planInspections(context, generatedEntities),
  };
}
