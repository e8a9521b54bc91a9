-- The outbox of deletions: work outside PostgreSQL that a job retries until it succeeds.
CREATE TABLE cleanups (
    id     bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind   text NOT NULL CHECK (kind IN ('item_media', 'apple_token')),
    -- An item ID or an Apple refresh token, depending on kind.
    target text NOT NULL,
    due_at timestamptz NOT NULL
);
CREATE INDEX cleanups_due_at ON cleanups (due_at);
