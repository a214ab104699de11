-- name: GetDirectoryVersion :one
SELECT version FROM directory_version;

-- name: ListActiveBreweries :many
SELECT * FROM breweries WHERE is_active ORDER BY name, id;

-- name: GetBrewery :one
SELECT * FROM breweries WHERE id = @id;

-- name: GetActiveBreweryPosition :one
SELECT lat, lng FROM breweries WHERE id = @id AND is_active;

-- name: CreateBrewery :one
INSERT INTO breweries (
    id, name, address, city, zip, lat, lng, region, time_zone, hours, description,
    phone, website_url, photo_media_id, is_member, archived
) VALUES (
    @id, @name, @address, @city, @zip, @lat, @lng, @region, @time_zone, @hours, @description,
    @phone, @website_url, @photo_media_id, @is_member, @archived
)
RETURNING *;
