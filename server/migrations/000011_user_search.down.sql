DROP INDEX users_created_at_index;
DROP INDEX users_search_index;
