-- name: CreateUser :one
-- Returns no row when referral_code is taken.
INSERT INTO users (email, password_hash, display_name, birth_year_confirmed, role, referral_code, referred_by, created_at)
VALUES (@email, @password_hash, @display_name, true, @role, @referral_code, @referred_by, @created_at)
ON CONFLICT (referral_code) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id AND deleted_at IS NULL;

-- name: GetUserForUpdate :one
-- NO KEY lets other transactions insert rows that refer to the user.
SELECT * FROM users WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email AND deleted_at IS NULL;

-- name: GetUserIDByReferralCode :one
SELECT id FROM users WHERE referral_code = @referral_code AND deleted_at IS NULL;

-- name: PromoteUserToAdmin :one
UPDATE users SET role = 'admin', staff_brewery_id = NULL, password_hash = @password_hash
WHERE email = @email AND deleted_at IS NULL
RETURNING *;

-- name: ListAdminAndOwnerIDs :many
-- The users who can see a support request or a stamp review.
SELECT id FROM users WHERE role = 'admin' OR id = sqlc.narg(owner_id)::uuid;
