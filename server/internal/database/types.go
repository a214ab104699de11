package database

import (
	"context"
	"database/sql/driver"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	// Timestamps scan as UTC, whatever the host's zone.
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: binaryUUIDCodec{}})
	return nil
}

// binaryUUIDCodec gives uuid.UUID's Scan the 16 bytes. pgx would format them as text to be parsed again.
type binaryUUIDCodec struct {
	pgtype.UUIDCodec
}

func (c binaryUUIDCodec) DecodeDatabaseSQLValue(types *pgtype.Map, oid uint32, format int16, source []byte) (driver.Value, error) {
	if format == pgtype.BinaryFormatCode && source != nil {
		return source, nil
	}
	return c.UUIDCodec.DecodeDatabaseSQLValue(types, oid, format, source)
}
