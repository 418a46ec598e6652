CREATE TABLE "regular_runs" (
	"start" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_events" ADD COLUMN "sealed_spot" text;--> statement-breakpoint
ALTER TABLE "coverage" ADD COLUMN "checked_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "installs" ADD COLUMN "is_push_refused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "installs" ADD COLUMN "caller" text;--> statement-breakpoint
UPDATE "coverage" SET "checked_at" = (SELECT coalesce(max(greatest("checked_at", "created_at")), 0) FROM "installs");--> statement-breakpoint
-- An alert without a spot takes its place's. The current location may have moved, unless nothing has changed since release 0.1.0.
UPDATE "alert_events" SET "spot" = jsonb_build_object('lat', "place"->'lat', 'lon', "place"->'lon')
FROM "installs", jsonb_array_elements("installs"."places") AS "place"
WHERE "spot" IS NULL AND "install_key" = "installs"."key" AND "place_id" = "place"->>'id'
	AND ("place"->>'isCurrent' = 'false' OR "installs"."changed_at" = 0);
