CREATE TABLE `activity_credential` (
	`activity_id` text NOT NULL,
	`credential_id` text NOT NULL,
	`hours` real,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted_at` integer,
	PRIMARY KEY(`activity_id`, `credential_id`),
	FOREIGN KEY (`activity_id`) REFERENCES `activity`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`credential_id`) REFERENCES `credential`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `activity_credential_credential_id` ON `activity_credential` (`credential_id`);--> statement-breakpoint
CREATE TABLE `activity` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`provider` text NOT NULL,
	`hours` real NOT NULL,
	`completed_on` text NOT NULL,
	`category` text NOT NULL,
	`category_split` text NOT NULL,
	`notes` text,
	`certificate_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`certificate_id`) REFERENCES `certificate`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `activity_completed_on` ON `activity` (`completed_on`);--> statement-breakpoint
CREATE INDEX `activity_certificate_id` ON `activity` (`certificate_id`);--> statement-breakpoint
CREATE TABLE `certificate` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`local_path` text NOT NULL,
	`sha256` text NOT NULL,
	`page_count` integer NOT NULL,
	`retain_until` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `certificate_sha256_unique` ON `certificate` (`sha256`);--> statement-breakpoint
CREATE TABLE `credential_cycle` (
	`credential_id` text NOT NULL,
	`cycle_index` integer NOT NULL,
	`cycle_start` text NOT NULL,
	`cycle_end` text NOT NULL,
	`required_hours` real NOT NULL,
	`category_minimums` text NOT NULL,
	`annual_minimum_hours` real,
	`carried_in_hours` real,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted_at` integer,
	PRIMARY KEY(`credential_id`, `cycle_index`),
	FOREIGN KEY (`credential_id`) REFERENCES `credential`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `credential` (
	`id` text PRIMARY KEY NOT NULL,
	`template_id` text,
	`name` text NOT NULL,
	`license_number` text,
	`board` text NOT NULL,
	`region` text,
	`issue_date` text,
	`verify_url` text,
	`verify_result` text,
	`last_verified_at` integer,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`tier` text NOT NULL,
	`kind` text,
	`expires_at` integer,
	`checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminder_setting` (
	`credential_id` text PRIMARY KEY NOT NULL,
	`pace_on` integer NOT NULL,
	`deadline_offsets` text NOT NULL,
	`renewal_on` integer NOT NULL,
	`cadence` text NOT NULL,
	`updated_at` integer NOT NULL,
	`updated_by` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`credential_id`) REFERENCES `credential`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `staged` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`picked_uri` text,
	`certificate_id` text,
	`status` text NOT NULL,
	`fields` text,
	`error` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`can_auto_file` integer DEFAULT false NOT NULL,
	`activity_id` text,
	`summary_state` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`certificate_id`) REFERENCES `certificate`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `replica` (
	`device_id` text PRIMARY KEY NOT NULL,
	`last_updated_at` integer NOT NULL
);
