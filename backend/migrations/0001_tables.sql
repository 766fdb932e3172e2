CREATE TABLE "table_contents" (
	"user_id" uuid NOT NULL,
	"table_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "table_contents_user_id_table_id_version_id_pk" PRIMARY KEY("user_id","table_id","version_id")
);
--> statement-breakpoint
CREATE TABLE "tables" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"versions" json NOT NULL,
	"removed_version_ids" uuid[] NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "tables_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "tables_revision_unique" UNIQUE("user_id","revision")
);
--> statement-breakpoint
ALTER TABLE "table_contents" ADD CONSTRAINT "table_contents_user_id_table_id_tables_user_id_id_fk" FOREIGN KEY ("user_id","table_id") REFERENCES "public"."tables"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;