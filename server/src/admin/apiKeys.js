import {isBlank} from '@trapline/domain';
import {and, eq, isNull} from 'drizzle-orm';
import {runTransaction} from '../db/client.js';
import {apiKeys} from '../db/schema/index.js';
import {ApiError} from '../errors.js';
import {insertAuditEvent} from '../modules/audit/queries.js';
import {generateToken, hashToken} from '../modules/auth/tokens.js';

// The prefix lets people and secret scanners recognise a leaked key.
const KEY_PREFIX = 'trapline_';

/** Creates an API key and returns it. Only its hash is stored. */
export async function createApiKey(db, {name, now}) {
  if (isBlank(name)) {
    throw new ApiError('invalid_request', 'The API key name is empty');
  }
  const key = KEY_PREFIX + generateToken();
  await runTransaction(db, async tx => {
    const [apiKey] = await tx
      .insert(apiKeys)
      .values({name, keyHash: hashToken(key), createdAt: now})
      .onConflictDoNothing()
      .returning({id: apiKeys.id});
    if (!apiKey) {
      throw new ApiError('id_conflict', `API key name "${name}" is taken`);
    }
    await insertAuditEvent(tx, {
      action: 'api_key_created',
      recordId: apiKey.id,
      details: {name},
      now,
    });
  });
  return key;
}

export function revokeApiKey(db, {name, now}) {
  return runTransaction(db, async tx => {
    const [apiKey] = await tx
      .update(apiKeys)
      .set({revokedAt: now})
      .where(and(eq(apiKeys.name, name), isNull(apiKeys.revokedAt)))
      .returning({id: apiKeys.id});
    if (!apiKey) {
      throw new ApiError('not_found', `No active API key has name "${name}"`);
    }
    await insertAuditEvent(tx, {
      action: 'api_key_revoked',
      recordId: apiKey.id,
      details: {name},
      now,
    });
  });
}

export function listApiKeys(db) {
  return db
    .select({
      name: apiKeys.name,
      createdAt: apiKeys.createdAt,
      revokedAt: apiKeys.revokedAt,
    })
    .from(apiKeys)
    .orderBy(apiKeys.createdAt);
}

export async function findActiveApiKey(db, key) {
  const [apiKey] = await db
    .select({id: apiKeys.id})
    .from(apiKeys)
    .where(and(eq(apiKeys.keyHash, hashToken(key)), isNull(apiKeys.revokedAt)));
  return apiKey;
}
