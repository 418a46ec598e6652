CREATE TABLE "coverage" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"wanted" integer NOT NULL,
	"watched" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_events" ADD COLUMN "spot" jsonb;--> statement-breakpoint
ALTER TABLE "installs" ADD COLUMN "changed_at" bigint DEFAULT 0 NOT NULL;