CREATE TABLE items (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title              text NOT NULL DEFAULT '',
    -- Empty for a file or photo item.
    source_url         text NOT NULL DEFAULT '',
    duration_sec       integer NOT NULL DEFAULT 0,
    source_lang        text NOT NULL DEFAULT '',
    status             text NOT NULL,
    error_code         text NOT NULL DEFAULT '',
    error_reason       text NOT NULL DEFAULT '',
    audio_status       text NOT NULL DEFAULT 'none',
    has_subtitles      boolean NOT NULL DEFAULT false,
    has_thumbnail      boolean NOT NULL DEFAULT false,
    transcript_version integer NOT NULL DEFAULT 0,
    created_at         timestamptz NOT NULL
);
CREATE INDEX items_user_id ON items (user_id);

-- A changed transcript is a new row, so deleting the old row cascades to everything derived from it.
CREATE TABLE transcripts (
    id       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    item_id  uuid NOT NULL UNIQUE REFERENCES items ON DELETE CASCADE,
    segments json NOT NULL
);
