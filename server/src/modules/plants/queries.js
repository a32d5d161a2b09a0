import {and, eq} from 'drizzle-orm';
import {companies} from '../../db/schema/index.js';

function selectPlants(db, condition) {
  return db
    .select({id: companies.id, name: companies.name})
    .from(companies)
    .where(and(eq(companies.type, 'plant'), condition));
}

export function findPlants(db) {
  return selectPlants(db).orderBy(companies.name);
}

export async function findPlant(db, plantId) {
  const [plant] = await selectPlants(db, eq(companies.id, plantId));
  return plant;
}

export async function lockPlant(tx, plantId) {
  await selectPlants(tx, eq(companies.id, plantId)).for('no key update');
}
