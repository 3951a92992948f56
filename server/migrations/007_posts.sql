CREATE SEQUENCE feed_positions;

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  author_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('announcement', 'survey', 'vote', 'recruitment', 'safety')),
  title text NOT NULL,
  body text NOT NULL DEFAULT '',
  audience_all boolean NOT NULL,
  -- [{id, label}], in the order shown.
  options jsonb NOT NULL DEFAULT '[]',
  multi_select boolean NOT NULL DEFAULT false,
  anonymous boolean NOT NULL DEFAULT false,
  capacity integer CHECK (capacity > 0),
  deadline timestamptz(3),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  urgent boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Both are null while the post is scheduled.
  published_at timestamptz(3),
  feed_position bigint,
  closed_at timestamptz(3),
  retracted_at timestamptz(3),
  UNIQUE (community_id, id),
  FOREIGN KEY (community_id, author_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON posts (community_id, feed_position);
CREATE INDEX ON posts (deadline) WHERE status = 'open' AND deadline IS NOT NULL;

CREATE TABLE post_groups (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (post_id, group_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_groups (group_id, post_id);

CREATE TABLE post_reads (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_reads (membership_id);
