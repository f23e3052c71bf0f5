import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateOpponents1799633519951 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "opponent_candidates" ("user_id" uuid NOT NULL,
        "sport" text NOT NULL,
        "city_id" integer NOT NULL,
        "is_open_to_play" boolean NOT NULL,
        "strength" integer NOT NULL,
        "level" text NOT NULL,
        "availability_mask" integer NOT NULL,
        "rating" integer NOT NULL,
        "deviation" integer NOT NULL,
        "match_count" integer NOT NULL, "last_active_at" TIMESTAMP WITH TIME ZONE,
        "training_by_audience" json,
        CONSTRAINT "PK_7e564ca6998abb2945217348e6c" PRIMARY KEY ("user_id", "sport"));
      CREATE TABLE "opponent_skips" ("user_id" uuid NOT NULL,
        "skipped_user_id" uuid NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_66fb00f1f18264e1cc70107b93f" PRIMARY KEY ("user_id", "skipped_user_id"));
      CREATE INDEX "IDX_a361be74fedcb2cb9a83ee9b5d" ON "opponent_skips"  ("skipped_user_id") ;
      CREATE TABLE "playing_profiles" ("user_id" uuid NOT NULL,
        "availability_mask" integer,
        "is_open_to_play" boolean,
        CONSTRAINT "PK_6b1497e9293b6f3d13c33be3836" PRIMARY KEY ("user_id"));
      CREATE TABLE "ratings" ("user_id" uuid NOT NULL,
        "sport" text NOT NULL,
        "rating" double precision NOT NULL,
        "deviation" double precision NOT NULL,
        "volatility" double precision NOT NULL,
        "match_count" integer NOT NULL, "last_played_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_51a6c31800edcb1425acfe85d15" PRIMARY KEY ("user_id", "sport"));
      ALTER TABLE "opponent_candidates" ADD CONSTRAINT "FK_93ab59d875b94ffd1d2768794bb" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "opponent_skips" ADD CONSTRAINT "FK_dcf9bec924f440f9a5f36168ca7" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "opponent_skips" ADD CONSTRAINT "FK_a361be74fedcb2cb9a83ee9b5d4" FOREIGN KEY ("skipped_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "playing_profiles" ADD CONSTRAINT "FK_6b1497e9293b6f3d13c33be3836" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "ratings" ADD CONSTRAINT "FK_f49ef8d0914a14decddbb170f2f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      CREATE INDEX opponent_candidates_strength ON opponent_candidates (sport, city_id, strength, user_id)
        INCLUDE (level, availability_mask, rating, deviation, match_count, last_active_at, training_by_audience)
        WHERE is_open_to_play;
      CREATE INDEX opponent_candidates_level_strength
        ON opponent_candidates (sport, city_id, level, strength, user_id)
        INCLUDE (availability_mask, rating, deviation, match_count, last_active_at, training_by_audience)
        WHERE is_open_to_play;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "ratings" DROP CONSTRAINT "FK_f49ef8d0914a14decddbb170f2f";
      ALTER TABLE "playing_profiles" DROP CONSTRAINT "FK_6b1497e9293b6f3d13c33be3836";
      ALTER TABLE "opponent_skips" DROP CONSTRAINT "FK_a361be74fedcb2cb9a83ee9b5d4";
      ALTER TABLE "opponent_skips" DROP CONSTRAINT "FK_dcf9bec924f440f9a5f36168ca7";
      ALTER TABLE "opponent_candidates" DROP CONSTRAINT "FK_93ab59d875b94ffd1d2768794bb";
      DROP TABLE "ratings";
      DROP TABLE "playing_profiles";
      DROP INDEX "public"."IDX_a361be74fedcb2cb9a83ee9b5d";
      DROP TABLE "opponent_skips";
      DROP TABLE "opponent_candidates";
    `);
  }
}
