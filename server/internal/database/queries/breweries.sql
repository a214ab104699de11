-- name: GetDirectoryVersion :one
SELECT version FROM directory_version;

-- name: ListActiveBreweries :many
SELECT * FROM breweries WHERE is_active ORDER BY name, id;

-- name: GetBrewery :one
SELECT * FROM breweries WHERE id = @id;

-- name: GetActiveBreweryPosition :one
SELECT lat, lng FROM breweries WHERE id = @id AND is_active;
