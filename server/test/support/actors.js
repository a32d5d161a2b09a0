import {
  createSessionToken,
  insertCompany,
  insertTanker,
  insertUser,
} from './factories.js';

/** Inserts a user with a session. `api` is a client that sends its token. */
export async function createActor({db, createClient}, values) {
  const user = await insertUser(db, values);
  const token = await createSessionToken(db, user.id);
  return {...user, token, api: createClient(token)};
}

/** Creates a collector with one tanker, its driver and the driver's assistant. */
export async function createCrew(testApp, tankerValues) {
  const {id: companyId} = await insertCompany(testApp.db);
  const tanker = await insertTanker(testApp.db, {companyId, ...tankerValues});
  const driver = await createActor(testApp, {
    name: 'Dana Driver',
    role: 'driver',
    companyId,
    tankerId: tanker.id,
  });
  const assistant = await createActor(testApp, {
    name: 'Alex Assistant',
    role: 'assistant',
    companyId,
    linkedDriverId: driver.id,
  });
  return {tanker, driver, assistant};
}

/** Creates another driver of the same company and tanker as `driver`. */
export function createNextShiftDriver(testApp, {companyId, tankerId}) {
  return createActor(testApp, {role: 'driver', companyId, tankerId});
}

/** Creates a plant and returns its operator. */
export async function createOperator(testApp) {
  const plant = await insertCompany(testApp.db, {
    name: 'Eastgate Recycling',
    type: 'plant',
  });
  return createActor(testApp, {role: 'operator', companyId: plant.id});
}

export function createInspector(testApp) {
  return createActor(testApp, {name: 'Ines Inspector', role: 'inspector'});
}
