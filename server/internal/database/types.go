package database

import (
	"context"
	"time"

	"github.com/google/uuid"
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

// binaryUUIDCodec copies the 16 bytes into a uuid.UUID. pgx would format them as text to be parsed again.
type binaryUUIDCodec struct {
	pgtype.UUIDCodec
}

func (c binaryUUIDCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDScanPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

type binaryUUIDScanPlan struct{}

// Scan fails on NULL, whose source is empty.
func (binaryUUIDScanPlan) Scan(source []byte, target any) error {
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
