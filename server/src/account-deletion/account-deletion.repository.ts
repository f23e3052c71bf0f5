import sql from 'sql-template-tag';
import type { Transaction } from '../common/database';

/** Deletes a deactivated user. Foreign keys delete or anonymise every row that refers to it. */
export async function eraseUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId} AND deleted_at IS NOT NULL`);
  await transaction.execute(sql`DELETE FROM rate_limits WHERE right(key, 36) = ${userId}`);
}
