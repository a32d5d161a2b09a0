import {
  calculateDiscrepancy,
  isBlank,
  MAX_DISCREPANCY_PERCENT,
} from '@trapline/domain';
import {ApiError} from '../../errors.js';
import {assertValidVolume, trimToNull} from '../../validation.js';

export function assertTicketStatus(ticket, expectedStatuses) {
  if (!expectedStatuses.includes(ticket.status)) {
    throw new ApiError(
      'ticket_status_conflict',
      `Ticket ${ticket.number} has status "${ticket.status}"; expected "${expectedStatuses.join('" or "')}"`,
      {status: ticket.status},
    );
  }
}

export function assertNoIssuedInvoice(ticket) {
  if (ticket.isBilled) {
    throw new ApiError(
      'ticket_already_invoiced',
      `Ticket ${ticket.number} has an issued invoice`,
    );
  }
}

/** Validates a measurement and returns the ticket's column values for it. */
export function parseMeasurement({declaredL}, {measuredL, grade, note}) {
  assertValidVolume(measuredL, 'measuredL');
  const {isFlagged} = calculateDiscrepancy({declaredL, measuredL});
  if (isFlagged && isBlank(note)) {
    throw new ApiError(
      'note_required',
      `note is required because measuredL ${measuredL} differs from declaredL ${declaredL} by more than ${MAX_DISCREPANCY_PERCENT}%`,
    );
  }
  return {measuredL, grade, isFlagged, approvalNote: trimToNull(note)};
}
