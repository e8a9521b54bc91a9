-- The user who was signed in when the link was requested. A guest can use only a link that it requested.
ALTER TABLE sign_in_links ADD COLUMN requester_id uuid REFERENCES users ON DELETE CASCADE;
CREATE INDEX sign_in_links_requester_id ON sign_in_links (requester_id);
