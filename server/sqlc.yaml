version: "2"
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: sqlcgen
        out: internal/database/sqlcgen
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        emit_all_enum_values: true
        initialisms: [id, url]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: { type: int } }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
