CREATE TABLE subscriptions (
    platform         text NOT NULL,
    -- Apple's environment and original transaction ID, or Google's purchase token.
    store_id         text NOT NULL,
    -- A refunded subscription outlives its user until it expires, so that its old receipt stays invalid.
    user_id          uuid REFERENCES users ON DELETE SET NULL,
    purchased_at     timestamptz NOT NULL,
    reported_at      timestamptz NOT NULL,
    expires_at       timestamptz NOT NULL,
    grace_expires_at timestamptz NOT NULL,
    is_revoked       boolean NOT NULL,
    checked_at       timestamptz NOT NULL,
    PRIMARY KEY (platform, store_id)
);
CREATE INDEX subscriptions_user_id ON subscriptions (user_id);
