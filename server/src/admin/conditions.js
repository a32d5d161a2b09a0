import {and, eq, isNull, ne, or} from 'drizzle-orm';
import {tickets, trapJobs} from '../db/schema/index.js';

/** The job's waste is in a tanker. The query left-joins the job's ticket. */
export const IS_UNDISCHARGED_JOB = and(
  eq(trapJobs.status, 'cleaned'),
  or(isNull(trapJobs.ticketId), ne(tickets.status, 'discharged')),
);
