import type { MigrationInterface, QueryRunner } from 'typeorm';

/** An athlete's results lie on different pages of the table; with this index, opponent cards read none of them. */
export class CoverRecentResults1799642700000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX rating_changes_recent ON rating_changes (user_id, sport, id) INCLUDE (match_id, team_index, result, played_at);
      DROP INDEX "IDX_da22b9114cb3b02aef1d0ef8ab";
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX "IDX_da22b9114cb3b02aef1d0ef8ab" ON rating_changes (user_id, sport, id);
      DROP INDEX rating_changes_recent;
    `);
  }
}
