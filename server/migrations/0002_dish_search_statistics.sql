-- The dish search's plan depends on how common a word is. The default sample of 100 names misses most words.
ALTER TABLE menu_items ALTER COLUMN search_text SET STATISTICS 1000;
