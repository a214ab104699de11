-- pg_trgm ships with PostgreSQL, and the database's owner may create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Not partial, because the planner ignores the expression statistics of a partial index.
CREATE INDEX users_search_index ON users USING gin ((display_name || ' ' || email) gin_trgm_ops);
CREATE INDEX users_created_at_index ON users (created_at, id);
