import {and, desc, eq, lte} from 'drizzle-orm';
import {tariffs} from '../../db/schema/index.js';

export function findTariffsInForce(db, calendarDate) {
  return db
    .selectDistinctOn([tariffs.grade])
    .from(tariffs)
    .where(lte(tariffs.validFrom, calendarDate))
    .orderBy(tariffs.grade, desc(tariffs.validFrom));
}

function selectTariffInForce(db, grade, calendarDate) {
  return db
    .select()
    .from(tariffs)
    .where(and(eq(tariffs.grade, grade), lte(tariffs.validFrom, calendarDate)))
    .orderBy(desc(tariffs.validFrom))
    .limit(1);
}

export async function findTariffInForce(db, grade, calendarDate) {
  const [tariff] = await selectTariffInForce(db, grade, calendarDate);
  return tariff;
}

/** Keeps an import from changing the tariff until the transaction ends. */
export async function lockTariffInForce(tx, grade, calendarDate) {
  const [tariff] = await selectTariffInForce(tx, grade, calendarDate).for(
    'share',
  );
  return tariff;
}
