import {normalizeIdentifier} from '@trapline/domain';

const ALIASES_BY_COLUMN = {
  licenceNo: ['licenseNo', 'licenceNumber', 'licenseNumber'],
  permitNo: ['permitNumber'],
  phone: ['phoneNumber', 'telephone'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
};

/**
 * Matches headers to the columns of an import, ignoring case, accents, spacing
 * and punctuation. A column's own name takes precedence over its aliases.
 *
 * @param {Record<string, string>} [columnMap] The header of each mapped column.
 * @returns {Map<string, number[]>} The header indexes of each column found.
 */
export function matchHeaders(definition, headers, columnMap = {}) {
  const headerKeys = headers.map(getHeaderKey);
  const indexesByColumn = new Map();
  for (const column of Object.keys(definition.columns)) {
    const key = getCandidateKeys(column, columnMap).find(candidateKey =>
      headerKeys.includes(candidateKey),
    );
    if (key !== undefined) {
      const indexes = [...headerKeys.keys()].filter(
        index => headerKeys[index] === key,
      );
      indexesByColumn.set(column, indexes);
    }
  }
  return indexesByColumn;
}

function getHeaderKey(header) {
  const text = String(header ?? '').trim();
  // A header such as "#" has no letter or digit.
  return normalizeIdentifier(text) || text;
}

function getCandidateKeys(column, columnMap) {
  const names = columnMap[column]
    ? [columnMap[column]]
    : [column, ...(ALIASES_BY_COLUMN[column] ?? [])];
  return names.map(getHeaderKey);
}
