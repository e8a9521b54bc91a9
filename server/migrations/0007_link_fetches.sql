-- The state of a link item's background work. The item's own columns say which step is due.
CREATE TABLE link_fetches (
    item_id         uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    -- The run that works on the item. It renews the lease while its process lives.
    run_id          uuid,
    lease_ends_at   timestamptz,
    -- Runs of the current step, including the ones that were killed.
    attempt_count   integer NOT NULL DEFAULT 0,
    audio_stored_at timestamptz
);
CREATE INDEX link_fetches_audio_stored_at ON link_fetches (audio_stored_at) WHERE audio_stored_at IS NOT NULL;
CREATE INDEX items_with_pending_audio ON items (created_at) WHERE audio_status = 'pending';
