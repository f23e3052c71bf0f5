import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexPersonalBests1799642589902 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "best_efforts" ADD "user_id" uuid, ADD "sport" text;
      UPDATE "best_efforts" SET "user_id" = a."user_id", "sport" = a."sport" FROM "activities" a WHERE a."id" = "activity_id";
      ALTER TABLE "best_efforts" ALTER "user_id" SET NOT NULL, ALTER "sport" SET NOT NULL;
      CREATE INDEX "IDX_a98869d60272fec02e23812c7f" ON "best_efforts"  ("user_id", "sport", "distance_m", "elapsed_s") ;
      ALTER TABLE "best_efforts" ADD CONSTRAINT "FK_587625d53da988206ccb84b61b9" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "best_efforts" DROP CONSTRAINT "FK_587625d53da988206ccb84b61b9";
      DROP INDEX "public"."IDX_a98869d60272fec02e23812c7f";
      ALTER TABLE "best_efforts" DROP COLUMN "sport";
      ALTER TABLE "best_efforts" DROP COLUMN "user_id";
    `);
  }
}
