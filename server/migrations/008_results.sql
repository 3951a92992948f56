CREATE TABLE responses (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  option_ids uuid[] NOT NULL DEFAULT '{}',
  comment text,
  -- The order of first answers, which decides who applied first.
  arrival bigserial,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON responses (membership_id);

-- Everyone whom an open anonymous vote has ever targeted. Were people to drop out of its audience unless
-- they had voted, moving someone would reveal whether they had. A vote has no rows until the roll first changes.
CREATE TABLE anonymous_audiences (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON anonymous_audiences (membership_id);

-- The next two tables keep the community as it stood when a post closed.
CREATE TABLE frozen_results (
  community_id uuid NOT NULL,
  post_id uuid PRIMARY KEY,
  invited integer NOT NULL,
  -- [{id, name}], in the community's order.
  groups jsonb NOT NULL,
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE
);

CREATE TABLE frozen_rolls (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  display_name text NOT NULL,
  name_key text NOT NULL,
  group_ids uuid[] NOT NULL,
  group_names text[] NOT NULL,
  role text NOT NULL,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON frozen_rolls (membership_id);
