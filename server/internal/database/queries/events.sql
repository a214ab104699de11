-- name: ListUpcomingEvents :many
SELECT events.* FROM events LEFT JOIN breweries ON breweries.id = events.brewery_id
WHERE NOT events.archived AND events.ends_at > @now AND breweries.is_active IS NOT FALSE
ORDER BY events.starts_at, events.id;

-- name: ListAllEvents :many
-- Upcoming events soonest first, then past events latest first.
SELECT * FROM events ORDER BY CASE WHEN ends_at > @now THEN starts_at END, starts_at DESC, id;

-- name: GetEvent :one
SELECT * FROM events WHERE id = @id;

-- name: GetEventPhotoForUpdate :one
SELECT photo_media_id FROM events WHERE id = @id FOR UPDATE;

-- name: UpsertEvent :one
INSERT INTO events (
    id, title, description, kind, brewery_id, venue, lat, lng, region, time_zone, starts_at, ends_at, ticket_url, photo_media_id
) VALUES (
    @id, @title, @description, @kind, @brewery_id, @venue, @lat, @lng, @region, @time_zone, @starts_at, @ends_at, @ticket_url, @photo_media_id
)
ON CONFLICT (id) DO UPDATE SET
    title = excluded.title, description = excluded.description, kind = excluded.kind, brewery_id = excluded.brewery_id,
    venue = excluded.venue, lat = excluded.lat, lng = excluded.lng, region = excluded.region, time_zone = excluded.time_zone,
    starts_at = excluded.starts_at, ends_at = excluded.ends_at, ticket_url = excluded.ticket_url,
    photo_media_id = excluded.photo_media_id
RETURNING *;

-- name: SetEventArchived :one
UPDATE events SET archived = @archived WHERE id = @id RETURNING *;

-- name: MarkEventAnnounced :one
-- Returns no row unless the event is listed, has a host and was never announced.
UPDATE events SET announced_at = @now::timestamptz FROM breweries
WHERE events.id = @id AND events.announced_at IS NULL AND NOT events.archived AND events.ends_at > @now::timestamptz
    AND breweries.id = events.brewery_id AND breweries.is_active
RETURNING breweries.id AS brewery_id, breweries.name AS brewery_name;
