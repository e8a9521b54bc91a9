CREATE TABLE users (
    id                uuid PRIMARY KEY,
    -- Set for a guest, NULL for an account with an email, Apple or Google identity.
    guest_device_hash bytea UNIQUE,
    email             text,
    -- Only an address whose ownership was proven links sign-in methods to one account.
    is_email_verified boolean NOT NULL DEFAULT false,
    pro_expires_at    timestamptz,
    created_at        timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_verified_email ON users (email) WHERE is_email_verified;

CREATE TABLE identities (
    provider      text NOT NULL,
    subject       text NOT NULL,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Apple only. Account deletion revokes it.
    refresh_token text,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user_id ON identities (user_id);

CREATE TABLE sessions (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_hash bytea NOT NULL,
    time_zone   text NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE sign_in_links (
    token_hash bytea PRIMARY KEY,
    email      text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_links_email ON sign_in_links (email);
