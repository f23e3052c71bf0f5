import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSegments1799634401494 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "segments" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "name" text NOT NULL,
        "sport" text NOT NULL,
        "polyline" text NOT NULL,
        "distance_m" double precision NOT NULL,
        "elev_gain_m" double precision,
        "altitudes_m" json NOT NULL,
        "start_lat" double precision NOT NULL,
        "start_lon" double precision NOT NULL,
        "end_lat" double precision NOT NULL,
        "end_lon" double precision NOT NULL,
        "start_cell_ids" integer array NOT NULL,
        "end_cell_ids" integer array NOT NULL,
        "time_zone" text NOT NULL,
        "created_by" uuid, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_beff1eec19679fe8ad4f291f04e" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_e8861755c92c5cc5a23cfc0a95" ON "segments"  ("created_by") ;
      CREATE TABLE "segment_efforts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "segment_id" uuid NOT NULL,
        "activity_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "lap_index" integer NOT NULL,
        "elapsed_s" integer NOT NULL, "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "is_in_hidden_zone" boolean NOT NULL,
        CONSTRAINT "PK_1385c53118b65c238b6abd5ef65" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_e677b66733ce7ea7ff63671ed4" ON "segment_efforts"  ("user_id") ;
      CREATE INDEX "IDX_d4080a4775a2f18293fdacb3b7" ON "segment_efforts"  ("segment_id", "user_id", "started_at", "id") ;
      CREATE UNIQUE INDEX "IDX_ef7627074709dab5205ec6f315" ON "segment_efforts"  ("activity_id", "segment_id", "lap_index") ;
      ALTER TABLE "segments" ADD CONSTRAINT "FK_e8861755c92c5cc5a23cfc0a955" FOREIGN KEY ("created_by") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "segment_efforts" ADD CONSTRAINT "FK_616800d82b2dac8ab1132362b79" FOREIGN KEY ("segment_id") REFERENCES "segments"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "segment_efforts" ADD CONSTRAINT "FK_b9219499fa3cf6ebaf80cd219b4" FOREIGN KEY ("activity_id") REFERENCES "activities"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "segment_efforts" ADD CONSTRAINT "FK_e677b66733ce7ea7ff63671ed4b" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      CREATE INDEX segments_start_location ON segments USING gist (ll_to_earth(start_lat, start_lon));
      CREATE INDEX segments_start_cells ON segments USING gin (start_cell_ids) WITH (fastupdate = off);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "segment_efforts" DROP CONSTRAINT "FK_e677b66733ce7ea7ff63671ed4b";
      ALTER TABLE "segment_efforts" DROP CONSTRAINT "FK_b9219499fa3cf6ebaf80cd219b4";
      ALTER TABLE "segment_efforts" DROP CONSTRAINT "FK_616800d82b2dac8ab1132362b79";
      ALTER TABLE "segments" DROP CONSTRAINT "FK_e8861755c92c5cc5a23cfc0a955";
      DROP INDEX "public"."IDX_ef7627074709dab5205ec6f315";
      DROP INDEX "public"."IDX_d4080a4775a2f18293fdacb3b7";
      DROP INDEX "public"."IDX_e677b66733ce7ea7ff63671ed4";
      DROP TABLE "segment_efforts";
      DROP INDEX "public"."IDX_e8861755c92c5cc5a23cfc0a95";
      DROP TABLE "segments";
    `);
  }
}
