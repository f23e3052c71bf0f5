import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateVenues1799633310046 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS btree_gist;
      CREATE TABLE "venues" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "name" text NOT NULL,
        "description" text NOT NULL DEFAULT '',
        "address" text NOT NULL,
        "lat" double precision NOT NULL,
        "lon" double precision NOT NULL,
        "time_zone" text NOT NULL,
        "sports" text array NOT NULL,
        "hours" jsonb NOT NULL DEFAULT '[]',
        "open_minutes" int4multirange NOT NULL DEFAULT '{}',
        "participating" boolean NOT NULL,
        "is_approval_required" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_cb0f885278d12384eb7a81818be" PRIMARY KEY ("id"));
      CREATE TABLE "venue_managers" ("venue_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        CONSTRAINT "PK_ce9f8a8fb578c9c39029ad8b867" PRIMARY KEY ("venue_id", "user_id"));
      CREATE INDEX "IDX_271744c7712b4f39e5be5d1657" ON "venue_managers"  ("user_id") ;
      CREATE TABLE "slots" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "venue_id" uuid NOT NULL,
        "court_name" text NOT NULL, "starts_at" TIMESTAMP WITH TIME ZONE NOT NULL, "ends_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "capacity" integer NOT NULL,
        "booked_count" integer NOT NULL DEFAULT '0', "removed_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "slots_positive_duration" CHECK (starts_at < ends_at),
        CONSTRAINT "slots_within_capacity" CHECK (booked_count BETWEEN 0 AND capacity),
        CONSTRAINT "slots_without_overlap" EXCLUDE USING gist (venue_id WITH =, lower(court_name) WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (removed_at IS NULL),
        CONSTRAINT "PK_8b553bb1941663b63fd38405e42" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_8dc6cd218c70c7546251bcbc73" ON "slots"  ("venue_id", "starts_at") ;
      CREATE TABLE "bookings" ("id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "slot_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "state" text NOT NULL,
        "cancellation_source" text,
        "cancellation_reason" text, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_409d5b76fb2b0501a8c72dd4ee" ON "bookings"  ("slot_id") ;
      CREATE INDEX "IDX_64cd97487c5c42806458ab5520" ON "bookings"  ("user_id") ;
      CREATE UNIQUE INDEX "IDX_c95d6bca6564e9773ac57d88c3" ON "bookings"  ("slot_id", "user_id") WHERE state <> 'cancelled';
      ALTER TABLE "venue_managers" ADD CONSTRAINT "FK_2d38563a1cd8b471aef31e9f906" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "venue_managers" ADD CONSTRAINT "FK_271744c7712b4f39e5be5d16578" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "slots" ADD CONSTRAINT "FK_a8d1b4fb334021d50e706f6fb65" FOREIGN KEY ("venue_id") REFERENCES "venues"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "bookings" ADD CONSTRAINT "FK_409d5b76fb2b0501a8c72dd4eeb" FOREIGN KEY ("slot_id") REFERENCES "slots"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "bookings" ADD CONSTRAINT "FK_64cd97487c5c42806458ab5520c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      CREATE INDEX venues_location ON venues USING gist (ll_to_earth(lat, lon));
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "bookings" DROP CONSTRAINT "FK_64cd97487c5c42806458ab5520c";
      ALTER TABLE "bookings" DROP CONSTRAINT "FK_409d5b76fb2b0501a8c72dd4eeb";
      ALTER TABLE "slots" DROP CONSTRAINT "FK_a8d1b4fb334021d50e706f6fb65";
      ALTER TABLE "venue_managers" DROP CONSTRAINT "FK_271744c7712b4f39e5be5d16578";
      ALTER TABLE "venue_managers" DROP CONSTRAINT "FK_2d38563a1cd8b471aef31e9f906";
      DROP INDEX "public"."IDX_c95d6bca6564e9773ac57d88c3";
      DROP INDEX "public"."IDX_64cd97487c5c42806458ab5520";
      DROP INDEX "public"."IDX_409d5b76fb2b0501a8c72dd4ee";
      DROP TABLE "bookings";
      DROP INDEX "public"."IDX_8dc6cd218c70c7546251bcbc73";
      DROP TABLE "slots";
      DROP INDEX "public"."IDX_271744c7712b4f39e5be5d1657";
      DROP TABLE "venue_managers";
      DROP TABLE "venues";
    `);
  }
}
