import {randomUUID} from 'node:crypto';
import {
  issueInvoice,
  voidInvoice,
} from '../../server/src/modules/invoices/service.js';
import {
  approveTicket,
  correctTicket,
  dischargeTicket,
  rejectTicket,
} from '../../server/src/modules/tickets/review.js';
import {createTicket} from '../../server/src/modules/tickets/service.js';
import {correctTrapJob} from '../../server/src/modules/trapJobs/service.js';

/** Returns one handler per event type. Each acts on the load's latest ticket or invoice. */
function createEventHandlers({db, timeZone, registry, jobIds}, load) {
  const operator = registry.getUser('nadia.karim');
  const driver = registry.getUser(load.requests[0].driverUsername);
  const cleanedJobs = load.requests
    .flatMap(request => request.jobs)
    .filter(job => !job.skipReason);
  let ticketId;
  let invoiceId;

  function createReviewHandler(reviewTicket) {
    return event => reviewTicket(db, {user: operator, ticketId, ...event});
  }

  return {
    correctJob({job, ...event}) {
      return correctTrapJob(db, {
        user: driver,
        jobId: jobIds.get(job),
        ...event,
      });
    },
    submitTicket({now}) {
      ticketId = randomUUID();
      const body = {
        id: ticketId,
        plantId: operator.companyId,
        jobIds: cleanedJobs
          .filter(job => job.cleanedAt <= now)
          .map(job => jobIds.get(job)),
      };
      return createTicket(db, {user: driver, body, now});
    },
    approveTicket: createReviewHandler(approveTicket),
    correctTicket: createReviewHandler(correctTicket),
    rejectTicket: createReviewHandler(rejectTicket),
    dischargeTicket: createReviewHandler(dischargeTicket),
    issueInvoice({now}) {
      invoiceId = randomUUID();
      const body = {id: invoiceId, ticketId};
      return issueInvoice(db, {user: operator, body, timeZone, now});
    },
    voidInvoice(event) {
      return voidInvoice(db, {user: operator, invoiceId, ...event});
    },
  };
}

/** Records the events of all loads by time, so that ticket and invoice numbers ascend. */
export async function recordPlantEvents(context, loads) {
  const events = loads.flatMap(load => {
    const handlers = createEventHandlers(context, load);
    return load.events.map(({type, ...event}) => ({
      ...event,
      handleEvent: handlers[type],
    }));
  });
  events.sort((first, second) => first.now - second.now);

  for (const {handleEvent, ...event} of events) {
    await handleEvent(event);
  }
}
