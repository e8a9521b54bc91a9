ALTER TABLE subscriptions
    -- The latest end of a revoked period. The row outlives its user until then, to keep that period's receipt invalid.
    ADD COLUMN revoked_until timestamptz NOT NULL DEFAULT 'epoch',
    -- The last request to Google Play for a refresh, whether or not it succeeded.
    ADD COLUMN polled_at     timestamptz NOT NULL DEFAULT 'epoch';
UPDATE subscriptions SET revoked_until = expires_at WHERE is_revoked;
