import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { Session } from '../common/route';

export function insertSession(
  executor: Executor,
  userId: string,
  tokenHash: string,
  expiresAt: Date,
): Promise<Session> {
  return executor.queryOne(sql`
    INSERT INTO sessions (user_id, token_hash, expires_at) VALUES (${userId}, ${tokenHash}, ${expiresAt})
    RETURNING id AS session_id, user_id`);
}

export function findSession(executor: Executor, sessionId: string): Promise<Session | undefined> {
  return executor.queryFirst(sql`SELECT id AS session_id, user_id FROM sessions WHERE id = ${sessionId}`);
}

export function rotateSessionToken(
  executor: Executor,
  rotation: { tokenHash: string; nextTokenHash: string; now: Date; expiresAt: Date },
): Promise<Session | undefined> {
  const { tokenHash, nextTokenHash, now, expiresAt } = rotation;
  return executor.queryFirst(sql`
    UPDATE sessions SET token_hash = ${nextTokenHash}, previous_token_hash = ${tokenHash}, expires_at = ${expiresAt}
    WHERE (token_hash = ${tokenHash} OR previous_token_hash = ${tokenHash}) AND expires_at > ${now}
    RETURNING id AS session_id, user_id`);
}

export function deleteSessionByToken(executor: Executor, tokenHash: string): Promise<{ id: string }[]> {
  return executor.queryRows(sql`
    DELETE FROM sessions WHERE token_hash = ${tokenHash} OR previous_token_hash = ${tokenHash} RETURNING id`);
}

export function deleteUserSessions(
  executor: Executor,
  userId: string,
  keptSessionId: string | null,
): Promise<{ id: string }[]> {
  return executor.queryRows(sql`
    DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${keptSessionId} RETURNING id`);
}
