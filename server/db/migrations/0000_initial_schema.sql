CREATE TYPE "public"."score_kind" AS ENUM('t500', 't1000', 't2000', 'rolling14d');--> statement-breakpoint
CREATE TYPE "public"."score_source" AS ENUM('monitor', 'watch');--> statement-breakpoint
CREATE TABLE "best_scores" (
	"device_id" uuid NOT NULL,
	"kind" "score_kind" NOT NULL,
	"source" "score_source" NOT NULL,
	"sort_key" integer NOT NULL,
	"achieved_at" timestamp with time zone NOT NULL,
	"nickname" text NOT NULL,
	CONSTRAINT "best_scores_device_id_kind_source_pk" PRIMARY KEY("device_id","kind","source")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"code" text PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"opponent_id" uuid,
	"request_id" text NOT NULL,
	"distance_m" integer NOT NULL,
	"source" "score_source" NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "challenges_request_unique" UNIQUE("creator_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"nickname" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rank_buckets" (
	"kind" "score_kind" NOT NULL,
	"source" "score_source" NOT NULL,
	"width" integer NOT NULL,
	"first_sort_key" integer NOT NULL,
	"entry_count" integer NOT NULL,
	CONSTRAINT "rank_buckets_kind_source_width_first_sort_key_pk" PRIMARY KEY("kind","source","width","first_sort_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"device_id" uuid NOT NULL,
	"kind" "score_kind" NOT NULL,
	"source" "score_source" NOT NULL,
	"sort_key" integer NOT NULL,
	"achieved_at" timestamp with time zone NOT NULL,
	"session_id" text NOT NULL,
	CONSTRAINT "scores_device_id_session_id_kind_pk" PRIMARY KEY("device_id","session_id","kind")
);
--> statement-breakpoint
ALTER TABLE "best_scores" ADD CONSTRAINT "best_scores_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_creator_id_devices_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_opponent_id_devices_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "best_scores_order_index" ON "best_scores" USING btree ("kind","source","sort_key","achieved_at","device_id");--> statement-breakpoint
CREATE INDEX "challenges_opponent_index" ON "challenges" USING btree ("opponent_id");--> statement-breakpoint
CREATE INDEX "rate_limit_counters_expiry_index" ON "rate_limit_counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "scores_best_index" ON "scores" USING btree ("device_id","kind","source","sort_key","achieved_at");--> statement-breakpoint
CREATE INDEX "scores_period_index" ON "scores" USING btree ("device_id","kind","source","achieved_at");