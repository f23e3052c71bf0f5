import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePosts1799634628110 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "posts" ("id" uuid NOT NULL,
        "author_id" uuid NOT NULL,
        "text" text NOT NULL,
        "visibility" text NOT NULL,
        "attachment_type" text,
        "activity_id" uuid,
        "match_id" uuid,
        "challenge_id" uuid,
        "like_count" integer NOT NULL DEFAULT '0',
        "comment_count" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_2829ac61eff60fcec60d7274b9e" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_8b17638f8ac2bd74535b9489f5" ON "posts"  ("challenge_id") WHERE challenge_id IS NOT NULL;
      CREATE INDEX "IDX_6b34e584bc0272069953591aaf" ON "posts"  ("match_id") WHERE match_id IS NOT NULL;
      CREATE INDEX "IDX_1987d091c3d68f883403081428" ON "posts"  ("activity_id") WHERE activity_id IS NOT NULL;
      CREATE INDEX "IDX_f6fe9b0706ba7d65c6edb833ed" ON "posts"  ("author_id", "created_at", "id", "visibility") ;
      CREATE TABLE "comments" ("id" uuid NOT NULL,
        "post_id" uuid NOT NULL,
        "author_id" uuid NOT NULL,
        "text" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_8bf68bc960f2b69e818bdb90dcb" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_e6d38899c31997c45d128a8973" ON "comments"  ("author_id") ;
      CREATE INDEX "IDX_798e5d967bf2e4e937165202f7" ON "comments"  ("post_id", "created_at", "id") ;
      CREATE TABLE "likes" ("post_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        CONSTRAINT "PK_723da61de46f65bb3e3096750d2" PRIMARY KEY ("post_id", "user_id"));
      CREATE INDEX "IDX_3f519ed95f775c781a25408917" ON "likes"  ("user_id") ;
      CREATE TABLE "post_media" ("post_id" uuid NOT NULL,
        "sort_index" integer NOT NULL,
        "media_id" uuid NOT NULL,
        CONSTRAINT "UQ_a759d9accb8e41ae25c357e5ed3" UNIQUE ("media_id"),
        CONSTRAINT "PK_6b93c08fbe5c7770959be0ba127" PRIMARY KEY ("post_id", "sort_index"));
      CREATE TABLE "reports" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "reporter_id" uuid NOT NULL,
        "target_type" text NOT NULL,
        "target_id" uuid NOT NULL,
        "target_owner_id" uuid NOT NULL,
        "target_text" text NOT NULL,
        "reason" text NOT NULL,
        "note" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "resolution" text, "resolved_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_9459b9bf907a3807ef7143d2ea" ON "reports"  ("reporter_id") ;
      CREATE INDEX "IDX_d0fed572f9bc26f6ff926151bd" ON "reports"  ("target_owner_id") ;
      CREATE UNIQUE INDEX "IDX_e5c6c8a69dc9396f1f50711c81" ON "reports"  ("target_id", "reporter_id") WHERE resolution IS NULL;
      ALTER TABLE "posts" ADD CONSTRAINT "FK_312c63be865c81b922e39c2475e" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "posts" ADD CONSTRAINT "FK_db6b94bc0b0ab1ebe4da9b0866c" FOREIGN KEY ("activity_id") REFERENCES "activities"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "posts" ADD CONSTRAINT "FK_ce63c7859e8a8ad418203858d57" FOREIGN KEY ("match_id") REFERENCES "matches"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "posts" ADD CONSTRAINT "FK_0b3c3ef9b835c246609fe7d6d4f" FOREIGN KEY ("challenge_id") REFERENCES "challenges"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
      ALTER TABLE "comments" ADD CONSTRAINT "FK_259bf9825d9d198608d1b46b0b5" FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "comments" ADD CONSTRAINT "FK_e6d38899c31997c45d128a8973b" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "likes" ADD CONSTRAINT "FK_741df9b9b72f328a6d6f63e79ff" FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "likes" ADD CONSTRAINT "FK_3f519ed95f775c781a254089171" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "post_media" ADD CONSTRAINT "FK_1eeb54a4fdfbe9db17899243cbe" FOREIGN KEY ("post_id") REFERENCES "posts"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "post_media" ADD CONSTRAINT "FK_a759d9accb8e41ae25c357e5ed3" FOREIGN KEY ("media_id") REFERENCES "media"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "reports" ADD CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "reports" ADD CONSTRAINT "FK_d0fed572f9bc26f6ff926151bd7" FOREIGN KEY ("target_owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "reports" DROP CONSTRAINT "FK_d0fed572f9bc26f6ff926151bd7";
      ALTER TABLE "reports" DROP CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead";
      ALTER TABLE "post_media" DROP CONSTRAINT "FK_a759d9accb8e41ae25c357e5ed3";
      ALTER TABLE "post_media" DROP CONSTRAINT "FK_1eeb54a4fdfbe9db17899243cbe";
      ALTER TABLE "likes" DROP CONSTRAINT "FK_3f519ed95f775c781a254089171";
      ALTER TABLE "likes" DROP CONSTRAINT "FK_741df9b9b72f328a6d6f63e79ff";
      ALTER TABLE "comments" DROP CONSTRAINT "FK_e6d38899c31997c45d128a8973b";
      ALTER TABLE "comments" DROP CONSTRAINT "FK_259bf9825d9d198608d1b46b0b5";
      ALTER TABLE "posts" DROP CONSTRAINT "FK_0b3c3ef9b835c246609fe7d6d4f";
      ALTER TABLE "posts" DROP CONSTRAINT "FK_ce63c7859e8a8ad418203858d57";
      ALTER TABLE "posts" DROP CONSTRAINT "FK_db6b94bc0b0ab1ebe4da9b0866c";
      ALTER TABLE "posts" DROP CONSTRAINT "FK_312c63be865c81b922e39c2475e";
      DROP INDEX "public"."IDX_e5c6c8a69dc9396f1f50711c81";
      DROP INDEX "public"."IDX_d0fed572f9bc26f6ff926151bd";
      DROP INDEX "public"."IDX_9459b9bf907a3807ef7143d2ea";
      DROP TABLE "reports";
      DROP TABLE "post_media";
      DROP INDEX "public"."IDX_3f519ed95f775c781a25408917";
      DROP TABLE "likes";
      DROP INDEX "public"."IDX_798e5d967bf2e4e937165202f7";
      DROP INDEX "public"."IDX_e6d38899c31997c45d128a8973";
      DROP TABLE "comments";
      DROP INDEX "public"."IDX_f6fe9b0706ba7d65c6edb833ed";
      DROP INDEX "public"."IDX_1987d091c3d68f883403081428";
      DROP INDEX "public"."IDX_6b34e584bc0272069953591aaf";
      DROP INDEX "public"."IDX_8b17638f8ac2bd74535b9489f5";
      DROP TABLE "posts";
    `);
  }
}
