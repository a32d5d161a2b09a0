import {exceedsVolume, normalizeIdentifier, sumLitres} from '@trapline/domain';
import {ApiError} from '../../errors.js';
import {buildPage, decodeCursor, encodeCursor} from '../../pagination.js';
import {requireRecord} from '../../validation.js';
import {insertAuditEvent} from '../audit/queries.js';
import {getCrewDriverId} from '../auth/crew.js';
import {createRecordOnce} from '../idempotency/service.js';
import {findPlant} from '../plants/queries.js';
import {publishTicketMessage} from '../push/queries.js';
import {findDeclaredJobs, updateJobs} from '../trapJobs/queries.js';
import {lockUnticketedJobs} from '../trapJobs/service.js';
import {
  declareTicketJobs,
  findTicket,
  findTickets,
  insertTicket,
} from './queries.js';

// Nine digits always fit the integer column.
const TICKET_NUMBER = /^\d{1,9}$/;

/** Returns null, which matches no ticket, for text that is no ticket number. */
function parseTicketNumber(text) {
  const digits = normalizeIdentifier(text);
  return TICKET_NUMBER.test(digits) ? Number(digits) : null;
}

export async function listTickets(db, {user, query}) {
  const rows = await findTickets(db, user, {
    plateKey: query.plate && normalizeIdentifier(query.plate),
    nfcTagKey: query.nfcTagId && normalizeIdentifier(query.nfcTagId),
    number: query.number && parseTicketNumber(query.number),
    tankerId: query.tankerId,
    statuses: query.status,
    isBilled: query.isBilled,
    activeSince: query.activeSince && new Date(query.activeSince),
    ...decodeCursor(query.cursor),
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, ticket =>
    encodeCursor(ticket.createdAt, ticket.id),
  );
}

/** Returns `job` without the correction and rejections that followed `ticket`. */
function getJobAsDeclared({declaredL, ...job}, ticket) {
  const isUncorrected = declaredL === job.originalVolumeL;
  return {
    ...job,
    volumeL: declaredL,
    originalVolumeL: isUncorrected ? null : job.originalVolumeL,
    correctionReason: isUncorrected ? null : job.correctionReason,
    rejectedTicketNumbers: job.rejectedTicketNumbers.filter(
      number => Number(number) < Number(ticket.number),
    ),
  };
}

async function addJobs(db, ticket) {
  const jobs = await findDeclaredJobs(db, ticket.id);
  return {...ticket, jobs: jobs.map(job => getJobAsDeclared(job, ticket))};
}

/** Applies no scope; the caller has established the user's access. */
export async function findTicketDetail(db, ticketId) {
  return addJobs(db, await findTicket(db, ticketId));
}

export async function getTicketWithoutJobs(db, {user, ticketId}) {
  const [ticket] = await findTickets(db, user, {id: ticketId, limit: 1});
  return requireRecord(ticket, 'Ticket', ticketId);
}

export async function getTicket(db, {user, ticketId}) {
  return addJobs(db, await getTicketWithoutJobs(db, {user, ticketId}));
}

/** Writes a status change to the audit log and pushes it to the ticket's crews. */
export async function recordTicketEvent(
  tx,
  {user, ticket, type, details, now},
) {
  await insertAuditEvent(tx, {
    userId: user.id,
    action: type,
    recordId: ticket.id,
    details,
    now,
  });
  const payload = {
    type,
    ticketId: ticket.id,
    ticketNumber: String(ticket.number),
    rejectReason: ticket.rejectReason,
  };
  await publishTicketMessage(tx, {ticket, payload, now});
}

function assertJobsOnTanker(jobs, tanker) {
  const otherJob = jobs.find(job => job.tankerId !== tanker.id);
  if (otherJob) {
    throw new ApiError(
      'invalid_tanker',
      `Job ${otherJob.id} has tankerId ${otherJob.tankerId}; expected ${tanker.id}`,
    );
  }
}

function assertTankerCapacity(declaredL, {plate, capacityL}) {
  if (exceedsVolume(declaredL, capacityL)) {
    throw new ApiError(
      'tanker_capacity_exceeded',
      `declaredL is ${declaredL}; expected at most ${capacityL} for tanker ${plate}`,
      {capacityL, declaredL},
    );
  }
}

async function submitLoad(tx, {user, body, now}) {
  if (!user.tanker) {
    throw new ApiError(
      'tanker_not_assigned',
      `User "${user.username}" has no tanker`,
    );
  }
  requireRecord(await findPlant(tx, body.plantId), 'Plant', body.plantId);
  const jobs = await lockUnticketedJobs(tx, user, body.jobIds);
  assertJobsOnTanker(jobs, user.tanker);
  const declaredL = sumLitres(jobs.map(job => job.volumeL));
  assertTankerCapacity(declaredL, user.tanker);

  const values = {
    id: body.id,
    tankerId: user.tankerId,
    driverId: getCrewDriverId(user),
    companyId: user.companyId,
    plantId: body.plantId,
    performedBy: user.id,
    declaredL,
    createdAt: now,
  };
  const ticket = await insertTicket(tx, values);
  await updateJobs(tx, body.jobIds, {ticketId: ticket.id});
  await declareTicketJobs(tx, {ticketId: ticket.id});
  await recordTicketEvent(tx, {
    user,
    ticket,
    type: 'ticket_created',
    details: {declaredL},
    now,
  });
}

export function createTicket(db, {user, body, now}) {
  return createRecordOnce(db, {
    user,
    body: {...body, jobIds: body.jobIds.toSorted()},
    insertRecord: tx => submitLoad(tx, {user, body, now}),
    findRecord: findTicketDetail,
  });
}
