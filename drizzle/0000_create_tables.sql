CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `indexed_revisions` (
	`document_id` text PRIMARY KEY NOT NULL,
	`revision_id` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `page_chunks` (
	`id` integer PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`start_offset` integer NOT NULL,
	`end_offset` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `page_chunks_by_document` ON `page_chunks` (`document_id`);--> statement-breakpoint
CREATE TABLE `page_texts` (
	`document_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`revision_id` text NOT NULL,
	`from_ocr` integer NOT NULL,
	`text` text NOT NULL,
	PRIMARY KEY(`document_id`, `page_index`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tool_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`tool` text NOT NULL,
	`input_ids` text NOT NULL,
	`options` text NOT NULL,
	`status` text NOT NULL,
	`progress` real NOT NULL,
	`output_ids` text NOT NULL,
	`error` text
);
