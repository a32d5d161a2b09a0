import {and, eq, inArray, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {companies, sessions, tankers, users} from '../../db/schema/index.js';

const linkedDrivers = alias(users, 'linked_drivers');

// The joins drop a linked driver or tanker that belongs to another company.
function selectUsers(db) {
  const crewTankerId = sql`case when ${users.role} = 'driver' then ${users.tankerId} else ${linkedDrivers.tankerId} end`;
  return db
    .select({
      id: users.id,
      username: users.username,
      name: users.name,
      role: users.role,
      companyId: users.companyId,
      linkedDriverId: linkedDrivers.id,
      tankerId: tankers.id,
      active: users.active,
      createdAt: users.createdAt,
      company: {id: companies.id, name: companies.name},
      linkedDriver: {id: linkedDrivers.id, name: linkedDrivers.name},
      tanker: {
        id: tankers.id,
        plate: tankers.plate,
        capacityL: tankers.capacityL,
      },
    })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .leftJoin(
      linkedDrivers,
      and(
        eq(users.role, 'assistant'),
        eq(linkedDrivers.id, users.linkedDriverId),
        eq(linkedDrivers.role, 'driver'),
        eq(linkedDrivers.companyId, users.companyId),
      ),
    )
    .leftJoin(
      tankers,
      and(eq(tankers.id, crewTankerId), eq(tankers.companyId, users.companyId)),
    );
}

const querySessionUser = definePreparedQuery('session_user', db =>
  selectUsers(db)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findSessionUser(db, tokenHash) {
  const [user] = await querySessionUser(db, {tokenHash});
  return user;
}

/** Returns the user object that services take: the API's User plus `createdAt`. */
export async function findUser(db, userId) {
  const [user] = await selectUsers(db).where(eq(users.id, userId));
  return user;
}

export async function findCredentials(db, username) {
  const [credentials] = await db
    .select({userId: users.id, passwordHash: users.passwordHash})
    .from(users)
    .where(eq(users.username, username));
  return credentials;
}

/** Locks the user's row. Returns false when its password hash has changed. */
export async function lockCredentials(tx, {userId, passwordHash}) {
  const rows = await tx
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, userId), eq(users.passwordHash, passwordHash)))
    .for('share');
  return rows.length > 0;
}

export async function insertSession(db, session) {
  await db.insert(sessions).values(session);
}

export async function deleteSession(db, tokenHash) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeUserSessions(db, userIds) {
  await db.delete(sessions).where(inArray(sessions.userId, userIds));
}
