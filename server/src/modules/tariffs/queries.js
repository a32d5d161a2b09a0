import {and, desc, eq, lte, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {tariffs} from '../../db/schema/index.js';

const HAS_STARTED = lte(tariffs.validFrom, sql.placeholder('calendarDate'));

const queryTariffs = definePreparedQuery('tariffs', db =>
  db
    .selectDistinctOn([tariffs.grade])
    .from(tariffs)
    .where(HAS_STARTED)
    .orderBy(tariffs.grade, desc(tariffs.validFrom)),
);

export function findTariffsInForce(db, calendarDate) {
  return queryTariffs(db, {calendarDate});
}

function selectTariffInForce(db) {
  return db
    .select()
    .from(tariffs)
    .where(and(eq(tariffs.grade, sql.placeholder('grade')), HAS_STARTED))
    .orderBy(desc(tariffs.validFrom))
    .limit(1);
}

const queryTariff = definePreparedQuery('tariff', selectTariffInForce);

export async function findTariffInForce(db, grade, calendarDate) {
  const [tariff] = await queryTariff(db, {grade, calendarDate});
  return tariff;
}

const queryTariffForShare = definePreparedQuery('tariff_for_share', db =>
  selectTariffInForce(db).for('share'),
);

/** Keeps an import from changing the tariff until the transaction ends. */
export async function lockTariffInForce(tx, grade, calendarDate) {
  const [tariff] = await queryTariffForShare(tx, {grade, calendarDate});
  return tariff;
}
