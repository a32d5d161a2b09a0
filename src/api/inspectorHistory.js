import {fetchPage, fetchRecord} from './http';
import {fetchLatestInspections, REPORT_PAGE_SIZE} from './inspection';
import {defineQuery, onlineApi} from './onlineApi';

/** @returns {Promise<import('./types').ServiceRequest[]>} */
async function fetchLatestRequests(client, params) {
  return (await fetchPage(client, '/requests', params)).items;
}

/** @returns {Promise<import('./types').Inspection>} */
function fetchInspection(client, inspectionId) {
  return fetchRecord(client, `/inspections/${inspectionId}`);
}

export const {
  useInspectionQuery,
  useInspectionsQuery,
  useReportPagesInfiniteQuery,
  useRequestsQuery,
} = onlineApi.injectEndpoints({
  endpoints: builder => ({
    inspection: defineQuery(builder, fetchInspection),
    inspections: defineQuery(builder, fetchLatestInspections),
    reportPages: builder.infiniteQuery({
      query:
        ({queryArg: inspectorId, pageParam: cursor}) =>
        client =>
          fetchPage(client, '/inspections', {
            inspectorId,
            cursor,
            limit: REPORT_PAGE_SIZE,
          }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
    }),
    requests: defineQuery(builder, fetchLatestRequests),
  }),
});
