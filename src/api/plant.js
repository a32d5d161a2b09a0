import {normalizeIdentifier} from '@trapline/domain';
import {fetchTickets} from './collection';
import {fetchAllPages, fetchPage, fetchRecord, writeRecord} from './http';
import {defineMutation, defineQuery, onlineApi} from './onlineApi';

/**
 * Finds a tanker's pending tickets by tag or plate, or any ticket by number.
 * Some plates are all digits, so such a `searchText` is tried as both.
 *
 * @returns {Promise<import('./types').Ticket[]>}
 */
async function lookUpTickets(client, {nfcTagId, searchText}) {
  const pendingTickets = await fetchTickets(client, {
    nfcTagId,
    plate: searchText,
    status: 'pending',
  });
  if (
    pendingTickets.length === 0 &&
    /^\d+$/.test(normalizeIdentifier(searchText ?? ''))
  ) {
    return fetchTickets(client, {number: searchText});
  }
  return pendingTickets;
}

/** @returns {Promise<{awaitingUnloading: import('./types').Ticket[], unbilled: import('./types').Ticket[]}>} */
async function fetchUnfinishedTickets(client) {
  const [awaitingUnloading, unbilled] = await Promise.all([
    fetchTickets(client, {status: 'approved'}),
    fetchTickets(client, {status: 'discharged', isBilled: false}),
  ]);
  return {awaitingUnloading, unbilled};
}

/** @returns {Promise<import('./types').TicketDetail>} */
function fetchTicket(client, ticketId) {
  return fetchRecord(client, `/tickets/${ticketId}`);
}

/**
 * @param {{ticketId: string, action: 'approve' | 'reject' | 'discharge' | 'correct', body?: object}} update
 * @returns {Promise<import('./types').TicketDetail>}
 */
function updateTicket(client, {ticketId, action, body}) {
  return writeRecord(client, ticketId, {
    url: `/tickets/${ticketId}/${action}`,
    data: body,
  });
}

/** @returns {Promise<import('./types').Tariff[]>} */
async function fetchTariffs(client, at) {
  return (await fetchPage(client, '/tariffs', {at})).items;
}

/** @returns {Promise<import('./types').Charge>} */
function fetchCharge(client, ticketId) {
  return fetchRecord(client, `/tickets/${ticketId}/charge`);
}

/** @returns {Promise<import('./types').InvoicePage>} */
function fetchInvoices(client, date) {
  return fetchAllPages(client, '/invoices', {date});
}

/** @returns {Promise<import('./types').Invoice>} */
function fetchInvoice(client, invoiceId) {
  return fetchRecord(client, `/invoices/${invoiceId}`);
}

/** @returns {Promise<import('./types').Invoice>} */
function issueInvoice(client, invoice) {
  return writeRecord(client, invoice.id, {url: '/invoices', data: invoice});
}

/** @returns {Promise<import('./types').Invoice>} */
function voidInvoice(client, {invoiceId, reason}) {
  return writeRecord(client, invoiceId, {
    url: `/invoices/${invoiceId}/void`,
    data: {reason},
  });
}

export const {
  useChargeQuery,
  useInvoiceQuery,
  useInvoicesQuery,
  useIssueInvoiceMutation,
  useLazyTicketsQuery,
  useTariffsQuery,
  useTicketLookupQuery,
  useTicketQuery,
  useTicketsQuery,
  useUnfinishedTicketsQuery,
  useUpdateTicketMutation,
  useVoidInvoiceMutation,
} = onlineApi.injectEndpoints({
  endpoints: builder => ({
    charge: defineQuery(builder, fetchCharge),
    invoice: defineQuery(builder, fetchInvoice),
    invoices: defineQuery(builder, fetchInvoices),
    tariffs: defineQuery(builder, fetchTariffs),
    ticket: defineQuery(builder, fetchTicket),
    ticketLookup: defineQuery(builder, lookUpTickets),
    tickets: defineQuery(builder, fetchTickets),
    unfinishedTickets: defineQuery(builder, fetchUnfinishedTickets),
    issueInvoice: defineMutation(builder, issueInvoice, 'invoice'),
    updateTicket: defineMutation(builder, updateTicket, 'ticket'),
    voidInvoice: defineMutation(builder, voidInvoice, 'invoice'),
  }),
});
