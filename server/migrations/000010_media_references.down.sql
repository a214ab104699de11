DROP VIEW media_references;
