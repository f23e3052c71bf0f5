import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateChallenges1799634056518 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "challenges" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "owner_id" uuid,
        "title" text NOT NULL,
        "search_title" text NOT NULL,
        "description" text NOT NULL,
        "sport" text NOT NULL,
        "type" text NOT NULL,
        "target_value" double precision,
        "access" text NOT NULL,
        "invite_code" text NOT NULL,
        "city_id" integer,
        "start_date" text NOT NULL,
        "end_date" text NOT NULL,
        "time_zone" text NOT NULL, "starts_at" TIMESTAMP WITH TIME ZONE NOT NULL, "ends_at" TIMESTAMP WITH TIME ZONE NOT NULL, "finalized_at" TIMESTAMP WITH TIME ZONE, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_f9fe7ac09a95d392ea777691c90" UNIQUE ("invite_code"),
        CONSTRAINT "PK_1e664e93171e20fe4d6125466af" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_bf4c4bfd3285fb38655adc5c99" ON "challenges"  ("owner_id") ;
      CREATE INDEX "IDX_85d1ebad844965de1feac27f33" ON "challenges"  ("city_id", "created_at", "id") WHERE access = 'public' AND finalized_at IS NULL;
      CREATE INDEX "IDX_d42c43dd46767473ff75f96264" ON "challenges"  ("created_at", "id") WHERE access = 'public' AND finalized_at IS NULL;
      CREATE TABLE "challenge_contributions" ("challenge_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "source_id" uuid NOT NULL, "occurred_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "value" double precision NOT NULL,
        "rank_before" integer,
        "rank_after" integer,
        CONSTRAINT "PK_834e664db234526a9aff88d4bba" PRIMARY KEY ("challenge_id", "user_id", "source_id"));
      CREATE INDEX "IDX_6adb763f4a416a01c0a110a781" ON "challenge_contributions"  ("user_id") ;
      CREATE TABLE "challenge_members" ("challenge_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "status" text NOT NULL,
        "inviter_id" uuid,
        "is_muted" boolean NOT NULL DEFAULT false,
        "is_winner" boolean NOT NULL DEFAULT false, "status_changed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_d235f988c98206c69fe981c1d0a" PRIMARY KEY ("challenge_id", "user_id"));
      CREATE INDEX "IDX_35533d169bd145a7769fb442e2" ON "challenge_members"  ("inviter_id") ;
      CREATE INDEX "IDX_9533d6ae2fde539415086a16bc" ON "challenge_members"  ("user_id", "status") ;
      CREATE INDEX "IDX_18081117e6f03b6288625138eb" ON "challenge_members"  ("challenge_id") WHERE is_winner;
      CREATE INDEX "IDX_fe5950deb39e18032c1747da85" ON "challenge_members"  ("challenge_id", "status", "status_changed_at", "user_id") ;
      ALTER TABLE "challenges" ADD CONSTRAINT "FK_bf4c4bfd3285fb38655adc5c99c" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "challenges" ADD CONSTRAINT "FK_6b052fa5ea2de7ab083d6d3a13d" FOREIGN KEY ("city_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "challenge_contributions" ADD CONSTRAINT "FK_ddeadd4006848cf4a6c039051bb" FOREIGN KEY ("challenge_id") REFERENCES "challenges"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "challenge_contributions" ADD CONSTRAINT "FK_6adb763f4a416a01c0a110a7812" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "challenge_members" ADD CONSTRAINT "FK_1daa8a24e1b20887b4efd876319" FOREIGN KEY ("challenge_id") REFERENCES "challenges"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "challenge_members" ADD CONSTRAINT "FK_598c3db38479399758742edce65" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "challenge_members" ADD CONSTRAINT "FK_35533d169bd145a7769fb442e2c" FOREIGN KEY ("inviter_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION;;
      CREATE INDEX challenges_title_words ON challenges USING gin (array_to_tsvector(string_to_array(search_title, ' ')))
        WHERE access = 'public' AND finalized_at IS NULL
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "challenge_members" DROP CONSTRAINT "FK_35533d169bd145a7769fb442e2c";
      ALTER TABLE "challenge_members" DROP CONSTRAINT "FK_598c3db38479399758742edce65";
      ALTER TABLE "challenge_members" DROP CONSTRAINT "FK_1daa8a24e1b20887b4efd876319";
      ALTER TABLE "challenge_contributions" DROP CONSTRAINT "FK_6adb763f4a416a01c0a110a7812";
      ALTER TABLE "challenge_contributions" DROP CONSTRAINT "FK_ddeadd4006848cf4a6c039051bb";
      ALTER TABLE "challenges" DROP CONSTRAINT "FK_6b052fa5ea2de7ab083d6d3a13d";
      ALTER TABLE "challenges" DROP CONSTRAINT "FK_bf4c4bfd3285fb38655adc5c99c";
      DROP INDEX "public"."IDX_fe5950deb39e18032c1747da85";
      DROP INDEX "public"."IDX_18081117e6f03b6288625138eb";
      DROP INDEX "public"."IDX_9533d6ae2fde539415086a16bc";
      DROP INDEX "public"."IDX_35533d169bd145a7769fb442e2";
      DROP TABLE "challenge_members";
      DROP INDEX "public"."IDX_6adb763f4a416a01c0a110a781";
      DROP TABLE "challenge_contributions";
      DROP INDEX "public"."IDX_d42c43dd46767473ff75f96264";
      DROP INDEX "public"."IDX_85d1ebad844965de1feac27f33";
      DROP INDEX "public"."IDX_bf4c4bfd3285fb38655adc5c99";
      DROP TABLE "challenges";
    `);
  }
}
