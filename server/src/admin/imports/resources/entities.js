import {entities} from '../../../db/schema/index.js';
import {foldCase} from '../cells/text.js';
import {indexBy} from '../collections.js';
import {
  ADDRESS,
  BOOLEAN,
  CASELESS_CODE,
  CASELESS_TEXT,
  CODE,
  LATITUDE,
  LONGITUDE,
  TEXT,
} from '../columnTypes.js';
import {CellError} from '../errors.js';

// Registries write 0,0 for an address that was not geocoded.
function normalizeValues(values) {
  return values.lat === 0 && values.lng === 0
    ? {...values, lat: null, lng: null}
    : values;
}

async function loadContext(tx, rows) {
  const storedRecords = await tx.select().from(entities);
  const areas = new Set([
    ...storedRecords.map(({area}) => area),
    ...rows.map(({values}) => values.area),
  ]);
  // An area keeps its stored spelling, or else its first spelling in the import.
  const areaByKey = indexBy([...areas].filter(Boolean).reverse(), foldCase);
  return {storedRecords, areaByKey};
}

function buildFields({values}, {areaByKey}) {
  const {area, lat = null, lng = null} = values;
  if ((lat === null) !== (lng === null)) {
    throw new CellError(
      'lat and lng must both be set or both be empty',
      lat === null ? 'lat' : 'lng',
    );
  }
  return {
    licenceNo: values.licenceNo,
    name: values.name,
    area: area && areaByKey.get(foldCase(area)),
    address: values.address,
    lat,
    lng,
    contactRole: values.contactRole,
    phone: values.phone,
    active: values.active,
  };
}

export const entityImport = {
  table: entities,
  recordName: 'entity',
  columns: {
    licenceNo: CASELESS_CODE,
    name: TEXT,
    area: CASELESS_TEXT,
    address: ADDRESS,
    lat: LATITUDE,
    lng: LONGITUDE,
    contactRole: TEXT,
    phone: CODE,
    active: BOOLEAN,
  },
  keyColumns: ['licenceNo'],
  requiredColumns: ['licenceNo', 'name'],
  defaultValues: {active: true},
  normalizeValues,
  loadContext,
  buildFields,
};
