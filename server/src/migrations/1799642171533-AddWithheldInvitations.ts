import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddWithheldInvitations1799642171533 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "match_participants" ADD "is_withheld" boolean NOT NULL DEFAULT false;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "match_participants" DROP COLUMN "is_withheld";
    `);
  }
}
