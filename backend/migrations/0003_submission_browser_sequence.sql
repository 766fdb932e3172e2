DROP INDEX "submissions_browser_hash_submitted_at_index";--> statement-breakpoint
ALTER TABLE "submissions" ADD COLUMN "browser_sequence" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
UPDATE "submissions" SET "browser_sequence" = "sequence";--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_browser_sequence_unique" UNIQUE("browser_hash","browser_sequence");