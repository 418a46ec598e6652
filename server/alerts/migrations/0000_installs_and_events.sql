CREATE TABLE "alert_events" (
	"id" text PRIMARY KEY NOT NULL,
	"install_key" text NOT NULL,
	"place_id" text NOT NULL,
	"category" text NOT NULL,
	"window_start" bigint NOT NULL,
	"window_end" bigint NOT NULL,
	"severity" double precision NOT NULL,
	"zone" text NOT NULL,
	"sent_at" bigint NOT NULL,
	"delivered_at" bigint,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_try_at" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"key" text PRIMARY KEY NOT NULL,
	"token" jsonb,
	"prefs" jsonb,
	"places" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"unwatched" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" bigint NOT NULL,
	"seen_at" bigint NOT NULL,
	"checked_at" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quota" (
	"account" text PRIMARY KEY NOT NULL,
	"day" integer NOT NULL,
	"calls" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_install_key_installs_key_fk" FOREIGN KEY ("install_key") REFERENCES "public"."installs"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_events_install" ON "alert_events" USING btree ("install_key");