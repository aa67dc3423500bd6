CREATE TABLE "job_retries" (
	"job" text NOT NULL,
	"row_id" text NOT NULL,
	"failures" integer NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "job_retries_job_row_id_pk" PRIMARY KEY("job","row_id")
);
--> statement-breakpoint
CREATE INDEX "job_retries_retry_at_index" ON "job_retries" USING btree ("retry_at");--> statement-breakpoint
CREATE INDEX "outgoing_sms_expires_at_index" ON "outgoing_sms" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "deletion_requests" DROP COLUMN "retry_at";--> statement-breakpoint
ALTER TABLE "outgoing_sms" DROP COLUMN "attempts";