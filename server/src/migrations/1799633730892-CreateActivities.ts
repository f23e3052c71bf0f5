import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateActivities1799633730892 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "activities" ("id" uuid NOT NULL,
        "user_id" uuid NOT NULL, "sequence_number" BIGSERIAL NOT NULL,
        "sport" text NOT NULL,
        "title" text NOT NULL,
        "notes" text,
        "visibility" text NOT NULL,
        "source" text NOT NULL, "started_at" TIMESTAMP WITH TIME ZONE NOT NULL, "ended_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "distance_m" double precision NOT NULL,
        "duration_s" integer NOT NULL,
        "moving_s" integer NOT NULL,
        "avg_pace_s_per_km" double precision,
        "avg_speed_mps" double precision NOT NULL,
        "max_speed_mps" double precision NOT NULL,
        "elev_gain_m" double precision,
        "avg_hr" smallint,
        "exclusion_reason" text,
        "polyline" text NOT NULL,
        "polyline_gap_indexes" integer array NOT NULL,
        "trimmed_polyline" text NOT NULL,
        "trimmed_polyline_gap_indexes" integer array NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_7f4004429f731ffb9c88eb486a8" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_dbcced916ceb1c146203082f44" ON "activities"  ("user_id", "ended_at") ;
      CREATE INDEX "IDX_489b271949a380705213881f82" ON "activities"  ("user_id", "started_at", "id") ;
      CREATE TABLE "activity_tracks" ("activity_id" uuid NOT NULL,
        "points" bytea NOT NULL,
        "heart_rates" bytea,
        "pauses" json NOT NULL,
        "hidden_zones" json NOT NULL,
        "cell_ids" integer array NOT NULL,
        "route_signature" json NOT NULL,
        "analysis" json NOT NULL,
        "trimmed_analysis" json NOT NULL,
        CONSTRAINT "PK_4927492269be54b2c55c5773c98" PRIMARY KEY ("activity_id"));
      CREATE TABLE "deleted_activities" ("id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        CONSTRAINT "PK_935fc7b13df8cbc5aade907a5dc" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_b255732d1903bf528e1ef3d01d" ON "deleted_activities"  ("user_id") ;
      ALTER TABLE "activities" ADD CONSTRAINT "FK_b82f1d8368dd5305ae7e7e664c2" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "activity_tracks" ADD CONSTRAINT "FK_4927492269be54b2c55c5773c98" FOREIGN KEY ("activity_id") REFERENCES "activities"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "deleted_activities" ADD CONSTRAINT "FK_b255732d1903bf528e1ef3d01df" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      CREATE INDEX activity_tracks_cells ON activity_tracks USING gin (cell_ids);
      -- Coordinates barely compress, and the attempt takes longer than the rest of the insert.
      ALTER TABLE activity_tracks ALTER points SET STORAGE EXTERNAL, ALTER heart_rates SET STORAGE EXTERNAL,
        ALTER analysis SET STORAGE EXTERNAL, ALTER trimmed_analysis SET STORAGE EXTERNAL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "deleted_activities" DROP CONSTRAINT "FK_b255732d1903bf528e1ef3d01df";
      ALTER TABLE "activity_tracks" DROP CONSTRAINT "FK_4927492269be54b2c55c5773c98";
      ALTER TABLE "activities" DROP CONSTRAINT "FK_b82f1d8368dd5305ae7e7e664c2";
      DROP INDEX "public"."IDX_b255732d1903bf528e1ef3d01d";
      DROP TABLE "deleted_activities";
      DROP TABLE "activity_tracks";
      DROP INDEX "public"."IDX_489b271949a380705213881f82";
      DROP INDEX "public"."IDX_dbcced916ceb1c146203082f44";
      DROP TABLE "activities";
    `);
  }
}
