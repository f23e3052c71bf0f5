import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateActivityCities1799633876423 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "activity_cities" ("activity_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "city_id" integer NOT NULL,
        CONSTRAINT "PK_2af808023d38f96e8a21e9aa41b" PRIMARY KEY ("activity_id"));
      CREATE INDEX "IDX_3178d9ec893bd6a711970f8bd4" ON "activity_cities"  ("user_id") ;
      ALTER TABLE "activity_cities" ADD CONSTRAINT "FK_3178d9ec893bd6a711970f8bd49" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "activity_cities" ADD CONSTRAINT "FK_d69451ca52029b63b308479aae8" FOREIGN KEY ("city_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "activity_cities" DROP CONSTRAINT "FK_d69451ca52029b63b308479aae8";
      ALTER TABLE "activity_cities" DROP CONSTRAINT "FK_3178d9ec893bd6a711970f8bd49";
      DROP INDEX "public"."IDX_3178d9ec893bd6a711970f8bd4";
      DROP TABLE "activity_cities";
    `);
  }
}
