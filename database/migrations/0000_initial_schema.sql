CREATE TABLE `air_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`visit_id` text NOT NULL,
	`room_id` text,
	`location` text NOT NULL,
	`dry_bulb_f` real,
	`input_kind` text NOT NULL,
	`input_value` real,
	`computed_gpp` real,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `air_readings_visit` ON `air_readings` (`visit_id`);--> statement-breakpoint
CREATE INDEX `air_readings_room` ON `air_readings` (`room_id`);--> statement-breakpoint
CREATE TABLE `equipment_counts` (
	`id` text PRIMARY KEY NOT NULL,
	`visit_id` text NOT NULL,
	`room_id` text NOT NULL,
	`dehus` integer,
	`air_movers` integer,
	`air_scrubbers` integer,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `equipment_counts_visit_room` ON `equipment_counts` (`visit_id`,`room_id`);--> statement-breakpoint
CREATE INDEX `equipment_counts_room` ON `equipment_counts` (`room_id`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`customer_ref` text,
	`site_address` text,
	`meters_used` text,
	`loss_date` text NOT NULL,
	`site_notes` text,
	`altitude_ft` real NOT NULL,
	`status` text NOT NULL,
	`completed_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `moisture_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`visit_id` text NOT NULL,
	`point_id` text NOT NULL,
	`value` real,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`point_id`) REFERENCES `moisture_points`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `moisture_readings_visit_point` ON `moisture_readings` (`visit_id`,`point_id`);--> statement-breakpoint
CREATE INDEX `moisture_readings_point` ON `moisture_readings` (`point_id`);--> statement-breakpoint
CREATE TABLE `pending_captures` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`visit_id` text,
	`room_id` text
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`visit_id` text,
	`room_id` text,
	`point_id` text,
	`file_uri` text NOT NULL,
	`caption` text,
	`taken_at` text NOT NULL,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`point_id`) REFERENCES `moisture_points`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `photos_job` ON `photos` (`job_id`);--> statement-breakpoint
CREATE INDEX `photos_visit` ON `photos` (`visit_id`);--> statement-breakpoint
CREATE INDEX `photos_room` ON `photos` (`room_id`);--> statement-breakpoint
CREATE INDEX `photos_point` ON `photos` (`point_id`);--> statement-breakpoint
CREATE TABLE `moisture_points` (
	`id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`label` text NOT NULL,
	`material` text NOT NULL,
	`meter_mode` text NOT NULL,
	`goal_value` real NOT NULL,
	`goal_direction` text NOT NULL,
	`archived` integer NOT NULL,
	`archived_at` text,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `moisture_points_room` ON `moisture_points` (`room_id`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`zone_id` text NOT NULL,
	`name` text NOT NULL,
	`length_ft` real,
	`width_ft` real,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`zone_id`) REFERENCES `zones`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `rooms_job` ON `rooms` (`job_id`);--> statement-breakpoint
CREATE INDEX `rooms_zone` ON `rooms` (`zone_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit_system` text NOT NULL,
	`default_altitude_ft` real NOT NULL,
	`appearance` text NOT NULL,
	`company_name` text,
	`contact_line` text
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`visited_at` text NOT NULL,
	`technician` text,
	`notes` text,
	`seq` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `visits_job_seq` ON `visits` (`job_id`,`seq`);--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`name` text NOT NULL,
	`notes` text,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `zones_job` ON `zones` (`job_id`);