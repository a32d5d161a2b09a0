import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {companies} from '../../db/schema/index.js';

const HAS_PLANT_ID = eq(companies.id, sql.placeholder('plantId'));

function selectPlants(db, condition) {
  return db
    .select({id: companies.id, name: companies.name})
    .from(companies)
    .where(and(eq(companies.type, 'plant'), condition));
}

export const findPlants = definePreparedQuery('plants', db =>
  selectPlants(db).orderBy(companies.name),
);

const queryPlant = definePreparedQuery('plant', db =>
  selectPlants(db, HAS_PLANT_ID),
);

export async function findPlant(db, plantId) {
  const [plant] = await queryPlant(db, {plantId});
  return plant;
}

const queryPlantForUpdate = definePreparedQuery('plant_for_update', db =>
  selectPlants(db, HAS_PLANT_ID).for('no key update'),
);

export async function lockPlant(tx, plantId) {
  await queryPlantForUpdate(tx, {plantId});
}
