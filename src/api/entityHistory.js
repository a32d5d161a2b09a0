import {fetchPage, fetchRecord} from './http';
import {fetchLatestInspections} from './inspection';
import {defineQuery, onlineApi} from './onlineApi';

/** @returns {Promise<import('./types').ServiceRequest[]>} */
async function fetchLatestRequests(client, params) {
  return (await fetchPage(client, '/requests', params)).items;
}

/** @returns {Promise<import('./types').Inspection>} */
function fetchInspection(client, inspectionId) {
  return fetchRecord(client, `/inspections/${inspectionId}`);
}

export const {useInspectionQuery, useInspectionsQuery, useRequestsQuery} =
  onlineApi.injectEndpoints({
    endpoints: builder => ({
      inspection: defineQuery(builder, fetchInspection),
      inspections: defineQuery(builder, fetchLatestInspections),
      requests: defineQuery(builder, fetchLatestRequests),
    }),
  });
