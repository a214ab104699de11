-- name: ListSavedBreweryIDs :many
SELECT saved_breweries.brewery_id
FROM saved_breweries JOIN breweries ON breweries.id = saved_breweries.brewery_id
WHERE saved_breweries.user_id = @user_id AND breweries.is_active
ORDER BY saved_breweries.brewery_id;

-- name: AddSavedBrewery :exec
INSERT INTO saved_breweries (user_id, brewery_id) VALUES (@user_id, @brewery_id)
ON CONFLICT DO NOTHING;

-- name: RemoveSavedBrewery :exec
DELETE FROM saved_breweries WHERE user_id = @user_id AND brewery_id = @brewery_id;
