-- name: CreateStampReview :one
INSERT INTO stamp_reviews (id, user_id, brewery_id, lat, lng, accuracy_m, is_location_mocked, message, captured_at, created_at)
VALUES (@id, @user_id, @brewery_id, @lat, @lng, @accuracy_m, @is_location_mocked, @message, @captured_at, @created_at)
RETURNING *;

-- name: GetDuplicateStampReview :one
-- A match on id takes precedence over a pending review of the same brewery.
SELECT * FROM stamp_reviews
WHERE user_id = @user_id AND (id = @id OR (brewery_id = @brewery_id AND status = 'pending'))
ORDER BY id = @id DESC
LIMIT 1;

-- name: GetStampReview :one
SELECT * FROM stamp_reviews WHERE id = @id;

-- name: HasUserStampedBrewery :one
SELECT EXISTS (SELECT 1 FROM stamps WHERE user_id = @user_id AND brewery_id = @brewery_id);

-- name: ListWaitingStampReviews :many
SELECT * FROM stamp_reviews AS reviews
WHERE reviews.user_id = @user_id AND status = 'pending'
  AND NOT EXISTS (SELECT 1 FROM stamps WHERE stamps.user_id = reviews.user_id AND stamps.brewery_id = reviews.brewery_id)
ORDER BY created_at DESC, id;

-- name: ListStampReviewQueue :many
SELECT sqlc.embed(stamp_reviews), sqlc.embed(users), sqlc.embed(breweries),
       EXISTS (SELECT 1 FROM stamps WHERE stamps.user_id = users.id AND stamps.brewery_id = breweries.id) AS has_stamp,
       (SELECT count(*) FROM stamp_reviews AS past WHERE past.user_id = users.id AND past.status = 'approved')::int AS approved_count,
       (SELECT count(*) FROM stamp_reviews AS past WHERE past.user_id = users.id AND past.status = 'declined')::int AS declined_count
FROM stamp_reviews
JOIN users ON users.id = stamp_reviews.user_id
JOIN breweries ON breweries.id = stamp_reviews.brewery_id
WHERE stamp_reviews.status = 'pending'
  AND (stamp_reviews.created_at, stamp_reviews.id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY stamp_reviews.created_at, stamp_reviews.id
LIMIT @row_limit::int;

-- name: SetStampReviewDecision :one
UPDATE stamp_reviews SET status = @status, decided_by = @decided_by::uuid, decided_at = @decided_at::timestamptz
WHERE id = @id
RETURNING *;
