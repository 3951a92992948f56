-- Each lets a browser read one address as a session would, for a few minutes.
CREATE TABLE download_links (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  path text NOT NULL,
  language text NOT NULL,
  -- Of no use without the session's own token.
  folder_grants text,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON download_links (session_id);
