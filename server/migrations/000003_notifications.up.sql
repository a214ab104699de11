CREATE TYPE notification_kind AS ENUM ('referral', 'order', 'support', 'deal', 'event', 'stampReview');

CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    kind notification_kind NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    -- order: order; support: request; deal, stampReview: brewery; event: event; referral: NULL.
    subject_id uuid,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at DESC, id DESC);
