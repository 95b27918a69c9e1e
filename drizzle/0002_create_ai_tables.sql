CREATE TABLE `page_translations` (
	`id` integer PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`language_code` text NOT NULL,
	`source_text` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `page_translations_by_document` ON `page_translations` (`document_id`,`language_code`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`document_id` text PRIMARY KEY NOT NULL,
	`revision_id` text NOT NULL,
	`length` text NOT NULL,
	`language_code` text,
	`text` text NOT NULL,
	`omitted_page_indexes` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`thread_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`pages` text NOT NULL,
	`at` text NOT NULL,
	`is_cut_off` integer NOT NULL,
	`sent_content` text,
	FOREIGN KEY (`thread_id`) REFERENCES `chat_threads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_thread` ON `chat_messages` (`thread_id`);--> statement-breakpoint
CREATE TABLE `chat_threads` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`provider_id` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chat_threads_document_id_unique` ON `chat_threads` (`document_id`);