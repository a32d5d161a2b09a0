export const USER_ROLES = ['driver', 'assistant', 'operator', 'inspector'];
export const CREW_ROLES = ['driver', 'assistant'];
export const COMPANY_TYPES = ['collector', 'plant'];
export const REQUEST_STATUSES = [
  'assigned',
  'in_progress',
  'collected',
  'discharged',
  'cancelled',
];
export const OPEN_REQUEST_STATUSES = ['assigned', 'in_progress'];
export const JOB_STATUSES = ['cleaned', 'skipped'];
export const TRAP_CONDITIONS = ['good', 'damaged', 'overflowing'];
export const SELECTION_METHODS = ['nfc', 'list'];
export const PHOTO_KINDS = ['before', 'after'];
export const TICKET_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'discharged',
];
export const OPEN_TICKET_STATUSES = ['pending', 'approved'];
export const BILLABLE_TICKET_STATUSES = ['approved', 'discharged'];
export const WASTE_GRADES = ['A', 'B', 'C'];
export const INVOICE_STATUSES = ['issued', 'void'];
export const INSPECTION_RESULTS = ['pass', 'warning', 'fail'];
