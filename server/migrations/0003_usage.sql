-- Usage rows outlive their account: deletion clears the user, item and run IDs and sets purge_at.

CREATE TABLE charges (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id     uuid REFERENCES users,
    device_hash bytea NOT NULL,
    -- No foreign key: a file is charged before its transcript creates the item.
    item_id     uuid,
    attempt     integer NOT NULL,
    minutes     integer NOT NULL CHECK (minutes >= 0),
    state       text NOT NULL CHECK (state IN ('open', 'final', 'refunded')),
    -- The end of the usage day that the charge counts for.
    resets_at   timestamptz NOT NULL,
    purge_at    timestamptz,
    UNIQUE (item_id, attempt)
);
CREATE INDEX charges_user_id ON charges (user_id, resets_at);
CREATE INDEX charges_device_hash ON charges (device_hash, resets_at);
CREATE INDEX charges_purge_at ON charges (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE caption_runs (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id     uuid REFERENCES users,
    device_hash bytea NOT NULL,
    run_id      uuid,
    seconds     integer NOT NULL CHECK (seconds >= 0),
    purge_at    timestamptz,
    UNIQUE (device_hash, run_id)
);
CREATE INDEX caption_runs_user_id ON caption_runs (user_id);
CREATE INDEX caption_runs_purge_at ON caption_runs (purge_at) WHERE purge_at IS NOT NULL;
