import {fetchAllPages, fetchPage, writeRecord} from './http';

/** @returns {Promise<import('./types').ServiceRequest[]>} */
export async function fetchRequests(client, params) {
  return (await fetchAllPages(client, '/requests', params)).items;
}

/** @returns {Promise<import('./types').TrapJob[]>} */
export async function fetchTankerLoad(client) {
  return (await fetchAllPages(client, '/trap-jobs')).items;
}

/** @returns {Promise<import('./types').Ticket[]>} */
export async function fetchTickets(client, params) {
  return (await fetchAllPages(client, '/tickets', params)).items;
}

/** @returns {Promise<{id: string, name: string}[]>} */
export async function fetchPlants(client) {
  return (await fetchPage(client, '/plants')).items;
}

/** @returns {Promise<import('./types').ServiceRequest>} */
export function sendRequestStart(client, {requestId, startedAt}) {
  return writeRecord(client, requestId, {
    method: 'patch',
    url: `/requests/${requestId}`,
    data: {status: 'in_progress', startedAt},
  });
}

/** @returns {Promise<import('./types').TrapJob>} */
export function sendTrapJob(client, job) {
  return writeRecord(client, job.id, {url: '/trap-jobs', data: job});
}

/** @returns {Promise<import('./types').TrapJob>} */
export function sendVolumeCorrection(client, {jobId, volumeL, reason}) {
  return writeRecord(client, jobId, {
    url: `/trap-jobs/${jobId}/correct`,
    data: {volumeL, reason},
  });
}

/** @returns {Promise<import('./types').TicketDetail>} */
export function sendTicket(client, ticket) {
  return writeRecord(client, ticket.id, {url: '/tickets', data: ticket});
}
