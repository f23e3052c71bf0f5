import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Opponent cards test the visibility of a hundred results a request; these indexes answer without the tables. */
export class CoverResultVisibility1799638931025 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX match_participants_sides ON match_participants (match_id) INCLUDE (user_id, team_index, result);
      CREATE INDEX users_visibility ON users (id) INCLUDE (default_visibility, deleted_at);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX users_visibility, match_participants_sides');
  }
}
