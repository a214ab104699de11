-- name: ListAllBreweries :many
SELECT * FROM breweries ORDER BY name, id;

-- name: LockDirectory :exec
-- Every write to breweries locks this row first, through the breweries_changed trigger.
SELECT version FROM directory_version FOR UPDATE;

-- name: SaveBrewery :one
INSERT INTO breweries (
    id, name, address, city, zip, lat, lng, is_pin_corrected, region, time_zone, hours, description,
    phone, website_url, photo_media_id, is_member, archived
) VALUES (
    @id, @name, @address, @city, @zip, @lat, @lng, @is_pin_corrected, @region, @time_zone, @hours, @description,
    @phone, @website_url, @photo_media_id, @is_member, @archived
)
ON CONFLICT (id) DO UPDATE SET
    name = @name, address = @address, city = @city, zip = @zip, lat = @lat, lng = @lng,
    is_pin_corrected = @is_pin_corrected, region = @region, time_zone = @time_zone, hours = @hours,
    description = @description, phone = @phone, website_url = @website_url,
    photo_media_id = @photo_media_id, is_member = @is_member, archived = @archived
RETURNING *;
