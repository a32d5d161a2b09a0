CREATE TYPE "public"."company_type" AS ENUM('collector', 'plant');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('driver', 'assistant', 'operator', 'inspector');--> statement-breakpoint
CREATE TYPE "public"."invoice_status" AS ENUM('issued', 'void');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('cleaned', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('assigned', 'in_progress', 'collected', 'discharged', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."selection_method" AS ENUM('nfc', 'list');--> statement-breakpoint
CREATE TYPE "public"."trap_condition" AS ENUM('good', 'damaged', 'overflowing');--> statement-breakpoint
CREATE TYPE "public"."inspection_result" AS ENUM('pass', 'warning', 'fail');--> statement-breakpoint
CREATE TYPE "public"."photo_kind" AS ENUM('before', 'after');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('pending', 'approved', 'rejected', 'discharged');--> statement-breakpoint
CREATE TYPE "public"."waste_grade" AS ENUM('A', 'B', 'C');--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"type" "company_type" NOT NULL,
	"address" text,
	"phone" text,
	"permit_no" text,
	CONSTRAINT "companies_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "login_failures" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tankers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plate" text NOT NULL,
	"plate_key" text NOT NULL,
	"nfc_tag_id" text,
	"nfc_tag_key" text,
	"capacity_l" integer NOT NULL,
	"company_id" uuid NOT NULL,
	CONSTRAINT "tankers_plate_key_unique" UNIQUE("plate_key"),
	CONSTRAINT "tankers_nfc_tag_key_unique" UNIQUE("nfc_tag_key"),
	CONSTRAINT "tankers_capacity_positive" CHECK ("tankers"."capacity_l" > 0)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"password_hash" text,
	"name" text NOT NULL,
	"role" "user_role",
	"company_id" uuid,
	"linked_driver_id" uuid,
	"tanker_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" integer NOT NULL,
	"ticket_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"tariff_id" uuid NOT NULL,
	"volume_m3" numeric(12, 4) NOT NULL,
	"rate" numeric(12, 2) NOT NULL,
	"amount" numeric(18, 2) NOT NULL,
	"currency" text NOT NULL,
	"status" "invoice_status" DEFAULT 'issued' NOT NULL,
	"issued_by" uuid NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"void_reason" text,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "invoices_plant_sequence_unique" UNIQUE("plant_id","sequence_number"),
	CONSTRAINT "invoices_amount_exact" CHECK ("invoices"."amount" = round("invoices"."volume_m3" * "invoices"."rate", 2)),
	CONSTRAINT "invoices_void_has_reason" CHECK ("invoices"."status" = 'issued' or "invoices"."void_reason" is not null)
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"grade" "waste_grade" NOT NULL,
	"valid_from" date NOT NULL,
	"rate_per_m3" numeric(12, 2) NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "tariffs_grade_valid_from_unique" UNIQUE("grade","valid_from"),
	CONSTRAINT "tariffs_rate_not_negative" CHECK ("tariffs"."rate_per_m3" >= 0)
);
--> statement-breakpoint
CREATE TABLE "refused_trap_jobs" (
	"job_id" uuid NOT NULL,
	"performed_by" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"body" jsonb NOT NULL,
	"error_code" text NOT NULL,
	"error_message" text NOT NULL,
	"refused_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "refused_trap_jobs_job_id_performed_by_pk" PRIMARY KEY("job_id","performed_by")
);
--> statement-breakpoint
CREATE TABLE "request_traps" (
	"request_id" uuid NOT NULL,
	"trap_id" uuid NOT NULL,
	CONSTRAINT "request_traps_request_id_trap_id_pk" PRIMARY KEY("request_id","trap_id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_reference" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"status" "request_status" DEFAULT 'assigned' NOT NULL,
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"started_at" timestamp (3) with time zone,
	"collected_at" timestamp (3) with time zone,
	"reassigned_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "requests_external_reference_unique" UNIQUE("external_reference"),
	CONSTRAINT "requests_closed_at_matches_status" CHECK (("requests"."closed_at" is null) = ("requests"."status" in ('assigned', 'in_progress')))
);
--> statement-breakpoint
CREATE TABLE "ticket_jobs" (
	"ticket_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"volume_l" numeric(10, 1) NOT NULL,
	"released_at" timestamp (3) with time zone,
	CONSTRAINT "ticket_jobs_ticket_id_job_id_pk" PRIMARY KEY("ticket_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "trap_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"trap_id" uuid NOT NULL,
	"trap_capacity_l" integer NOT NULL,
	"status" "job_status" NOT NULL,
	"tanker_id" uuid,
	"ticket_id" uuid,
	"volume_l" numeric(10, 1),
	"original_volume_l" numeric(10, 1),
	"correction_reason" text,
	"condition" "trap_condition",
	"ack_name" text,
	"notes" text,
	"skip_reason" text,
	"selection_method" "selection_method",
	"gps_position" jsonb,
	"distance_m" integer,
	"performed_by" uuid NOT NULL,
	"cleaned_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"replaced_at" timestamp (3) with time zone,
	CONSTRAINT "trap_jobs_cleaning_complete" CHECK ("trap_jobs"."status" = 'skipped' or (coalesce("trap_jobs"."volume_l", 0) > 0 and num_nulls("trap_jobs"."tanker_id", "trap_jobs"."condition", "trap_jobs"."ack_name") = 0)),
	CONSTRAINT "trap_jobs_skip_has_reason" CHECK ("trap_jobs"."status" = 'cleaned' or ("trap_jobs"."skip_reason" is not null and "trap_jobs"."ticket_id" is null))
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"entity_id" uuid NOT NULL,
	"inspector_id" uuid NOT NULL,
	"checklist" jsonb NOT NULL,
	"result" "inspection_result" NOT NULL,
	"remarks" text,
	"follow_up_date" date,
	"inspected_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inspections_fail_has_details" CHECK ("inspections"."result" <> 'fail' or num_nulls("inspections"."remarks", "inspections"."follow_up_date") = 0)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid,
	"inspection_id" uuid,
	"author_id" uuid NOT NULL,
	"kind" "photo_kind",
	"sort_index" integer NOT NULL,
	"content_hash" text,
	"received_at" timestamp (3) with time zone,
	CONSTRAINT "photos_one_parent" CHECK (num_nonnulls("photos"."job_id", "photos"."inspection_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "entities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"licence_no" text NOT NULL,
	"name" text NOT NULL,
	"area" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"contact_role" text,
	"phone" text,
	"active" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entities_licence_no_unique" UNIQUE("licence_no"),
	CONSTRAINT "entities_coordinates_paired" CHECK (("entities"."lat" is null) = ("entities"."lng" is null))
);
--> statement-breakpoint
CREATE TABLE "traps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entity_id" uuid NOT NULL,
	"label" text NOT NULL,
	"capacity_l" integer NOT NULL,
	"nfc_tag_id" text,
	"nfc_tag_key" text,
	"cleaning_interval_days" integer NOT NULL,
	"last_cleaned_at" timestamp (3) with time zone,
	"active" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "traps_nfc_tag_key_unique" UNIQUE("nfc_tag_key"),
	CONSTRAINT "traps_entity_label_unique" UNIQUE("entity_id","label"),
	CONSTRAINT "traps_capacity_positive" CHECK ("traps"."capacity_l" > 0),
	CONSTRAINT "traps_interval_positive" CHECK ("traps"."cleaning_interval_days" > 0)
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"api_key_id" uuid,
	"action" text NOT NULL,
	"record_id" uuid NOT NULL,
	"details" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"record_id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"body_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"driver_id" uuid NOT NULL,
	"payload" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tickets_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 100001 CACHE 1),
	"tanker_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"plant_id" uuid NOT NULL,
	"performed_by" uuid NOT NULL,
	"status" "ticket_status" DEFAULT 'pending' NOT NULL,
	"declared_l" numeric(10, 1) NOT NULL,
	"measured_l" numeric(10, 1),
	"grade" "waste_grade",
	"is_flagged" boolean DEFAULT false NOT NULL,
	"is_billed" boolean DEFAULT false NOT NULL,
	"approval_note" text,
	"reject_reason" text,
	"operator_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"discharged_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "tickets_number_unique" UNIQUE("number"),
	CONSTRAINT "tickets_measured_when_approved" CHECK ("tickets"."status" in ('pending', 'rejected') or (coalesce("tickets"."measured_l", 0) > 0 and "tickets"."grade" is not null)),
	CONSTRAINT "tickets_closed_at_matches_status" CHECK (("tickets"."closed_at" is null) = ("tickets"."status" in ('pending', 'approved')))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tankers" ADD CONSTRAINT "tankers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_linked_driver_id_users_id_fk" FOREIGN KEY ("linked_driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_tanker_id_tankers_id_fk" FOREIGN KEY ("tanker_id") REFERENCES "public"."tankers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_plant_id_companies_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_tariff_id_tariffs_id_fk" FOREIGN KEY ("tariff_id") REFERENCES "public"."tariffs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_trap_jobs" ADD CONSTRAINT "refused_trap_jobs_performed_by_users_id_fk" FOREIGN KEY ("performed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_traps" ADD CONSTRAINT "request_traps_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_traps" ADD CONSTRAINT "request_traps_trap_id_traps_id_fk" FOREIGN KEY ("trap_id") REFERENCES "public"."traps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_entity_id_entities_id_fk" FOREIGN KEY ("entity_id") REFERENCES "public"."entities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_jobs" ADD CONSTRAINT "ticket_jobs_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_jobs" ADD CONSTRAINT "ticket_jobs_job_id_trap_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."trap_jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trap_jobs" ADD CONSTRAINT "trap_jobs_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trap_jobs" ADD CONSTRAINT "trap_jobs_trap_id_traps_id_fk" FOREIGN KEY ("trap_id") REFERENCES "public"."traps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trap_jobs" ADD CONSTRAINT "trap_jobs_tanker_id_tankers_id_fk" FOREIGN KEY ("tanker_id") REFERENCES "public"."tankers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trap_jobs" ADD CONSTRAINT "trap_jobs_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trap_jobs" ADD CONSTRAINT "trap_jobs_performed_by_users_id_fk" FOREIGN KEY ("performed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_entity_id_entities_id_fk" FOREIGN KEY ("entity_id") REFERENCES "public"."entities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_inspector_id_users_id_fk" FOREIGN KEY ("inspector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_job_id_trap_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."trap_jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "traps" ADD CONSTRAINT "traps_entity_id_entities_id_fk" FOREIGN KEY ("entity_id") REFERENCES "public"."entities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_api_key_id_api_keys_id_fk" FOREIGN KEY ("api_key_id") REFERENCES "public"."api_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_tanker_id_tankers_id_fk" FOREIGN KEY ("tanker_id") REFERENCES "public"."tankers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_plant_id_companies_id_fk" FOREIGN KEY ("plant_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_performed_by_users_id_fk" FOREIGN KEY ("performed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "api_keys_active_name_unique" ON "api_keys" USING btree ("name") WHERE "api_keys"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_issued_ticket_unique" ON "invoices" USING btree ("ticket_id") WHERE "invoices"."status" = 'issued';--> statement-breakpoint
CREATE INDEX "invoices_plant_issued_at_index" ON "invoices" USING btree ("plant_id","issued_at");--> statement-breakpoint
CREATE INDEX "invoices_tariff_index" ON "invoices" USING btree ("tariff_id");--> statement-breakpoint
CREATE INDEX "request_traps_trap_index" ON "request_traps" USING btree ("trap_id");--> statement-breakpoint
CREATE INDEX "requests_driver_index" ON "requests" USING btree ("driver_id","closed_at");--> statement-breakpoint
CREATE INDEX "requests_driver_status_index" ON "requests" USING btree ("driver_id","status");--> statement-breakpoint
CREATE INDEX "requests_scheduled_at_index" ON "requests" USING btree ("scheduled_at","id");--> statement-breakpoint
CREATE INDEX "requests_unpadded_reference_index" ON "requests" USING btree (ltrim("external_reference", '0'));--> statement-breakpoint
CREATE INDEX "requests_entity_index" ON "requests" USING btree ("entity_id","scheduled_at");--> statement-breakpoint
CREATE INDEX "ticket_jobs_job_index" ON "ticket_jobs" USING btree ("job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_jobs_active_job_unique" ON "ticket_jobs" USING btree ("job_id") WHERE "ticket_jobs"."released_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "trap_jobs_request_trap_unique" ON "trap_jobs" USING btree ("request_id","trap_id") WHERE "trap_jobs"."replaced_at" is null;--> statement-breakpoint
CREATE INDEX "trap_jobs_ticket_index" ON "trap_jobs" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "trap_jobs_tanker_load_index" ON "trap_jobs" USING btree ("tanker_id") WHERE "trap_jobs"."status" = 'cleaned' and "trap_jobs"."ticket_id" is null;--> statement-breakpoint
CREATE INDEX "inspections_inspected_at_index" ON "inspections" USING btree ("inspected_at");--> statement-breakpoint
CREATE INDEX "inspections_entity_index" ON "inspections" USING btree ("entity_id","inspected_at");--> statement-breakpoint
CREATE INDEX "inspections_inspector_index" ON "inspections" USING btree ("inspector_id","inspected_at");--> statement-breakpoint
CREATE INDEX "photos_job_index" ON "photos" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "photos_inspection_index" ON "photos" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "entities_updated_at_index" ON "entities" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "traps_updated_at_index" ON "traps" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "audit_events_created_at_index" ON "audit_events" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "push_messages_driver_index" ON "push_messages" USING btree ("driver_id","id");--> statement-breakpoint
CREATE INDEX "tickets_driver_index" ON "tickets" USING btree ("driver_id","closed_at");--> statement-breakpoint
CREATE INDEX "tickets_tanker_index" ON "tickets" USING btree ("tanker_id","closed_at");--> statement-breakpoint
CREATE INDEX "tickets_plant_index" ON "tickets" USING btree ("plant_id","status","created_at");--> statement-breakpoint
CREATE INDEX "tickets_plant_closed_at_index" ON "tickets" USING btree ("plant_id","closed_at");--> statement-breakpoint
CREATE INDEX "tickets_plant_created_at_index" ON "tickets" USING btree ("plant_id","created_at");--> statement-breakpoint
CREATE INDEX "tickets_unbilled_index" ON "tickets" USING btree ("plant_id","status") WHERE not "tickets"."is_billed";