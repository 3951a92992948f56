-- A revoked or voided invite is deleted, and its tokens with it.
CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  destination text NOT NULL,
  role text NOT NULL CHECK (role IN ('member', 'admin')),
  display_name text NOT NULL DEFAULT '',
  name_key text NOT NULL DEFAULT '',
  -- The inviter's, for a recipient who has no account yet.
  language text NOT NULL CHECK (language IN ('ja', 'en')),
  inviter_id uuid NOT NULL,
  accepted_by uuid REFERENCES users ON DELETE CASCADE,
  queued boolean NOT NULL DEFAULT true,
  queued_at timestamptz(3) NOT NULL DEFAULT now(),
  undeliverable_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  expires_at timestamptz(3) NOT NULL,
  UNIQUE (community_id, id),
  FOREIGN KEY (community_id, inviter_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX invites_one_open ON invites (destination, community_id) WHERE accepted_by IS NULL;
CREATE INDEX ON invites (community_id, created_at, id);
CREATE INDEX ON invites (inviter_id);
CREATE INDEX ON invites (accepted_by) WHERE accepted_by IS NOT NULL;

-- Each message carries its own token, so resending leaves the earlier link good.
CREATE TABLE invite_tokens (
  token_hash text PRIMARY KEY,
  invite_id uuid NOT NULL REFERENCES invites ON DELETE CASCADE
);
CREATE INDEX ON invite_tokens (invite_id);

CREATE TABLE invite_groups (
  community_id uuid NOT NULL,
  invite_id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (invite_id, group_id),
  FOREIGN KEY (community_id, invite_id) REFERENCES invites (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON invite_groups (group_id);

-- The token is kept as it is, so that the sheet can be printed again. It lets its holder ask, and nothing more.
CREATE TABLE join_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  group_id uuid,
  token text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  expires_at timestamptz(3) NOT NULL,
  UNIQUE NULLS NOT DISTINCT (community_id, group_id),
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);

-- Applicants have no membership until approved, so no query on members can let them in by mistake.
CREATE TABLE join_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'declined')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- When administrators were sent a message about it.
  announced_at timestamptz(3),
  UNIQUE (user_id, community_id),
  UNIQUE (community_id, id)
);
CREATE INDEX ON join_requests (community_id, created_at, id) WHERE status = 'waiting';

CREATE TABLE join_request_groups (
  community_id uuid NOT NULL,
  request_id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (request_id, group_id),
  FOREIGN KEY (community_id, request_id) REFERENCES join_requests (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON join_request_groups (group_id);
