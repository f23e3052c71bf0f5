import type { Transaction } from './database';

type HookHandler<Event> = (transaction: Transaction, event: Event) => Promise<unknown>;

/** Lets a later feature react to an earlier one inside the same transaction. */
export class TransactionHook<Event> {
  private readonly handlers: HookHandler<Event>[] = [];

  addHandler(handler: HookHandler<Event>): void {
    this.handlers.push(handler);
  }

  async runHandlers(transaction: Transaction, event: Event): Promise<void> {
    for (const handler of this.handlers) await handler(transaction, event);
  }
}
