import {MAX_VOLUME_L, normalizeIdentifier} from '@trapline/domain';
import {eq, getTableColumns} from 'drizzle-orm';
import {IS_UNDISCHARGED_JOB} from '../../../db/conditions.js';
import {
  companies,
  tankers,
  tickets,
  trapJobs,
  users,
} from '../../../db/schema/index.js';
import {indexBy} from '../collections.js';
import {
  CASELESS_CODE,
  definePositiveIntegerType,
  IDENTIFIER,
  TAG_ID,
} from '../columnTypes.js';
import {CellError} from '../errors.js';
import {loadCompanyLookup} from './references.js';
import {
  buildTagFields,
  indexRecordsByTag,
  releaseReplacedTags,
} from './tags.js';

async function loadContext(tx) {
  const crewMembers = await tx
    .select({username: users.username, tankerId: users.tankerId})
    .from(users);
  const loadedTankers = await tx
    .selectDistinct({id: trapJobs.tankerId})
    .from(trapJobs)
    .leftJoin(tickets, eq(tickets.id, trapJobs.ticketId))
    .where(IS_UNDISCHARGED_JOB);
  return {
    storedRecords: await tx
      .select({...getTableColumns(tankers), companyCode: companies.code})
      .from(tankers)
      .innerJoin(companies, eq(companies.id, tankers.companyId)),
    getCompany: await loadCompanyLookup(tx),
    userByTankerId: indexBy(crewMembers, user => user.tankerId),
    loadedTankerIds: new Set(loadedTankers.map(({id}) => id)),
  };
}

function assertTransferable(tankerId, {userByTankerId, loadedTankerIds}) {
  const user = userByTankerId.get(tankerId);
  if (user) {
    throw new CellError(
      `The company cannot change while the tanker is the tankerPlate of user "${user.username}"`,
      'companyCode',
    );
  }
  if (loadedTankerIds.has(tankerId)) {
    throw new CellError(
      'The company cannot change while the tanker has undischarged jobs',
      'companyCode',
    );
  }
}

function buildFields({values, changedColumns}, context) {
  const company = context.getCompany(values.companyCode);
  if (company.type !== 'collector') {
    throw new CellError(
      `The company has type "${company.type}"; expected "collector"`,
      'companyCode',
    );
  }
  if (changedColumns.includes('companyCode')) {
    assertTransferable(values.id, context);
  }
  return {
    plate: values.plate,
    plateKey: normalizeIdentifier(values.plate),
    companyId: company.id,
    capacityL: values.capacityL,
    ...buildTagFields(
      values,
      context.recordsByTagKey,
      ({plate}) => `tanker "${plate}"`,
    ),
  };
}

export const tankerImport = {
  table: tankers,
  recordName: 'tanker',
  columns: {
    plate: IDENTIFIER,
    companyCode: CASELESS_CODE,
    capacityL: definePositiveIntegerType(MAX_VOLUME_L),
    nfcTagId: TAG_ID,
  },
  keyColumns: ['plate'],
  requiredColumns: ['plate', 'companyCode', 'capacityL'],
  loadContext,
  indexRecords: indexRecordsByTag,
  buildFields,
  beforeWrite: (tx, changes) => releaseReplacedTags(tx, tankers, changes),
};
