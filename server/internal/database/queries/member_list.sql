-- name: UpsertBreweries :exec
-- members is an array of memberlist.Member.
INSERT INTO breweries (
    id, name, address, city, zip, lat, lng, region, time_zone, hours, description,
    phone, website_url, is_member, archived
)
SELECT (member->>'id')::uuid, member->>'name', member->>'address', member->>'city', member->>'zip',
       (member->>'lat')::float8, (member->>'lng')::float8, (member->>'region')::region, member->>'timeZone',
       member->'hours', member->>'description', member->>'phone', member->>'websiteUrl',
       (member->>'isMember')::boolean, (member->>'archived')::boolean
FROM jsonb_array_elements(@members::jsonb) AS member
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, address = excluded.address, city = excluded.city, zip = excluded.zip,
    lat = excluded.lat, lng = excluded.lng, region = excluded.region, time_zone = excluded.time_zone,
    hours = excluded.hours, description = excluded.description, phone = excluded.phone,
    website_url = excluded.website_url, is_member = excluded.is_member, archived = excluded.archived;
