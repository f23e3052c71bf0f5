import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateVenuePhotos1799633865418 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "venue_photos" ("media_id" uuid NOT NULL,
        "venue_id" uuid NOT NULL,
        "sort_index" smallint NOT NULL,
        CONSTRAINT "PK_c4342f871160e175368bf4db325" PRIMARY KEY ("media_id"));
      CREATE INDEX "IDX_f01cd67e7dcfd34cedc90727d1" ON "venue_photos"  ("venue_id", "sort_index") ;
      ALTER TABLE "venue_photos" ADD CONSTRAINT "FK_c4342f871160e175368bf4db325" FOREIGN KEY ("media_id") REFERENCES "media"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "venue_photos" ADD CONSTRAINT "FK_bb7918d3a024b822e0e96c2d87a" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "venue_photos" DROP CONSTRAINT "FK_bb7918d3a024b822e0e96c2d87a";
      ALTER TABLE "venue_photos" DROP CONSTRAINT "FK_c4342f871160e175368bf4db325";
      DROP INDEX "public"."IDX_f01cd67e7dcfd34cedc90727d1";
      DROP TABLE "venue_photos";
    `);
  }
}
