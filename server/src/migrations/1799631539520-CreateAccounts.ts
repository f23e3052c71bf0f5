import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799631539520 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS cube;
      CREATE EXTENSION IF NOT EXISTS earthdistance;
      -- Autovacuum evaluates index expressions with an empty search_path, where this function fails.
      ALTER FUNCTION ll_to_earth(float8, float8) SET search_path = public;
      CREATE TABLE "cities" ("id" integer NOT NULL,
        "name" text NOT NULL,
        "search_name" text COLLATE "C" NOT NULL,
        "area" text NOT NULL,
        "population" integer NOT NULL,
        "lat" double precision NOT NULL,
        "lon" double precision NOT NULL,
        "time_zone" text NOT NULL,
        CONSTRAINT "PK_4762ffb6e5d198cfec5606bc11e" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_4e7a232edf8190e23b592ff66f" ON "cities"  ("search_name") ;
      CREATE INDEX "IDX_f05f2e36c8e741519f0a55f9f1" ON "cities"  ("population") ;
      CREATE TABLE "users" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "email" text, "email_confirmed_at" TIMESTAMP WITH TIME ZONE,
        "phone" text,
        "password_hash" text,
        "display_name" text NOT NULL,
        "search_name" text COLLATE "C" NOT NULL,
        "avatar_media_id" uuid,
        "city_id" integer,
        "default_visibility" text,
        "health_opt_in" boolean NOT NULL DEFAULT false,
        "is_email_reminder_enabled" boolean NOT NULL DEFAULT true,
        "route_secret" uuid NOT NULL DEFAULT gen_random_uuid(), "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "deleted_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
        CONSTRAINT "UQ_a000cca60bcf04454e727699490" UNIQUE ("phone"),
        CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_bede62f6158ed3baa45d3e0c6b" ON "users"  ("city_id", "search_name", "id") ;
      CREATE INDEX "IDX_a00feded8c9564d0ecf71c411c" ON "users"  ("search_name", "id") ;
      CREATE TABLE "sessions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "user_id" uuid NOT NULL,
        "token_hash" text NOT NULL,
        "previous_token_hash" text, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions"  ("user_id") ;
      CREATE INDEX "IDX_abaa9e068cdd390bc5210f7988" ON "sessions"  ("token_hash") ;
      CREATE INDEX "IDX_08834ccd8bb22353cd412266a1" ON "sessions"  ("previous_token_hash") ;
      CREATE TABLE "verification_codes" ("recipient_hash" text NOT NULL,
        "code_hash" text NOT NULL,
        "attempt_count" integer NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_70646807cdd2ba6c36e53c1c602" PRIMARY KEY ("recipient_hash"));
      CREATE TABLE "rate_limits" ("key" character varying(255) NOT NULL,
        "points" integer NOT NULL DEFAULT '0',
        "expire" bigint,
        CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key"));
      CREATE TABLE "socket_io_attachments" ("id" BIGSERIAL NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
        "payload" bytea NOT NULL,
        CONSTRAINT "PK_dc5b76127041ee7cfa4d5f416d1" PRIMARY KEY ("id"));
      CREATE TABLE "blocks" ("blocker_id" uuid NOT NULL,
        "blocked_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_806f6a5d38d031cdd868fd5e37e" PRIMARY KEY ("blocker_id", "blocked_id"));
      CREATE INDEX "IDX_8aa6c887bed61ad10829450f2f" ON "blocks"  ("blocked_id") ;
      CREATE TABLE "follows" ("follower_id" uuid NOT NULL,
        "followee_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_f9294bbb1517cfd99f06f534fe7" PRIMARY KEY ("follower_id", "followee_id"));
      CREATE INDEX "IDX_1bed5d998020794f5442a25ee7" ON "follows"  ("followee_id", "created_at", "follower_id") ;
      CREATE TABLE "follow_requests" ("follower_id" uuid NOT NULL,
        "followee_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_51539668f428a06598d196a9b08" PRIMARY KEY ("follower_id", "followee_id"));
      CREATE INDEX "IDX_0a82291598c39e80a0397dde4c" ON "follow_requests"  ("followee_id", "created_at", "follower_id") ;
      CREATE TABLE "leaderboards" ("id" SERIAL NOT NULL,
        "key" text NOT NULL,
        "entry_count" integer NOT NULL DEFAULT '0', "snapshot_expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_a81bc4169e2b2533e43e4b479d7" UNIQUE ("key"),
        CONSTRAINT "PK_190f95e31621935228328d6c20a" PRIMARY KEY ("id"));
      CREATE TABLE "leaderboard_entries" ("leaderboard_id" integer NOT NULL,
        "user_id" uuid NOT NULL,
        "value" integer,
        "sort_key" integer NOT NULL,
        "source_count" integer NOT NULL,
        "win_count" integer NOT NULL,
        "day_start_rank" integer,
        CONSTRAINT "PK_0fefbd6bac40e85c1a3e531df4c" PRIMARY KEY ("leaderboard_id", "user_id"));
      CREATE INDEX "IDX_1c6886ea7af50f939576cfec93" ON "leaderboard_entries"  ("user_id") ;
      CREATE INDEX "IDX_5687eaa5b85eedd54e4c62a845" ON "leaderboard_entries"  ("leaderboard_id", "sort_key", "user_id") ;
      CREATE TABLE "notifications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "user_id" uuid NOT NULL,
        "actor_id" uuid,
        "category" text NOT NULL,
        "type" text NOT NULL,
        "title" text NOT NULL,
        "body" text NOT NULL,
        "path" text NOT NULL,
        "deduplication_key" text, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "read_at" TIMESTAMP WITH TIME ZONE, "emailed_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_20f8b51fd9655c0b69feed5efc" ON "notifications"  ("actor_id") ;
      CREATE UNIQUE INDEX "IDX_f521a2cbe040bc25a987eb1f27" ON "notifications"  ("user_id", "deduplication_key") ;
      CREATE INDEX "IDX_dd2e799e1f4a0d88d934347216" ON "notifications"  ("user_id", "path") WHERE read_at IS NULL;
      CREATE INDEX "IDX_dc31b33b2a539bc9e96d9b28b3" ON "notifications"  ("user_id", "created_at", "id") ;
      CREATE TABLE "user_sports" ("user_id" uuid NOT NULL,
        "sport" text NOT NULL,
        "level" text NOT NULL,
        "sort_index" smallint NOT NULL,
        CONSTRAINT "PK_7fafa994fdb0b54885e0e50edcd" PRIMARY KEY ("user_id", "sport"));
      ALTER TABLE "users" ADD CONSTRAINT "FK_03934bca2709003c5f08fd436d2" FOREIGN KEY ("city_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "sessions" ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "blocks" ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "blocks" ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "follows" ADD CONSTRAINT "FK_54b5dc2739f2dea57900933db66" FOREIGN KEY ("follower_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "follows" ADD CONSTRAINT "FK_1984b177379388946c21afcdaa9" FOREIGN KEY ("followee_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "follow_requests" ADD CONSTRAINT "FK_f7b02648d0d0150e56d0528c28d" FOREIGN KEY ("follower_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "follow_requests" ADD CONSTRAINT "FK_1325fc39d5572f5be954625dbee" FOREIGN KEY ("followee_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "FK_5608daf78af66752b196bc49d45" FOREIGN KEY ("leaderboard_id") REFERENCES "leaderboards"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "FK_1c6886ea7af50f939576cfec934" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "notifications" ADD CONSTRAINT "FK_20f8b51fd9655c0b69feed5efc6" FOREIGN KEY ("actor_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "user_sports" ADD CONSTRAINT "FK_4d0365bdf3ea08f5c100525f6e9" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      CREATE INDEX cities_location ON cities USING gist (ll_to_earth(lat, lon));
      CREATE INDEX users_name_words ON users USING gin (array_to_tsvector(string_to_array(search_name, ' ')));
      -- Ranks are counted by index-only scans, which slow down until changed pages are vacuumed.
      ALTER TABLE leaderboard_entries SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 200,
        autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 1000);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "user_sports" DROP CONSTRAINT "FK_4d0365bdf3ea08f5c100525f6e9";
      ALTER TABLE "notifications" DROP CONSTRAINT "FK_20f8b51fd9655c0b69feed5efc6";
      ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f";
      ALTER TABLE "leaderboard_entries" DROP CONSTRAINT "FK_1c6886ea7af50f939576cfec934";
      ALTER TABLE "leaderboard_entries" DROP CONSTRAINT "FK_5608daf78af66752b196bc49d45";
      ALTER TABLE "follow_requests" DROP CONSTRAINT "FK_1325fc39d5572f5be954625dbee";
      ALTER TABLE "follow_requests" DROP CONSTRAINT "FK_f7b02648d0d0150e56d0528c28d";
      ALTER TABLE "follows" DROP CONSTRAINT "FK_1984b177379388946c21afcdaa9";
      ALTER TABLE "follows" DROP CONSTRAINT "FK_54b5dc2739f2dea57900933db66";
      ALTER TABLE "blocks" DROP CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0";
      ALTER TABLE "blocks" DROP CONSTRAINT "FK_74f530c6fbffc357047b263818d";
      ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19";
      ALTER TABLE "users" DROP CONSTRAINT "FK_03934bca2709003c5f08fd436d2";
      DROP TABLE "user_sports";
      DROP INDEX "public"."IDX_dc31b33b2a539bc9e96d9b28b3";
      DROP INDEX "public"."IDX_dd2e799e1f4a0d88d934347216";
      DROP INDEX "public"."IDX_f521a2cbe040bc25a987eb1f27";
      DROP INDEX "public"."IDX_20f8b51fd9655c0b69feed5efc";
      DROP TABLE "notifications";
      DROP INDEX "public"."IDX_5687eaa5b85eedd54e4c62a845";
      DROP INDEX "public"."IDX_1c6886ea7af50f939576cfec93";
      DROP TABLE "leaderboard_entries";
      DROP TABLE "leaderboards";
      DROP INDEX "public"."IDX_0a82291598c39e80a0397dde4c";
      DROP TABLE "follow_requests";
      DROP INDEX "public"."IDX_1bed5d998020794f5442a25ee7";
      DROP TABLE "follows";
      DROP INDEX "public"."IDX_8aa6c887bed61ad10829450f2f";
      DROP TABLE "blocks";
      DROP TABLE "socket_io_attachments";
      DROP TABLE "rate_limits";
      DROP TABLE "verification_codes";
      DROP INDEX "public"."IDX_08834ccd8bb22353cd412266a1";
      DROP INDEX "public"."IDX_abaa9e068cdd390bc5210f7988";
      DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1";
      DROP TABLE "sessions";
      DROP INDEX "public"."IDX_a00feded8c9564d0ecf71c411c";
      DROP INDEX "public"."IDX_bede62f6158ed3baa45d3e0c6b";
      DROP TABLE "users";
      DROP INDEX "public"."IDX_f05f2e36c8e741519f0a55f9f1";
      DROP INDEX "public"."IDX_4e7a232edf8190e23b592ff66f";
      DROP TABLE "cities";
    `);
  }
}
