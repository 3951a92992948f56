-- Tables refer to each other by (community_id, id), so no row can point into another community.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  -- Null once the account is deleted; the row stays so that past results keep their counts.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'admin')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'removed')),
  display_name text NOT NULL DEFAULT '',
  name_key text NOT NULL DEFAULT '',
  profile_complete boolean NOT NULL DEFAULT false,
  -- The profile is incomplete because a new year began, not because the member is new.
  asked_to_regroup boolean NOT NULL DEFAULT false,
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, community_id),
  UNIQUE (community_id, id)
);
CREATE INDEX memberships_by_name ON memberships (community_id, name_key, id) WHERE status = 'active';
CREATE INDEX memberships_admins ON memberships (community_id) WHERE status = 'active' AND role = 'admin';

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  self_join boolean NOT NULL DEFAULT true,
  position integer NOT NULL,
  archived_at timestamptz(3),
  UNIQUE (community_id, id)
);
CREATE UNIQUE INDEX groups_live_name ON groups (community_id, name_key) WHERE archived_at IS NULL;

-- Rows of an archived group stay, which keeps its posts and chat readable to its old members.
-- So do a removed member's, for the answers they leave behind; those are dropped if the member returns.
CREATE TABLE membership_groups (
  community_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (membership_id, group_id),
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON membership_groups (group_id, membership_id);

CREATE TABLE action_log (
  id bigserial PRIMARY KEY,
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  -- Null when the server's host acted.
  actor_id uuid,
  subject_id uuid,
  action text NOT NULL,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (community_id, actor_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, subject_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON action_log (community_id, id);
CREATE INDEX ON action_log (actor_id);
CREATE INDEX ON action_log (subject_id);

-- Lets a repeated request get its first answer instead of starting another year.
CREATE TABLE new_years (
  community_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  preview_key text NOT NULL,
  outcome jsonb NOT NULL,
  PRIMARY KEY (community_id, actor_id, preview_key),
  FOREIGN KEY (community_id, actor_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
