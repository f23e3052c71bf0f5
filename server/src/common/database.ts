import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import type { DataSource, EntityManager, QueryRunner } from 'typeorm';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_TRANSACTION_ATTEMPT_COUNT = 5;

/** Runs statements, on the pool or inside one transaction. Repository functions take it first. */
export abstract class Executor {
  /** TypeORM's entity API, for single-table writes. */
  abstract readonly manager: EntityManager;

  protected abstract runQuery(query: pg.QueryConfig): Promise<pg.QueryResult>;

  /** Returns the rows of a prepared statement, with column names converted to camelCase. */
  async queryRows<Row>(statement: Sql): Promise<Row[]> {
    const query = { ...toPreparedQuery(statement), rowMode: 'array' };
    const { fields, rows } = await this.runQuery(query);
    const keys = fields.map((field) => toCamelCase(field.name));
    return (rows as unknown[][]).map((values) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = values[index]));
      return row as Row;
    });
  }

  async queryFirst<Row>(statement: Sql): Promise<Row | undefined> {
    return (await this.queryRows<Row>(statement))[0];
  }

  /** Like `queryFirst`, for a statement that always returns a row. */
  async queryOne<Row>(statement: Sql): Promise<Row> {
    const row = await this.queryFirst<Row>(statement);
    if (row === undefined) throw new Error(`statement returned no row: ${statement.text}`);
    return row;
  }

  /** Returns the number of affected rows. */
  async execute(statement: Sql): Promise<number> {
    return (await this.runQuery(toPreparedQuery(statement))).rowCount ?? 0;
  }
}

export class Transaction extends Executor {
  readonly manager: EntityManager;
  readonly commitCallbacks: (() => void)[] = [];

  constructor(private readonly queryRunner: QueryRunner) {
    super();
    this.manager = queryRunner.manager;
  }

  /** Defers an effect, such as a socket event, until other connections can read the change. */
  runAfterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  runQuery(query: pg.QueryConfig): Promise<pg.QueryResult> {
    return runOnConnection(this.queryRunner, query);
  }
}

export class Database extends Executor {
  readonly manager: EntityManager;

  constructor(readonly dataSource: DataSource) {
    super();
    this.manager = dataSource.manager;
  }

  /**
   * Runs `work` in a transaction, and again if PostgreSQL chose it as a deadlock victim.
   * `work` must query through its argument only: a second pool connection can exhaust the pool.
   */
  async runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
      const queryRunner = this.dataSource.createQueryRunner();
      const transaction = new Transaction(queryRunner);
      try {
        const result = await queryRunner.manager.transaction(() => work(transaction));
        transaction.commitCallbacks.forEach((callback) => callback());
        return result;
      } catch (error) {
        const isRetryable =
          hasErrorCode(error, DEADLOCK_ERROR_CODE) && attemptCount < MAX_TRANSACTION_ATTEMPT_COUNT;
        if (!isRetryable) throw error;
      } finally {
        await queryRunner.release();
      }
    }
  }

  protected async runQuery(query: pg.QueryConfig): Promise<pg.QueryResult> {
    const queryRunner = this.dataSource.createQueryRunner();
    try {
      return await runOnConnection(queryRunner, query);
    } finally {
      await queryRunner.release();
    }
  }
}

/** Tests for a PostgreSQL SQLSTATE code. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

// TypeORM's own `query` cannot name a statement, so PostgreSQL would plan it on every call.
async function runOnConnection(queryRunner: QueryRunner, query: pg.QueryConfig): Promise<pg.QueryResult> {
  const connection = (await queryRunner.connect()) as pg.PoolClient;
  return connection.query(query);
}

const statementNames = new Map<string, string>();

function toPreparedQuery({ text, values }: Sql): pg.QueryConfig {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z0-9])/g, (_match, letter: string) => letter.toUpperCase());
}
