-- name: ListLedgerEntries :many
SELECT entry.id, entry.delta, entry.reason, entry.note, entry.created_at,
       coalesce(CASE
           WHEN entry.reason = 'stamp' THEN (SELECT name FROM breweries WHERE breweries.id = entry.ref_id)
           WHEN entry.reason = 'badge' THEN (SELECT name FROM badges WHERE badges.id = entry.ref_id)
           WHEN entry.reason IN ('redeem', 'refund') THEN (SELECT prize_title FROM prize_orders WHERE prize_orders.id = entry.ref_id)
       END, '')::text AS subject_name
FROM points_ledger AS entry
WHERE entry.user_id = @user_id AND (entry.created_at, entry.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY entry.created_at DESC, entry.id DESC
LIMIT @row_limit::int;
