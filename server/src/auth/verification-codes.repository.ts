import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import { VerificationCode } from './entities/verification-code.entity';

export async function saveCode(executor: Executor, code: VerificationCode): Promise<void> {
  await executor.manager.upsert(VerificationCode, code, ['recipientHash']);
}

/** Counts one attempt and returns the code with the new count. */
export function countAttempt(
  executor: Executor,
  recipientHash: string,
): Promise<VerificationCode | undefined> {
  return executor.queryFirst(sql`
    UPDATE verification_codes SET attempt_count = attempt_count + 1 WHERE recipient_hash = ${recipientHash} RETURNING *`);
}

/** Returns whether the code matched. */
export async function deleteCode(
  executor: Executor,
  recipientHash: string,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    DELETE FROM verification_codes WHERE recipient_hash = ${recipientHash} AND code_hash = ${codeHash}`);
  return rowCount > 0;
}

export async function deleteExpiredCodes(executor: Executor, now: Date): Promise<void> {
  await executor.execute(sql`DELETE FROM verification_codes WHERE expires_at <= ${now}`);
}
