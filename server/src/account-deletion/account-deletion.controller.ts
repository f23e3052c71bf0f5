import { z } from 'zod';
import { passwordSchema } from '../auth/dto/auth.dto';
import { defineRoute, type Route } from '../common/route';
import type { AccountDeletionService } from './account-deletion.service';

export function createAccountDeletionRoutes(accountDeletion: AccountDeletionService): Route[] {
  return [
    defineRoute({
      operationId: 'deleteAccount',
      summary: 'Delete the own account',
      method: 'delete',
      path: '/me',
      access: 'user',
      body: z.object({
        password: passwordSchema.default('').describe('Required if the account has a password'),
      }),
      handle: ({ userId, body }) => accountDeletion.deleteAccount(userId, body.password),
    }),
  ];
}
