CREATE TABLE `exercise_preferences` (
	`exercise_id` text PRIMARY KEY NOT NULL,
	`is_favorite` integer DEFAULT false NOT NULL,
	`is_excluded` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`slug` text,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`type` text NOT NULL,
	`body_parts` text NOT NULL,
	`secondary_body_parts` text NOT NULL,
	`equipment` text NOT NULL,
	`discipline` text,
	`difficulty_level` text NOT NULL,
	`movement_pattern` text,
	`body_position` text NOT NULL,
	`generator_styles` text NOT NULL,
	`target_metrics` text NOT NULL,
	`default_target` text NOT NULL,
	`is_compound` integer NOT NULL,
	`is_per_side` integer NOT NULL,
	`is_high_impact` integer NOT NULL,
	`is_assisted` integer NOT NULL,
	`is_built_in` integer NOT NULL,
	`instructions` text NOT NULL,
	`notes` text,
	`illustration_slug` text,
	`photo_file_name` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `exercises_slug_unique` ON `exercises` (`slug`);--> statement-breakpoint
CREATE TABLE `seeded_catalog` (
	`checksum` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `personal_records` (
	`session_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`metric` text NOT NULL,
	`value` real NOT NULL,
	`previous_value` real,
	`set_log_id` text NOT NULL,
	`achieved_at` integer NOT NULL,
	PRIMARY KEY(`session_id`, `exercise_id`, `metric`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`set_log_id`) REFERENCES `set_logs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `personal_records_by_exercise` ON `personal_records` (`exercise_id`,`metric`,`achieved_at`,`session_id`);--> statement-breakpoint
CREATE INDEX `personal_records_by_set_log` ON `personal_records` (`set_log_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`workout_id` text,
	`workout_name` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`active_duration_sec` integer NOT NULL,
	`planned_set_count` integer,
	`notes` text,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`state`,`local_date`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_workout` ON `sessions` (`workout_id`);--> statement-breakpoint
CREATE TABLE `set_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`set_index` integer NOT NULL,
	`sequence_index` integer NOT NULL,
	`reps` integer,
	`weight` real,
	`time_sec` integer,
	`distance` real,
	`completed_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `set_logs_by_session` ON `set_logs` (`session_id`,`exercise_id`);--> statement-breakpoint
CREATE INDEX `set_logs_by_exercise` ON `set_logs` (`exercise_id`,`completed_at`);--> statement-breakpoint
CREATE TABLE `tracked_exercises` (
	`exercise_id` text NOT NULL,
	`metric` text NOT NULL,
	PRIMARY KEY(`exercise_id`, `metric`),
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`workout_id` text NOT NULL,
	`start_date` text NOT NULL,
	`repeat` text NOT NULL,
	`weekdays` text NOT NULL,
	`time_of_day` text NOT NULL,
	`remind` integer NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `schedules_by_workout` ON `schedules` (`workout_id`);--> statement-breakpoint
CREATE TABLE `workout_shares` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`owner_email` text NOT NULL,
	`snapshot` text NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `player_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`action` text NOT NULL,
	`occurred_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `player_workouts`(`session_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `player_workouts` (
	`session_id` text PRIMARY KEY NOT NULL,
	`blocks` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `block_items` (
	`id` text PRIMARY KEY NOT NULL,
	`block_id` text NOT NULL,
	`position` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`sets` text NOT NULL,
	FOREIGN KEY (`block_id`) REFERENCES `blocks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `block_items_by_block` ON `block_items` (`block_id`,`position`);--> statement-breakpoint
CREATE INDEX `block_items_by_exercise` ON `block_items` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`workout_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`phase` text NOT NULL,
	`rounds` integer NOT NULL,
	`rest_after_block_sec` integer NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `blocks_by_workout` ON `blocks` (`workout_id`,`position`);--> statement-breakpoint
CREATE TABLE `workout_drafts` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`workout` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`color` text NOT NULL,
	`is_generated` integer NOT NULL,
	`generator_params` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workouts_by_creation` ON `workouts` (`created_at`,`id`);