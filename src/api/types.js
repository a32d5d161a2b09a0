/** @typedef {import('./schema').components['schemas']} Schemas */

/** @typedef {Schemas['Charge']} Charge */
/** @typedef {Schemas['Entity']} Entity */
/** @typedef {Schemas['Inspection']} Inspection */
/** @typedef {Schemas['Invoice']} Invoice */
/** @typedef {Schemas['InvoicePage']} InvoicePage */
/** @typedef {Schemas['Photo']} Photo */
/** @typedef {Schemas['ServiceRequest']} ServiceRequest */
/** @typedef {Schemas['Tariff']} Tariff */
/** @typedef {Schemas['Ticket']} Ticket */
/** @typedef {Schemas['TicketDetail']} TicketDetail */
/** @typedef {Schemas['Trap']} Trap */
/** @typedef {Schemas['TrapJob']} TrapJob */
/** @typedef {Schemas['User']} User */

export {};
