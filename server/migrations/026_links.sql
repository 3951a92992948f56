-- The personal link in each message about a post. Each message has its own, so a reminder leaves the earlier one good.
CREATE TABLE post_links (
  token_hash text PRIMARY KEY,
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  -- A link works only while the account has the address that it went to, even if that changed while it was on its way.
  destination_hash text NOT NULL,
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_links (post_id);
CREATE INDEX ON post_links (membership_id);

-- The notes that have told an invited address that a message is waiting.
ALTER TABLE invites
  ADD COLUMN waiting_notes integer NOT NULL DEFAULT 0,
  ADD COLUMN noted_at timestamptz(3),
  -- The urgent posts and safety checks among them, so that correcting one brings no second note.
  ADD COLUMN noted_post_ids uuid[] NOT NULL DEFAULT '{}';
