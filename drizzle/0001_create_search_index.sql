CREATE VIRTUAL TABLE `chunk_index` USING fts5(
	`search_text`,
	content = 'page_chunks',
	content_rowid = 'id',
	tokenize = 'trigram case_sensitive 1'
);
--> statement-breakpoint
CREATE TRIGGER `page_chunks_after_insert` AFTER INSERT ON `page_chunks` BEGIN
	INSERT INTO `chunk_index` (`rowid`, `search_text`) VALUES (new.`id`, new.`search_text`);
END;
--> statement-breakpoint
CREATE TRIGGER `page_chunks_after_delete` AFTER DELETE ON `page_chunks` BEGIN
	INSERT INTO `chunk_index` (`chunk_index`, `rowid`, `search_text`) VALUES ('delete', old.`id`, old.`search_text`);
END;
