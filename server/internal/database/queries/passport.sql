-- name: CountStamps :one
SELECT count(*)::int FROM stamps WHERE user_id = @user_id;

-- name: ListStamps :many
SELECT stamps.brewery_id, stamps.first_check_in_id, stamps.stamped_at,
       breweries.name, breweries.city, breweries.region, breweries.time_zone, breweries.is_active
FROM stamps JOIN breweries ON breweries.id = stamps.brewery_id
WHERE stamps.user_id = @user_id
ORDER BY stamps.stamped_at DESC, stamps.brewery_id;

-- name: GetPassportTotals :one
SELECT points_balance, (SELECT count(*) FROM breweries WHERE is_active)::int AS active_brewery_count
FROM users WHERE users.id = @user_id;

-- name: ListPassportBadges :many
SELECT sqlc.embed(badges), user_badges.earned_at
FROM badges LEFT JOIN user_badges ON user_badges.badge_id = badges.id AND user_badges.user_id = @user_id
WHERE NOT badges.archived OR user_badges.earned_at IS NOT NULL
ORDER BY badges.threshold, badges.name;

-- name: UnlockBadges :many
WITH unlocked AS (
    INSERT INTO user_badges (user_id, badge_id, check_in_id, earned_at)
    SELECT @user_id, badges.id, @check_in_id, @earned_at
    FROM badges WHERE NOT badges.archived AND badges.threshold <= @stamp_count
    ON CONFLICT DO NOTHING
    RETURNING badge_id
)
SELECT badges.* FROM badges JOIN unlocked ON unlocked.badge_id = badges.id
ORDER BY badges.threshold, badges.name;

-- name: ListBadgesUnlockedByCheckIn :many
SELECT badges.* FROM badges JOIN user_badges ON user_badges.badge_id = badges.id
WHERE user_badges.user_id = @user_id AND user_badges.check_in_id = @check_in_id
ORDER BY badges.threshold, badges.name;
