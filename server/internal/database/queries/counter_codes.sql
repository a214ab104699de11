-- name: ReserveCounterCode :execrows
INSERT INTO counter_codes (code) VALUES (@code) ON CONFLICT DO NOTHING;
