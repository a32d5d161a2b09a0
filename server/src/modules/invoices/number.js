export function formatInvoiceNumber(sequenceNumber) {
  return `INV-${String(sequenceNumber).padStart(6, '0')}`;
}
