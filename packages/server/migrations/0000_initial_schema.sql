CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"code_hmac" text NOT NULL,
	"language" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dispatch_offer_id" text NOT NULL,
	"user_id" uuid,
	"itinerary" jsonb NOT NULL,
	"passengers" integer NOT NULL,
	"pickup_from" timestamp (3) with time zone NOT NULL,
	"pickup_to" timestamp (3) with time zone NOT NULL,
	"arrival_eta" timestamp (3) with time zone NOT NULL,
	"fare_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_deletions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"processor_card_id" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_methods_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"processor_card_id" text NOT NULL,
	"last4" text NOT NULL,
	"brand" text NOT NULL,
	"expiry_month" integer NOT NULL,
	"expiry_year" integer NOT NULL,
	"is_default" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ride_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"payment_method_id" uuid NOT NULL,
	"method_last4" text NOT NULL,
	"method_brand" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"obligation" text DEFAULT 'undecided' NOT NULL,
	"service" text DEFAULT 'ride' NOT NULL,
	"service_date" timestamp (3) with time zone NOT NULL,
	"settlement_due_at" timestamp (3) with time zone,
	"settlement_failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"tags" text[] NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_ride_unique" UNIQUE("ride_id")
);
--> statement-breakpoint
CREATE TABLE "receipt_counters" (
	"year" integer PRIMARY KEY NOT NULL,
	"receipt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"receipt_number" text NOT NULL,
	"payment_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"corrected_receipt_number" text,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"operator_name" text NOT NULL,
	"operator_address" text NOT NULL,
	"service" text NOT NULL,
	"service_date" timestamp (3) with time zone NOT NULL,
	"gross_cents" integer NOT NULL,
	"vat_cents" integer NOT NULL,
	"vat_percent" double precision NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "receipts_number_unique" UNIQUE("receipt_number"),
	CONSTRAINT "receipts_payment_kind_unique" UNIQUE("payment_id","kind")
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"state" text NOT NULL,
	"cancel_reason" text,
	"itinerary" jsonb,
	"passengers" integer NOT NULL,
	"pickup_from" timestamp (3) with time zone NOT NULL,
	"pickup_to" timestamp (3) with time zone NOT NULL,
	"events" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fare_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"is_fare_waived" boolean DEFAULT false NOT NULL,
	"payment_id" uuid NOT NULL,
	"attempt_id" uuid,
	"attempt_deadline" timestamp (3) with time zone,
	"early_snapshot" jsonb,
	"dispatch_version" integer DEFAULT 0 NOT NULL,
	"vehicle" jsonb,
	"remaining_polyline" text,
	"pickup_eta" timestamp (3) with time zone,
	"dropoff_eta" timestamp (3) with time zone NOT NULL,
	"booked_dropoff_eta" timestamp (3) with time zone NOT NULL,
	"notified_dropoff_eta" timestamp (3) with time zone NOT NULL,
	"eta_reported_at" timestamp (3) with time zone,
	"poll_due_at" timestamp (3) with time zone,
	"cancellation_due_at" timestamp (3) with time zone,
	"cancellation_failure_count" integer DEFAULT 0 NOT NULL,
	"booked_at" timestamp (3) with time zone,
	"vehicle_arrived_at" timestamp (3) with time zone,
	"boarded_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rides_offer_unique" UNIQUE("offer_id")
);
--> statement-breakpoint
CREATE TABLE "saved_places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_places_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"name" text,
	"phone" text,
	"language" text NOT NULL,
	"accepted_terms_version" text,
	"notification_settings" jsonb NOT NULL,
	"mobility_needs" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_places" ADD CONSTRAINT "saved_places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email","id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_creation_index" ON "sign_in_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "offers_expiry_index" ON "offers" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "payment_methods_user_index" ON "payment_methods" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_methods_one_default_index" ON "payment_methods" USING btree ("user_id") WHERE "payment_methods"."is_default";--> statement-breakpoint
CREATE INDEX "payments_user_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_settlement_due_index" ON "payments" USING btree ("settlement_due_at") WHERE "payments"."settlement_due_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_unsettled_card_index" ON "payments" USING btree ("payment_method_id") WHERE status in ('pending', 'authorized');--> statement-breakpoint
CREATE INDEX "receipts_ride_index" ON "receipts" USING btree ("ride_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rides_one_current_index" ON "rides" USING btree ("user_id") WHERE (attempt_id is not null or state in ('booked', 'vehicle_approaching', 'on_board'));--> statement-breakpoint
CREATE INDEX "rides_user_history_index" ON "rides" USING btree ("user_id","booked_at","id");--> statement-breakpoint
CREATE INDEX "rides_attempt_deadline_index" ON "rides" USING btree ("attempt_deadline") WHERE "rides"."attempt_deadline" is not null;--> statement-breakpoint
CREATE INDEX "rides_poll_due_index" ON "rides" USING btree ("poll_due_at") WHERE "rides"."poll_due_at" is not null;--> statement-breakpoint
CREATE INDEX "rides_cancellation_due_index" ON "rides" USING btree ("cancellation_due_at") WHERE "rides"."cancellation_due_at" is not null;--> statement-breakpoint
CREATE INDEX "saved_places_user_index" ON "saved_places" USING btree ("user_id");