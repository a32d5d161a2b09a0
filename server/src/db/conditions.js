import {and, eq, isNull, ne, or, sql} from 'drizzle-orm';
import {tickets, trapJobs} from './schema/index.js';

/** The job's waste is in a tanker. The query left-joins the job's ticket. */
export const IS_UNDISCHARGED_JOB = and(
  eq(trapJobs.status, 'cleaned'),
  or(isNull(trapJobs.ticketId), ne(tickets.status, 'discharged')),
);

// PostgreSQL plans a prepared statement again on every execution while its
// parameter values lower the estimated cost, and planning a nested list takes
// longer than running it. A subquery hides the value from the planner.
function hidePlaceholder(name, type) {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** The counterpart of `inArray` for an array passed as one placeholder. */
export function inPlaceholderArray(column, placeholderName) {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}

/** Like `inPlaceholderArray`, for ids, whose values never change the best plan. */
export function inPlaceholderIds(column, placeholderName) {
  return sql`${column} = any(${hidePlaceholder(placeholderName, 'uuid[]')}::uuid[])`;
}

/**
 * Matches open rows and those closed at or after placeholder `activeSince`. The
 * upper bound makes the planner expect few rows instead of a third of the history.
 */
export function isActiveSince(closedAtColumn) {
  const activeSince = hidePlaceholder('activeSince', 'timestamptz');
  return sql`(${closedAtColumn} is null or ${closedAtColumn} between ${activeSince} and 'infinity')`;
}
