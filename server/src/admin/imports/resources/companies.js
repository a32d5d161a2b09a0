import {COMPANY_TYPES} from '@trapline/domain';
import {union} from 'drizzle-orm/pg-core';
import {
  companies,
  requests,
  tankers,
  tickets,
  users,
} from '../../../db/schema/index.js';
import {
  ADDRESS,
  CASELESS_CODE,
  CODE,
  defineEnumType,
  TEXT,
} from '../columnTypes.js';
import {CellError} from '../errors.js';

async function loadContext(tx) {
  const references = await union(
    tx.selectDistinct({id: users.companyId}).from(users),
    tx.selectDistinct({id: tankers.companyId}).from(tankers),
    tx.selectDistinct({id: requests.companyId}).from(requests),
    tx.selectDistinct({id: tickets.plantId}).from(tickets),
  );
  return {
    storedRecords: await tx.select().from(companies),
    referencedIds: new Set(references.map(({id}) => id)),
  };
}

function buildFields({values, changedColumns}, {referencedIds}) {
  const {id, code, name, type, address, phone, permitNo} = values;
  if (changedColumns.includes('type') && referencedIds.has(id)) {
    throw new CellError(
      'The type cannot change while the company has users, tankers, requests or tickets',
      'type',
    );
  }
  return {code, name, type, address, phone, permitNo};
}

export const companyImport = {
  table: companies,
  recordName: 'company',
  columns: {
    code: CASELESS_CODE,
    name: TEXT,
    type: defineEnumType(COMPANY_TYPES),
    address: ADDRESS,
    phone: CODE,
    permitNo: CODE,
  },
  keyColumns: ['code'],
  requiredColumns: ['code', 'name', 'type'],
  loadContext,
  buildFields,
};
