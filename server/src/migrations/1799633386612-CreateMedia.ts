import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateMedia1799633386612 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "media" ("id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "type" text NOT NULL,
        "width" integer NOT NULL,
        "height" integer NOT NULL,
        "duration_s" real,
        "is_attached" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_f4e0fcac36e050de337b670d8bd" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_c0dd13ee4ffc96e61bdc1fb592" ON "media"  ("user_id") ;
      ALTER TABLE "media" ADD CONSTRAINT "FK_c0dd13ee4ffc96e61bdc1fb592d" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "media" DROP CONSTRAINT "FK_c0dd13ee4ffc96e61bdc1fb592d";
      DROP INDEX "public"."IDX_c0dd13ee4ffc96e61bdc1fb592";
      DROP TABLE "media";
    `);
  }
}
