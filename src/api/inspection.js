import {fetchPage, writeRecord} from './http';

export const REPORT_PAGE_SIZE = 25;

const REGISTRY_PAGE_SIZE = 2000;
const REGISTRY_PAGE_TIMEOUT_MS = 60000;

/** @param {'entities' | 'traps'} resource */
export function fetchRegistryPage(client, resource, {updatedSince, cursor}) {
  return fetchPage(
    client,
    `/${resource}`,
    {updatedSince, cursor, limit: REGISTRY_PAGE_SIZE},
    {timeout: REGISTRY_PAGE_TIMEOUT_MS},
  );
}

/** @returns {Promise<import('./types').Inspection[]>} */
export async function fetchLatestInspections(client, params) {
  return (await fetchPage(client, '/inspections', params)).items;
}

/** @returns {Promise<import('./types').Inspection>} */
export function sendInspection(client, inspection) {
  return writeRecord(client, inspection.id, {
    url: '/inspections',
    data: inspection,
  });
}
