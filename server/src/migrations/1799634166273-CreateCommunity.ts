import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCommunity1799634166273 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "user_badges" ("user_id" uuid NOT NULL,
        "badge_id" text NOT NULL, "unlocked_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_201b6e34825dc5bd06181320bde" PRIMARY KEY ("user_id", "badge_id"));
      CREATE TABLE "best_efforts" ("activity_id" uuid NOT NULL,
        "distance_m" double precision NOT NULL,
        "elapsed_s" integer NOT NULL,
        CONSTRAINT "PK_a527e117ca5348e575a105f9bf3" PRIMARY KEY ("activity_id", "distance_m"));
      CREATE TABLE "conversations" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "match_id" uuid,
        "lower_user_id" uuid,
        "higher_user_id" uuid,
        "last_sequence_number" integer NOT NULL DEFAULT '0',
        CONSTRAINT "UQ_aa63ffa7f6a65ba46a12b7850d7" UNIQUE ("match_id"),
        CONSTRAINT "PK_ee34f4f7ced4ec8681f26bf04ef" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_e75ef2db602ed748e3ae7ed101" ON "conversations"  ("higher_user_id") ;
      CREATE UNIQUE INDEX "IDX_3894dcb928cbf117bbbab1fd33" ON "conversations"  ("lower_user_id", "higher_user_id") ;
      CREATE TABLE "conversation_members" ("conversation_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "last_read_sequence_number" integer NOT NULL DEFAULT '0', "last_message_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_5fa9076068b6f2a26fb793d2439" PRIMARY KEY ("conversation_id", "user_id"));
      CREATE INDEX "IDX_965dfc993636f340dccac938ab" ON "conversation_members"  ("user_id", "last_message_at", "conversation_id") ;
      CREATE TABLE "messages" ("id" uuid NOT NULL,
        "conversation_id" uuid NOT NULL,
        "sequence_number" integer NOT NULL,
        "sender_id" uuid NOT NULL,
        "text" text NOT NULL,
        "media_id" uuid, "sent_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_22133395bd13b970ccd0c34ab2" ON "messages"  ("sender_id") ;
      CREATE INDEX "IDX_1778c05eece185b0ba1466ae1c" ON "messages"  ("media_id") WHERE media_id IS NOT NULL;
      CREATE UNIQUE INDEX "IDX_2b099f74ae5a65139b3763b352" ON "messages"  ("conversation_id", "sequence_number") ;
      ALTER TABLE "user_badges" ADD CONSTRAINT "FK_f1221d9b1aaa64b1f3c98ed46d3" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "best_efforts" ADD CONSTRAINT "FK_b024540c3c7a3a39d66fd890652" FOREIGN KEY ("activity_id") REFERENCES "activities"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "conversations" ADD CONSTRAINT "FK_aa63ffa7f6a65ba46a12b7850d7" FOREIGN KEY ("match_id") REFERENCES "matches"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "conversations" ADD CONSTRAINT "FK_e90b6f12ac6a4263ce3d8cba807" FOREIGN KEY ("lower_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "conversations" ADD CONSTRAINT "FK_e75ef2db602ed748e3ae7ed1011" FOREIGN KEY ("higher_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "conversation_members" ADD CONSTRAINT "FK_36340a1704b039608e34244511f" FOREIGN KEY ("conversation_id") REFERENCES "conversations"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "conversation_members" ADD CONSTRAINT "FK_a46c76be8f62c4b00a835cdc370" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_3bc55a7c3f9ed54b520bb5cfe23" FOREIGN KEY ("conversation_id") REFERENCES "conversations"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_22133395bd13b970ccd0c34ab22" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_a3ad437aa7b8f8a5a9093819aea" FOREIGN KEY ("media_id") REFERENCES "media"("id") ON DELETE SET NULL ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "messages" DROP CONSTRAINT "FK_a3ad437aa7b8f8a5a9093819aea";
      ALTER TABLE "messages" DROP CONSTRAINT "FK_22133395bd13b970ccd0c34ab22";
      ALTER TABLE "messages" DROP CONSTRAINT "FK_3bc55a7c3f9ed54b520bb5cfe23";
      ALTER TABLE "conversation_members" DROP CONSTRAINT "FK_a46c76be8f62c4b00a835cdc370";
      ALTER TABLE "conversation_members" DROP CONSTRAINT "FK_36340a1704b039608e34244511f";
      ALTER TABLE "conversations" DROP CONSTRAINT "FK_e75ef2db602ed748e3ae7ed1011";
      ALTER TABLE "conversations" DROP CONSTRAINT "FK_e90b6f12ac6a4263ce3d8cba807";
      ALTER TABLE "conversations" DROP CONSTRAINT "FK_aa63ffa7f6a65ba46a12b7850d7";
      ALTER TABLE "best_efforts" DROP CONSTRAINT "FK_b024540c3c7a3a39d66fd890652";
      ALTER TABLE "user_badges" DROP CONSTRAINT "FK_f1221d9b1aaa64b1f3c98ed46d3";
      DROP INDEX "public"."IDX_2b099f74ae5a65139b3763b352";
      DROP INDEX "public"."IDX_1778c05eece185b0ba1466ae1c";
      DROP INDEX "public"."IDX_22133395bd13b970ccd0c34ab2";
      DROP TABLE "messages";
      DROP INDEX "public"."IDX_965dfc993636f340dccac938ab";
      DROP TABLE "conversation_members";
      DROP INDEX "public"."IDX_3894dcb928cbf117bbbab1fd33";
      DROP INDEX "public"."IDX_e75ef2db602ed748e3ae7ed101";
      DROP TABLE "conversations";
      DROP TABLE "best_efforts";
      DROP TABLE "user_badges";
    `);
  }
}
